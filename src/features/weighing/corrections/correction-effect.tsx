import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Card, Stat, StatRow } from '@/components/ui';
import { convertFormToCorrection, type CorrectionForm } from '@/domain/correction-form';
import { formatCorrectionRow } from '@/domain/report-model';
import { getUnitSymbol } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';

import type { WeighingProps } from '../components/weighing-loader';
import { useWeighingFormat } from '../use-weighing-format';

/** The signed weight and moment that the form adds to the table, as it is typed. */
export function CorrectionEffect({
  weighing,
  control,
}: WeighingProps & { control: Control<CorrectionForm> }): ReactElement {
  const { t } = useTranslation();
  const format = useWeighingFormat(weighing);
  const correction = useWatch({ control, compute: convertFormToCorrection });
  const row = correction && formatCorrectionRow(correction, format);
  return (
    <Card>
      <StatRow>
        {(['weight', 'moment'] as const).map((quantity) => (
          <Stat
            key={quantity}
            label={t(`balance.${quantity}`)}
            value={row?.[quantity] ?? null}
            unit={getUnitSymbol(quantity, format.displayUnitSystem)}
          />
        ))}
      </StatRow>
    </Card>
  );
}
