import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { Figure, type FigureProps } from './figure';
import { Text } from './text';

const MAX_LINE_STAT_COUNT = 3;
const MIN_PAIRED_WIDTH = 132;

/** A small capital label above a figure. */
export function Stat({ label, ...figureProps }: FigureProps & { label: string }): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <Text variant="label">{label}</Text>
      <Figure {...figureProps} />
    </View>
  );
}

/** Spreads up to three stats across a line, and wraps them when they do not fit. More form pairs. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const pairStyle = { flexGrow: 1, flexBasis: MIN_PAIRED_WIDTH * fontScale };
  const stats = Children.toArray(children);
  return (
    <View style={styles.row}>
      {stats.length <= MAX_LINE_STAT_COUNT
        ? children
        : stats.map((stat, index) => (
            <View key={index} style={pairStyle}>
              {stat}
            </View>
          ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
});
