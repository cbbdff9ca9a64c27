import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';

import { Button, Notice } from '@/components/ui';
import { calculateLiveBalance, getPointStates } from '@/domain/point-status';
import { hasCapturedValues } from '@/domain/weighing-transitions';
import { useLiveScales } from '@/features/scales/live-scales';
import { useScaleConnections } from '@/features/scales/use-scale-connections';
import { useThrottledLiveScales } from '@/features/scales/use-throttled-live-scales';
import { useTranslation } from '@/i18n/use-translation';

import { StepScreen } from '../components/step-screen';
import { WeighingLoader, type WeighingProps } from '../components/weighing-loader';
import { useKeepAwakeWhileFocused } from '../use-keep-awake-while-focused';
import { useWeighingFormat } from '../use-weighing-format';
import { getResumeRoute } from '../weighing-routes';
import { getCaptureHint } from './capture-hint';
import { PointTile } from './point-tile';
import { RunningTotals } from './running-totals';
import { TileGrid } from './tile-grid';
import { useCapture } from './use-capture';
import { useScaleFeedback } from './use-scale-feedback';

export function LiveWeighingScreen(): ReactElement {
  return <WeighingLoader content={LiveWeighing} />;
}

function LiveWeighing({ weighing }: WeighingProps): ReactElement {
  const { t, language } = useTranslation();
  const format = useWeighingFormat(weighing);
  const captureReadings = useCapture(weighing);
  const captureHint = useLiveScales(
    useShallow((liveScales) =>
      getCaptureHint(weighing, getPointStates(weighing, liveScales), language),
    ),
  );
  useScaleConnections(
    weighing.readings.flatMap(({ source, scaleId }) => (source === 'scale' ? (scaleId ?? []) : [])),
  );
  useScaleFeedback(weighing);
  useKeepAwakeWhileFocused();

  return (
    <StepScreen
      weighing={weighing}
      step="live"
      title={weighing.registration}
      footer={
        <Button
          icon="scan"
          label={t('weighing.live.capture')}
          isDisabled={captureHint !== null}
          onPress={captureReadings}
        />
      }
      {...captureHint}
    >
      {hasCapturedValues(weighing) && (
        <Notice
          message={t('weighing.live.capturedNote')}
          actions={[
            {
              label: t('weighing.live.showCaptured'),
              onPress: () => router.push(getResumeRoute(weighing)),
            },
          ]}
        />
      )}
      <TileGrid
        readings={weighing.readings}
        renderTile={(reading) => (
          <PointTile weighingId={weighing.id} reading={reading} format={format} />
        )}
      />
      <LiveTotals weighing={weighing} />
    </StepScreen>
  );
}

/** The only part of the screen that follows every scale's samples. */
function LiveTotals({ weighing }: WeighingProps): ReactElement {
  const pointStates = getPointStates(weighing, useThrottledLiveScales());
  const balance = calculateLiveBalance(weighing.readings, pointStates);
  return <RunningTotals weighing={weighing} balance={balance} />;
}
