import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text, type Action } from '@/components/ui';
import { sizes, spacing, useTheme } from '@/theme';

interface TileProps {
  label: string;
  hasFault?: boolean;
  tareText?: string;
  actions: readonly Action[];
  children: ReactNode;
}

/** The card of one weighing point. */
export function Tile({ label, hasFault, tareText, actions, children }: TileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card testID={`tile-${label}`} tone={hasFault ? 'danger' : undefined} style={styles.tile}>
      <Text role="heading" variant="label">
        {label}
      </Text>
      <View style={styles.content}>{children}</View>
      <View style={[styles.footer, { borderTopColor: colors.border }]}>
        {tareText !== undefined && (
          <Text variant="secondary" tone="tertiary" style={styles.tare}>
            {tareText}
          </Text>
        )}
        {actions.map((action) => (
          <Button
            key={action.label}
            variant="text"
            accessibilityLabel={`${action.label}, ${label}`}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.md, paddingBottom: 0 },
  content: { flexGrow: 1, gap: spacing.xs, paddingTop: 2, paddingBottom: spacing.sm },
  tare: { paddingVertical: spacing.sm },
  action: { justifyContent: 'flex-end' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderTopWidth: 1,
  },
});
