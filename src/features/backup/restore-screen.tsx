import { useState, type ReactElement } from 'react';

import { Button, EmptyState, getErrorMessage, StackScreen } from '@/components/ui';
import type { Language } from '@/domain/language';
import { getTranslator } from '@/i18n/translate';
import { useTranslation } from '@/i18n/use-translation';
import { useSettings } from '@/store/settings';

import { BackupRefusedError } from './backup-error';
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES } from './backup-limits';
import { OutcomeScreen } from './components/outcome-screen';
import { SummaryScreen } from './components/summary-screen';
import { TaskScreen } from './components/task-screen';
import { formatByteCount } from './format-byte-count';
import { useCancellableTask } from './use-cancellable-task';
import { useRestore } from './use-restore';

function describeFailure(error: unknown, language: Language): string {
  const t = getTranslator(language);
  if (!(error instanceof BackupRefusedError)) return getErrorMessage(error, t);
  return t(`backup.refusal.${error.reason}`, {
    archiveSize: formatByteCount(MAX_ARCHIVE_BYTES, language),
    entrySize: formatByteCount(MAX_ENTRY_BYTES, language),
  });
}

export function RestoreScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { taskState, runTask, cancelTask } = useCancellableTask();
  const { state, pickBackup, restorePickedBackup } = useRestore(runTask);
  // A colleague's backup must not replace this phone's company or signer unless the user asks.
  const isUnconfigured = useSettings(
    ({ companyName, signerName, signerLicenceNumber, logoUri }) =>
      !companyName && !signerName && !signerLicenceNumber && !logoUri,
  );
  const [settingsChoice, setSettingsChoice] = useState<boolean | null>(null);
  const includesSettings = settingsChoice ?? isUnconfigured;
  const title = t('backup.restore.title');

  if (taskState) return <TaskScreen title={title} taskState={taskState} onCancel={cancelTask} />;
  if (state.step === 'restored') return <OutcomeScreen backup={state} onPickAnother={pickBackup} />;
  if (state.step === 'inspected') {
    return (
      <SummaryScreen
        backup={state}
        includesSettings={includesSettings}
        onIncludesSettingsChange={setSettingsChoice}
        onRestore={() => restorePickedBackup(state, includesSettings)}
        onPickAnother={pickBackup}
      />
    );
  }

  const hasFailed = state.step === 'failed';
  const pickLabel = t(hasFailed ? 'backup.restore.pickAnother' : 'backup.restore.pick');
  return (
    <StackScreen
      title={title}
      footer={<Button icon="folder-open-outline" label={pickLabel} onPress={pickBackup} />}
    >
      {hasFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('backup.restore.failed')}
          message={describeFailure(state.error, language)}
        />
      ) : (
        <EmptyState
          icon="download-outline"
          title={t('backup.restore.introTitle')}
          message={t('backup.restore.introMessage')}
        />
      )}
    </StackScreen>
  );
}
