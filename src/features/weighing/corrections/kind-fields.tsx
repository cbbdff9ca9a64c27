import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { ChoiceChips, FormTextField, SegmentedControl } from '@/components/ui';
import { changeCorrectionKind, type CorrectionForm } from '@/domain/correction-form';
import { CORRECTION_ACTIONS, CORRECTION_KINDS, type Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';

export interface CorrectionFieldsProps {
  form: UseFormReturn<CorrectionForm>;
  weighing: Weighing;
}

/** What is corrected, and in which direction. */
export function KindFields({ form, weighing }: CorrectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, reset, setValue } = form;
  const [kind, action] = useWatch({ control, name: ['kind', 'action'] });
  return (
    <>
      <SegmentedControl
        label={t('corrections.form.action')}
        options={CORRECTION_ACTIONS.map((value) => ({
          value,
          label: t(`corrections.action.${value}`),
        }))}
        value={action}
        hint={t(`corrections.actionHint.${action}`)}
        onChange={(value) => setValue('action', value, { shouldDirty: true })}
      />
      <ChoiceChips
        label={t('corrections.form.kind')}
        options={CORRECTION_KINDS.map((value) => ({
          value,
          label: t(`corrections.kind.${value}`),
        }))}
        value={kind}
        onChange={(value) =>
          reset(changeCorrectionKind(getValues(), value, weighing), { keepDefaultValues: true })
        }
      />
      <FormTextField
        control={control}
        name="label"
        label={t(kind === 'item' ? 'corrections.form.label' : 'corrections.form.optionalLabel')}
      />
    </>
  );
}
