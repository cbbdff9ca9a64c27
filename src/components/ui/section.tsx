import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Button, type Action } from './button';
import { Text } from './text';

interface SectionHeaderProps {
  label: string;
  trailingText?: string;
  action?: Action;
}

/** On its own, the header of a group in a list. */
export function SectionHeader({ label, trailingText, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="label" style={styles.label}>
        {label}
      </Text>
      {trailingText !== undefined && (
        <Text variant="secondary" tone="tertiary" align="right" style={styles.trailingText}>
          {trailingText}
        </Text>
      )}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

interface SectionProps extends SectionHeaderProps {
  /** An explanation under the content. */
  footnote?: string;
  children: ReactNode;
}

export function Section({ footnote, children, ...headerProps }: SectionProps): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>
        {children}
        {footnote !== undefined && (
          <Text variant="secondary" tone="tertiary">
            {footnote}
          </Text>
        )}
      </View>
    </View>
  );
}

const HEADER_HEIGHT = 34;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
    minHeight: HEADER_HEIGHT,
    zIndex: 1,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  trailingText: { flexShrink: 1 },
  // The touch target overhangs the header, so that an action does not make it taller.
  action: { marginVertical: (HEADER_HEIGHT - sizes.touchTarget) / 2 - spacing.xs },
  content: { gap: spacing.sm },
});
