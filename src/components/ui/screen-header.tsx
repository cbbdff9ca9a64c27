import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Text } from './text';

interface ScreenHeaderProps {
  title: string;
  leading: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leading, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{leading}</View>
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailing, trailing ? styles.occupied : null]}>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.xs,
  },
  // Both sides grow equally from nothing, which centres the title.
  side: { flexDirection: 'row', flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  trailing: { justifyContent: 'flex-end' },
  occupied: { minWidth: 2 * sizes.touchTarget },
  title: { flexShrink: 1, paddingVertical: spacing.xs },
});
