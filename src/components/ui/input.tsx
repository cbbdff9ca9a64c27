import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { fontFamilies, sizes, spacing, typography, useTheme } from '@/theme';

/** A themed `TextInput` that fills a `FieldBox`. */
export function Input({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      autoCorrect={false}
      // iOS shows this button above a number pad, which has no return key to dismiss it.
      inputAccessoryViewButtonLabel={t('common.done')}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={typography.body.maxFontScale}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.style.fontSize,
    // The box around the input draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
