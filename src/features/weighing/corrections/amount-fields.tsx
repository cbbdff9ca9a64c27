import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import {
  ChoiceChips,
  FormQuantityField,
  SegmentedControl,
  translateFieldError,
} from '@/components/ui';
import { DENSITY_RANGE_KG_PER_LITRE, isFuelKind } from '@/domain/correction-form';
import { getStandardDensity } from '@/domain/corrections';
import { formatQuantity, joinFigure } from '@/domain/format-quantity';
import { FUEL_TYPES, type FuelType } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';

import { formatMaxPointWeight } from '../live/describe-point';
import { useWeighingFormat } from '../use-weighing-format';
import type { CorrectionFieldsProps } from './kind-fields';

const AMOUNT_TYPES = ['weight', 'volume'] as const;

/** How much is corrected: a weight, or a volume and its density. */
export function AmountFields({ form, weighing }: CorrectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useWeighingFormat(weighing);
  const { control, setValue } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [kind, amountType, fuelType] = useWatch({
    control,
    name: ['kind', 'amountType', 'fuelType'],
  });
  const formatDensity = (kgPerLitre: number): string =>
    joinFigure(formatQuantity(kgPerLitre, 'density', { ...format, storedUnitSystem: 'metric' }));

  function selectFuelType(selected: FuelType): void {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    setValue('fuelType', selected, options);
    setValue('density', getStandardDensity(selected, weighing), options);
  }

  return (
    <>
      {kind !== 'item' && (
        <SegmentedControl
          label={t('corrections.form.amountType')}
          options={AMOUNT_TYPES.map((value) => ({ value, label: t(`corrections.form.${value}`) }))}
          value={amountType}
          onChange={(value) => setValue('amountType', value, { shouldDirty: true })}
        />
      )}
      <FormQuantityField
        key={amountType}
        control={control}
        name={amountType}
        label={t(`corrections.form.${amountType}`)}
        quantity={amountType}
        format={format}
        errorParameters={{ max: formatMaxPointWeight(format) }}
      />
      {amountType === 'volume' && isFuelKind(kind) && (
        <ChoiceChips
          label={t('corrections.form.fuelType')}
          options={FUEL_TYPES.map((value) => ({ value, label: t(`balance.fuelType.${value}`) }))}
          value={fuelType}
          error={translateFieldError(errors.fuelType, t)}
          onChange={selectFuelType}
        />
      )}
      {amountType === 'volume' && (
        <FormQuantityField
          control={control}
          name="density"
          label={t('corrections.form.density')}
          quantity="density"
          format={format}
          errorParameters={{
            min: formatDensity(DENSITY_RANGE_KG_PER_LITRE.min),
            max: formatDensity(DENSITY_RANGE_KG_PER_LITRE.max),
          }}
        />
      )}
    </>
  );
}
