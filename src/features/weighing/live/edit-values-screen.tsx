import { Redirect, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/ui';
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
  const navigation = useNavigation();
  const format = useWeighingFormat(weighing);
  const { mutate: updateWeighing, mutateAsync: updateWeighingAsync } = useUpdateWeighing(
    weighing.id,
  );

  const states = weighing.readings.map((reading) =>
    getTypedPointState(reading, format.storedUnitSystem),
  );
  const hint = getCaptureHint(weighing, states, language);
  const showResult = (): Promise<unknown> => updateWeighingAsync(finishEditing);

  // The header's Back, Android's back button and the iOS swipe all finish a valid edit.
  usePreventRemove(weighing.step === 'edit' && hint === null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') updateWeighing(finishEditing);
    else navigation.dispatch(action);
  });

  // Finishing the edit changes the step, which leads back to Result.
  if (weighing.step !== 'edit') return <Redirect href={getResumeRoute(weighing)} />;

  return (
    <StepScreen
      weighing={weighing}
      step="edit"
      title={t('weighing.result.editValues')}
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
