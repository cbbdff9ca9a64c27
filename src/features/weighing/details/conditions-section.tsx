import { endOfToday } from 'date-fns/endOfToday';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { DateField, FormTextField, RowBlock, RowGroup, Section } from '@/components/ui';
import { useUpdateWeighing } from '@/db/use-weighing';
import type { Weighing } from '@/domain/weighing';
import type { Details } from '@/domain/weighing-details';
import { useTranslation } from '@/i18n/use-translation';

import { FluidStateFields } from './fluid-state-fields';

interface ConditionsSectionProps {
  weighing: Weighing;
  control: Control<Details>;
}

export function ConditionsSection({ weighing, control }: ConditionsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateWeighing } = useUpdateWeighing(weighing.id);
  return (
    <Section label={t('weighing.details.conditions')}>
      <RowGroup>
        <RowBlock>
          <FluidStateFields weighing={weighing} />
        </RowBlock>
        <RowBlock>
          <DateField
            mode="datetime"
            label={t('weighing.details.performedAt')}
            value={weighing.performedAt}
            maximumDate={endOfToday().getTime()}
            onChange={(performedAt) => updateWeighing((stored) => ({ ...stored, performedAt }))}
          />
          <FormTextField control={control} name="location" label={t('weighing.details.location')} />
          <FormTextField
            control={control}
            name="equipmentRef"
            label={t('weighing.details.equipmentRef')}
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="remarks"
            label={t('weighing.details.remarks')}
            multiline
          />
        </RowBlock>
      </RowGroup>
    </Section>
  );
}
