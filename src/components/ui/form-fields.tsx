import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '@/domain/text';
import type { MessageKey, MessageParameters, Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/use-translation';

import { QuantityField, type QuantityFieldProps } from './quantity-field';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Interpolated into the error message. A text field's `max` defaults to the usual limit. */
  errorParameters?: MessageParameters;
}

type ControlledProp = 'value' | 'onChange' | 'onBlur' | 'error' | 'ref';

/** Schemas give translation keys as their messages; zod's own messages get a generic text. */
export function translateFieldError(
  error: Pick<FieldError, 'message'> | undefined,
  t: Translate,
  parameters?: MessageParameters,
): string | undefined {
  if (!error?.message) return undefined;
  return t(error.message as MessageKey, { defaultValue: t('ui.invalidValue'), ...parameters });
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorParameters,
  ...fieldProps
}: FormFieldProps<Values, Output> & Omit<TextFieldProps, ControlledProp>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const max = fieldProps.multiline ? MAX_NOTE_LENGTH : MAX_LINE_LENGTH;
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={translateFieldError(fieldState.error, t, { max, ...errorParameters })}
    />
  );
}

/** The form holds a blank as null, and unparseable text as NaN, which `z.number()` rejects. */
export function FormQuantityField<Values extends FieldValues, Output>({
  control,
  name,
  errorParameters,
  ...fieldProps
}: FormFieldProps<Values, Output> & Omit<QuantityFieldProps, ControlledProp>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <QuantityField
      {...fieldProps}
      ref={ref}
      value={value ?? null}
      onChange={(nextValue, isValid) => onChange(isValid ? nextValue : NaN)}
      onBlur={onBlur}
      error={translateFieldError(fieldState.error, t, errorParameters)}
    />
  );
}
