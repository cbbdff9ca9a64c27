import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getToneColors, radius, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** A status tone has a default icon, so that colour is never the only signal. */
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon = tone === 'neutral' || tone === 'accent' ? undefined : TONE_ICONS[tone],
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  // The outer row keeps the pill at its own width inside a stretching column.
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.pill, { backgroundColor: getToneColors(colors, tone).tint }]}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
