import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconSquare, ProgressBar, StackScreen, Text } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import type { TaskState } from '../use-cancellable-task';

interface TaskScreenProps {
  title: string;
  taskState: TaskState;
  onCancel: () => void;
}

export function TaskScreen({ title, taskState, onCancel }: TaskScreenProps): ReactElement {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { kind, fraction, isCancelling } = taskState;
  // The last step of a restore is one transaction, which cannot be interrupted.
  const isCommitting = kind === 'restore' && fraction === 1;
  const label = t(`backup.task.${isCancelling ? 'cancel' : isCommitting ? 'commit' : kind}`);
  return (
    <StackScreen title={title}>
      <View style={styles.content}>
        <IconSquare name="archive" size={64} />
        <Text variant="headlineFigure">
          {t('backup.task.percent', { percent: Math.floor(fraction * 100) })}
        </Text>
        <View style={styles.bar}>
          <ProgressBar label={label} progress={fraction} />
        </View>
        <Text aria-live="polite" tone="secondary" align="center">
          {label}
        </Text>
        {/* In the footer, it would take the second press of a double tap on the action. */}
        <Button
          variant="secondary"
          size="compact"
          label={t('common.cancel')}
          isLoading={isCancelling || isCommitting}
          style={styles.cancel}
          onPress={onCancel}
        />
        <Text variant="secondary" tone="tertiary" align="center">
          {t('backup.task.keepOpen')}
        </Text>
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  cancel: { minWidth: 160, marginTop: spacing.lg },
  bar: { alignSelf: 'stretch', paddingHorizontal: spacing.xl },
});
