import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Figure, Text } from './ui';

interface HeadlineProps {
  label: string;
  value: string | null;
  unit?: string;
  badge?: ReactNode;
}

/** A screen's main figure, with its label and status on the line above. */
export function Headline({ label, value, unit, badge }: HeadlineProps): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <Text variant="label" tone="accent">
          {label}
        </Text>
        {badge}
      </View>
      <Figure size="headline" value={value} unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum height is a badge's, so that the figure stays still when the badge comes and goes.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    minHeight: 22,
  },
});
