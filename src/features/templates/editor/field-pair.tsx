import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

/** Fits the ± control, seven characters and a unit. */
const MIN_FIELD_WIDTH = 148;

/** Two fields side by side, or stacked on a narrow screen or with large text. */
export function FieldPair({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
