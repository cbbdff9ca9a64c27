import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

export type GroupPosition = 'only' | 'first' | 'middle' | 'last';

export function getGroupPosition(index: number, rowCount: number): GroupPosition {
  if (index === 0) return rowCount === 1 ? 'only' : 'first';
  return index === rowCount - 1 ? 'last' : 'middle';
}

interface RowGroupProps {
  children: ReactNode;
  /** In a FlashList each row is its own `RowGroup`, drawn as this part of the card. */
  position?: GroupPosition;
}

/** A card of rows. Every row draws a separator above itself, and the card clips the first one. */
export function RowGroup({ children, position = 'only' }: RowGroupProps): ReactElement {
  const { colors } = useTheme();
  const isTop = position === 'only' || position === 'first';
  const isBottom = position === 'only' || position === 'last';
  return (
    <View
      style={[
        styles.group,
        isTop && styles.top,
        isBottom && styles.bottom,
        { backgroundColor: colors.card },
      ]}
    >
      <View style={isTop && styles.clippedSeparator}>{children}</View>
    </View>
  );
}

/** A padded row of a `RowGroup` with free content, such as fields. */
export function RowBlock({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.block, { borderTopColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden' },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  clippedSeparator: { marginTop: -1 },
  block: { borderTopWidth: 1, padding: spacing.lg, gap: spacing.md },
});
