import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import { pickOption, type PickerOption } from '@/store/dialog';

import type { FieldProps } from './field';
import { PickerField } from './picker-field';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,

  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();

  async function selectValue(): Promise<void> {
    const pickedValue = await pickOption({ title: fieldProps.label, options, value });
    if (pickedValue !== null && pickedValue !== value) await onChange(pickedValue);
  }

  return (
    <PickerField
      {...fieldProps}
      icon="chevron-down"
      valueText={options.find((option) => option.value === value)?.label ?? null}
      placeholder={t('ui.choose')}
      onPress={selectValue}
    />
  );
}
