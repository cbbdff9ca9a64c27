import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { ScreenBody, type ScreenBodyProps } from './screen-body';
import { Text } from './text';

interface TabScreenProps extends ScreenBodyProps {
  title: string;
  headerAction?: ReactNode;
}

export function TabScreen({ title, headerAction, ...bodyProps }: TabScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {headerAction}
      </View>
      <ScreenBody paddingTop={0} paddingBottom={spacing.xl} {...bodyProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
});
