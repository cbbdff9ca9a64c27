import { router } from 'expo-router';
import type { ReactElement } from 'react';

import {
  Button,
  getErrorMessage,
  Notice,
  Row,
  RowGroup,
  Section,
  StackScreen,
} from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';

import { PartList } from './components/part-list';
import { StatusCard } from './components/status-card';
import { TaskScreen } from './components/task-screen';
import { useBackup } from './use-backup';
import { useCancellableTask } from './use-cancellable-task';

const CONTENTS = [
  { key: 'reports', icon: 'document-text-outline' },
  { key: 'library', icon: 'airplane-outline' },
  { key: 'settings', icon: 'settings-outline' },
] as const;

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { taskState, runTask, cancelTask } = useCancellableTask();
  const { backup, error, startBackup, sharePart } = useBackup(runTask);
  const title = t('backup.title');
  if (taskState) return <TaskScreen title={title} taskState={taskState} onCancel={cancelTask} />;

  const nextPartIndex = backup?.sharedFiles.indexOf(null) ?? -1;
  const action =
    backup && nextPartIndex >= 0
      ? {
          label: t('backup.parts.share', {
            partNumber: nextPartIndex + 1,
            partCount: backup.plan.parts.length,
          }),
          onPress: () => sharePart(backup, nextPartIndex),
        }
      : { label: t('backup.start'), onPress: startBackup };
  return (
    <StackScreen title={title} footer={<Button icon="share-outline" {...action} />}>
      {error !== null && (
        <Notice tone="danger" title={t('backup.failed')} message={getErrorMessage(error, t)} />
      )}
      <StatusCard />
      {backup ? (
        <PartList backup={backup} onShare={(partIndex) => sharePart(backup, partIndex)} />
      ) : (
        <Section label={t('backup.contents.label')} footnote={t('backup.contents.footnote')}>
          <RowGroup>
            {CONTENTS.map(({ key, icon }) => (
              <Row
                key={key}
                icon={icon}
                title={t(`backup.contents.${key}`)}
                subtitle={t(`backup.contents.${key}Hint`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section label={t('backup.restore.title')}>
        <RowGroup>
          <Row
            icon="download-outline"
            title={t('backup.restore.row')}
            subtitle={t('backup.restore.rowHint')}
            onPress={() => router.push('/settings/restore')}
          />
        </RowGroup>
      </Section>
    </StackScreen>
  );
}
