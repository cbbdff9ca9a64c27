import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radius, sizes, useTheme, type Tone } from '@/theme';

import { getTextColor, type TextTone } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 20, tone = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getTextColor(colors, tone)} />;
}

interface IconSquareProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconSquare({
  name,
  size = sizes.iconSquare,
  tone = 'accent',
}: IconSquareProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = getToneColors(colors, tone).tint;
  const borderRadius = size > sizes.touchTarget ? radius.dialog : radius.control;
  return (
    <View style={[styles.square, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.54)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
