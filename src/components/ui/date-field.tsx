import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme';

import type { FieldProps } from './field';
import { PickerField } from './picker-field';

/** Dates are epoch milliseconds. */
interface DateFieldProps extends FieldProps {
  mode: 'date' | 'datetime';
  value: number | null;
  onChange: (value: number) => void;
  /** Makes the date clearable. */
  onClear?: () => void;

  maximumDate?: number;
  placeholder?: string;
}

/** The picker is a native modal, so this field must not be used inside a `Dialog`. */
export function DateField({
  mode,
  value,
  onChange,
  maximumDate,
  placeholder,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t, language } = useTranslation();
  const { colorScheme } = useTheme();
  const { DatePicker } = useServices();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const dateStyle = mode === 'date' ? 'shortDate' : 'shortDateTime';

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = value ?? Date.now();
    // An untouched picker confirms its initial date even when that is out of range.
    setPickerDate(new Date(Math.min(initialDate, maximumDate ?? Infinity)));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value === null ? null : formatDate(value, dateStyle, language)}
        placeholder={placeholder ?? t('ui.chooseDate')}
        onPress={openPicker}
      />
      {pickerDate && (
        <DatePicker
          mode={mode}
          value={pickerDate}

          maximumDate={maximumDate === undefined ? undefined : new Date(maximumDate)}
          language={language}
          colorScheme={colorScheme}
          title={fieldProps.label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={(date) => {
            setPickerDate(null);
            onChange(date.getTime());
          }}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
