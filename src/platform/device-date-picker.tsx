import type { ReactElement } from 'react';
import NativeDatePicker from 'react-native-date-picker';

import type { Language } from '@/domain/language';
import type { DatePickerProps } from '@/services/services';

// These locales order the wheels day-month-year with a 24-hour clock, as the app prints dates.
const PICKER_LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR', tr: 'tr-TR' };

export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return (
    <NativeDatePicker
      modal
      open
      mode={props.mode}
      date={props.value}

      maximumDate={props.maximumDate}
      locale={PICKER_LOCALES[props.language]}
      is24hourSource="locale"
      theme={props.colorScheme}
      title={props.title}
      confirmText={props.confirmLabel}
      cancelText={props.cancelLabel}
      onConfirm={props.onConfirm}
      onCancel={props.onCancel}
    />
  );
}
