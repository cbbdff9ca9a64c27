import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getToneColors, radius, sizes, spacing, typography, useTheme, type Palette } from '@/theme';

import { Icon, type IconName } from './icon';
import { getTextColor, Text, type TextTone } from './text';
import { Touchable, type PressHandler } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'destructive' | 'text';

/** A button that another component draws on the caller's behalf. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: PressHandler;
}

interface ButtonProps extends Action {
  /** A screen has one `primary` button. */
  variant?: ButtonVariant;
  /** `large` is 52 points high and `compact` 44. */
  size?: 'large' | 'compact';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  colors: Palette,
  variant: ButtonVariant,
  isDisabled: boolean,
): { fill: string; tone: TextTone } {
  if (variant === 'text') return { fill: 'transparent', tone: isDisabled ? 'tertiary' : 'accent' };
  if (isDisabled) return { fill: colors.control, tone: 'tertiary' };
  switch (variant) {
    case 'primary':
      return { fill: colors.accent, tone: 'onAccent' };
    case 'secondary':
      return { fill: colors.control, tone: 'primary' };
    case 'tinted':
      return { fill: getToneColors(colors, 'accent').tint, tone: 'accent' };
    case 'destructive':
      return { fill: getToneColors(colors, 'danger').tint, tone: 'danger' };
  }
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = variant === 'text' ? 'compact' : 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, tone } = getButtonColors(colors, variant, isDisabled);
  const compactTextVariant = variant === 'text' ? 'secondaryStrong' : 'bodyStrong';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        variant === 'text' && styles.text,
        { backgroundColor: fill },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getTextColor(colors, tone)} />}
      {!isLoading && icon && <Icon name={icon} size={size === 'large' ? 20 : 18} tone={tone} />}
      <Text
        variant={size === 'large' ? 'button' : compactTextVariant}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={typography.button.maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Lays buttons side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: sizes.button, borderRadius: radius.card },
  compact: { minHeight: sizes.touchTarget, borderRadius: radius.control },
  text: { paddingHorizontal: 0, gap: spacing.xs },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
