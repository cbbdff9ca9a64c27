import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, type TextInput, type TextInputProps } from 'react-native';

import { spacing } from '@/theme';

import { Field, FieldBox, type FieldProps } from './field';
import { Input } from './input';

const MIN_MULTILINE_HEIGHT = 96;

/** There is no `maxLength`: it would truncate pasted text silently. Validate the length instead. */
export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength' | 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onChange,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error} style={style}>
      <FieldBox hasError={Boolean(error)} isFocused={isFocused}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          onChangeText={(text) => onChange(text)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={
            inputProps.multiline && [
              styles.multiline,
              { minHeight: MIN_MULTILINE_HEIGHT * fontScale },
            ]
          }
          {...inputProps}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
