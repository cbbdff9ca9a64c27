import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import { FUEL_STATES, OIL_STATES, type Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';

import type { WeighingProps } from '../components/weighing-loader';

export function FluidStateFields({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);
  const setStates = (states: Partial<Pick<Weighing, 'fuelState' | 'oilState'>>): void =>
    updateWeighing((stored) => ({ ...stored, ...states }));

  return (
    <>
      <ChoiceChips
        label={t('weighing.details.fuelState')}
        options={FUEL_STATES.map((value) => ({ value, label: t(`balance.fuelState.${value}`) }))}
        value={weighing.fuelState}
        onChange={(fuelState) => setStates({ fuelState })}
      />
      <ChoiceChips
        label={t('weighing.details.oilState')}
        options={OIL_STATES.map((value) => ({ value, label: t(`balance.oilState.${value}`) }))}
        value={weighing.oilState}
        onChange={(oilState) => setStates({ oilState })}
      />
    </>
  );
}
