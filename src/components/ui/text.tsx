import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { typography, useTheme, type Palette, type TextVariant } from '@/theme';

const TONE_COLOR_KEYS = {
  primary: 'text',
  secondary: 'textSecondary',
  tertiary: 'textTertiary',
  neutral: 'textSecondary',
  accent: 'accent',
  onAccent: 'onAccent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
} satisfies Record<string, keyof Palette>;

export type TextTone = keyof typeof TONE_COLOR_KEYS;

export function getTextColor(palette: Palette, tone: TextTone): string {
  return palette[TONE_COLOR_KEYS[tone]];
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = variant === 'label' ? 'secondary' : 'primary',
  align,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { language } = useTranslation();
  // The text transform style ignores the app's language, which breaks the Turkish dotted İ.
  const content =
    variant === 'label'
      ? Children.map(children, (child) =>
          typeof child === 'string' ? child.toLocaleUpperCase(language) : child,
        )
      : children;

  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxFontScale}
      style={[
        typography[variant].style,
        { color: getTextColor(colors, tone), textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {content}
    </NativeText>
  );
}
