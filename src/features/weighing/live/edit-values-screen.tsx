import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, navigateBack, Notice } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import { calculateLiveBalance, getTypedPointState } from '@/domain/point-status';
import { editReading, finishEditing } from '@/domain/weighing-transitions';
import { useTranslation } from '@/i18n/use-translation';

import { StepScreen } from '../components/step-screen';
import { WeighingLoader, type WeighingProps } from '../components/weighing-loader';
import { useWeighingFormat } from '../use-weighing-format';
import { getResumeRoute } from '../weighing-routes';
import { getCaptureHint } from './capture-hint';
import { RunningTotals } from './running-totals';
import { TileGrid } from './tile-grid';
import { TypedTile } from './typed-tile';

export function EditValuesScreen(): ReactElement {
  return <WeighingLoader content={EditValues} />;
}

function EditValues({ weighing }: WeighingProps): ReactElement {
  const { t, language } = useTranslation();
  const format = useWeighingFormat(weighing);
  const { mutate: updateWeighing, mutateAsync: updateWeighingAsync } = useUpdateWeighing(
    weighing.id,
  );
  // Finishing the edit changes the step, which leads back to Result.
  if (weighing.step !== 'edit') return <Redirect href={getResumeRoute(weighing)} />;

  const states = weighing.readings.map((reading) =>
    getTypedPointState(reading, format.storedUnitSystem),
  );
  const hint = getCaptureHint(weighing, states, language);
  const showResult = (): Promise<unknown> => updateWeighingAsync(finishEditing);

  return (
    <StepScreen
      weighing={weighing}
      step="edit"
      title={t('weighing.result.editValues')}
      onBack={hint === null ? showResult : navigateBack}
      footer={<Button label={t('common.done')} isDisabled={hint !== null} onPress={showResult} />}
      {...hint}
    >
      <Notice
        icon="create"
        message={t('weighing.live.editNote', { notice: t('balance.manualValues') })}
      />
      <TileGrid
        readings={weighing.readings}
        renderTile={(reading) => (
          <TypedTile
            reading={reading}
            format={format}
            onChange={(change) =>
              updateWeighing((stored) => editReading(stored, reading.id, change))
            }
          />
        )}
      />
      <RunningTotals
        weighing={weighing}
        balance={calculateLiveBalance(weighing.readings, states)}
      />
    </StepScreen>
  );
}
