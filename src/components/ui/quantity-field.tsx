import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { getUnitSymbol } from '@/domain/units';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/use-translation';
import { fontFamilies, sizes, spacing, typography } from '@/theme';

import { Button, ButtonRow } from './button';
import { Field, FieldBox, type FieldProps } from './field';
import { Input } from './input';
import { toggleSign, type ParseFailure, type QuantityInputProps } from './quantity-input-state';
import { Text } from './text';
import { TileInput } from './tile-input';
import { Touchable } from './touchable';
import { useQuantityInput } from './use-quantity-input';

export interface QuantityFieldProps extends FieldProps, QuantityInputProps {
  /**
   * Called only when the user edits the text. A blank is `(null, true)`; unparseable or ambiguous
   * text is `(null, false)`. Pass the value back as it is, and report range errors through `error`.
   */
  onChange: (value: number | null, isValid: boolean) => void;
  onBlur?: () => void;
  /** Adds a ± control, because the decimal keypad has no minus key. */
  isSigned?: boolean;
  /** `tile` is large, and leaves the label to the tile. */
  variant?: 'default' | 'tile';

  autoFocus?: boolean;
  ref?: Ref<{ focus: () => void }>;
}

function getFailureMessage(failure: ParseFailure, t: Translate): string {
  return t(`ui.number.${failure.reason === 'ambiguous' ? 'ambiguous' : failure.cause}`);
}

export function QuantityField({
  quantity,
  format,
  value,
  onChange,
  onBlur,
  isSigned = false,
  variant = 'default',
  autoFocus,
  ref,
  error,
  style,
  ...fieldProps
}: QuantityFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { text, failure, changeText, finishEditing } = useQuantityInput(
    { quantity, format, value },
    onChange,
  );
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);

  // A lone sign or decimal mark is the start of a number while the user is still typing.
  const isIncomplete =
    isFocused && !error && failure?.reason === 'invalid' && failure.cause === 'noDigits';
  const message = failure && !isIncomplete ? getFailureMessage(failure, t) : error;
  const unit = getUnitSymbol(quantity, format.displayUnitSystem);
  const isTile = variant === 'tile';
  const NumberInput = isTile ? TileInput : Input;

  return (
    <View style={[styles.container, style]}>
      <Field isLabelHidden={isTile} {...fieldProps} error={message}>
        <FieldBox hasError={Boolean(message)} isFocused={isFocused}>
          {isSigned && (
            <Touchable
              aria-label={t('ui.number.changeSign')}
              accessibilityHint={fieldProps.label}
              onPress={() => {
                changeText(toggleSign(text));
                inputRef.current?.focus();
              }}
              style={styles.sign}
            >
              <Text variant="subheading" tone="accent">
                ±
              </Text>
            </Touchable>
          )}
          <NumberInput
            ref={inputRef}
            aria-label={fieldProps.label}
            accessibilityHint={message ?? unit}
            keyboardType="decimal-pad"
            maxFontSizeMultiplier={typography.figure.maxFontScale}
            value={text}

            autoFocus={autoFocus}
            onChangeText={changeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              finishEditing();
              onBlur?.();
            }}
            style={[styles.input, isSigned && styles.signedInput]}
          />
          <Text
            variant="secondaryStrong"
            tone="tertiary"
            style={isTile ? styles.tileUnit : styles.unit}
          >
            {unit}
          </Text>
        </FieldBox>
      </Field>
      {failure?.reason === 'ambiguous' && (
        <ButtonRow>
          {failure.candidates.map((candidate) => (
            <Button
              key={candidate}
              label={candidate}
              variant="tinted"
              size="compact"
              onPress={() => changeText(candidate)}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  input: {
    fontFamily: fontFamilies.semibold,
    fontVariant: ['tabular-nums'],
    paddingRight: spacing.xs,
  },
  signedInput: { paddingLeft: 0 },
  sign: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  unit: { paddingRight: spacing.md },
  tileUnit: { paddingRight: spacing.sm },
});
