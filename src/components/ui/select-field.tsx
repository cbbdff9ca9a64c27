import type { ReactElement } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import { pickOption, type PickerOption } from '@/store/dialog';

import type { FieldProps } from './field';
import { PickerField } from './picker-field';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly PickerOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  /** Defaults to the selected option's label. */
  valueText?: string;
  placeholder?: string;
  searchPlaceholder?: string;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  valueText = options.find((option) => option.value === value)?.label,
  placeholder,
  searchPlaceholder,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();

  async function selectValue(): Promise<void> {
    const title = fieldProps.label;
    const pickedValue = await pickOption({ title, options, value, searchPlaceholder });
    if (pickedValue !== null && pickedValue !== value) await onChange(pickedValue);
  }

  return (
    <PickerField
      {...fieldProps}
      icon="chevron-down"
      valueText={valueText ?? null}
      placeholder={placeholder ?? t('ui.choose')}
      onPress={selectValue}
    />
  );
}
