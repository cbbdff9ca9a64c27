import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import { spacing, useTheme, type Tone } from '@/theme';

import { Button, type Action } from './button';
import { IconSquare, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

/** Also the error and permission state. It centres itself in the space that it is given. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconSquare name={icon} size={64} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="tertiary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <View style={styles.actions}>
          <Button variant="tinted" size="compact" style={styles.action} {...action} />
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('ui.loading')} color={colors.textTertiary} />
    </View>
  );
}

/** A query failed. */
export function ErrorState({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('ui.loadFailed.title')}
      message={t('ui.loadFailed.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { gap: spacing.sm, maxWidth: 320 },
  actions: { gap: spacing.xs, maxWidth: '100%' },
  action: { paddingHorizontal: spacing.xl },
});
