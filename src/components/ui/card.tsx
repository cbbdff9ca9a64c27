import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Touchable, type PressHandler } from './touchable';

interface CardProps {
  children: ReactNode;
  /** `accent` outlines the card; `danger` outlines and fills it. */
  tone?: 'accent' | 'danger';
  onPress?: PressHandler;
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, onPress, style, ...viewProps }: CardProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = tone === 'danger' ? colors.dangerCard : colors.card;
  const borderColor = tone ? colors[tone] : backgroundColor;
  const cardStyle = [styles.card, { backgroundColor, borderColor }, style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, padding: spacing.lg - 1 },
});
