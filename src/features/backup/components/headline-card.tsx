import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconSquare, Text, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

interface HeadlineCardProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  headline: string;
  children?: ReactNode;
}

export function HeadlineCard({
  icon,
  tone,
  label,
  headline,
  children,
}: HeadlineCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconSquare name={icon} size={48} tone={tone} />
        <View accessible style={styles.titles}>
          <Text variant="label" tone="secondary">
            {label}
          </Text>
          <Text variant="heading">{headline}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
