import type { ReactElement } from 'react';

import { ChoiceChips } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import { findStaleFuelRemovals, setFuelState } from '@/domain/corrections';
import { FUEL_STATES, OIL_STATES, type FuelState } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';
import { confirmAction } from '@/store/dialog';

import type { WeighingProps } from '../components/weighing-loader';

export function FluidStateFields({ weighing }: WeighingProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);

  async function changeFuelState(fuelState: FuelState): Promise<void> {
    const isConfirmed =
      findStaleFuelRemovals(weighing, fuelState).length === 0 ||
      (await confirmAction({
        title: t('corrections.staleFuel.title'),
        message: t('corrections.staleFuel.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) updateWeighing((stored) => setFuelState(stored, fuelState));
  }

  return (
    <>
      <ChoiceChips
        label={t('weighing.details.fuelState')}
        options={FUEL_STATES.map((value) => ({ value, label: t(`balance.fuelState.${value}`) }))}
        value={weighing.fuelState}
        onChange={(fuelState) => void changeFuelState(fuelState)}
      />
      <ChoiceChips
        label={t('weighing.details.oilState')}
        options={OIL_STATES.map((value) => ({ value, label: t(`balance.oilState.${value}`) }))}
        value={weighing.oilState}
        onChange={(oilState) => updateWeighing((stored) => ({ ...stored, oilState }))}
      />
    </>
  );
}
