import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Figure, type FigureProps } from './figure';
import { Text } from './text';

/** A small capital label above a figure. A headline's label takes the accent colour. */
export function Stat({ label, ...figureProps }: FigureProps & { label: string }): ReactElement {
  return (
    <View accessible style={styles.stat}>
      <Text variant="label" tone={figureProps.size === 'headline' ? 'accent' : 'secondary'}>
        {label}
      </Text>
      <Figure {...figureProps} />
    </View>
  );
}

/** Spreads stats across a line, and wraps them when they do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.md },
});
