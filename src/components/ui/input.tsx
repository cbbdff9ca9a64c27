import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, sizes, spacing, typography, useTheme } from '@/theme';

/** A themed `TextInput` that fills a `FieldBox`. */
export function Input({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      autoCorrect={false}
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
