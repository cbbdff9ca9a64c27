import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { useServices } from '@/services/services-context';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';
import { guardStorageSpace } from '@/services/write-file';
import { updateSettings } from '@/store/settings';

import { BackupRefusedError } from './backup-error';
import { inspectBackup, type BackupSummary } from './inspect-backup';
import { restoreBackup, type RestoreResult } from './restore-backup';
import { TaskCancelledError } from './task';
import type { RunTask } from './use-cancellable-task';

type SettingsOutcome = 'applied' | 'kept' | 'failed';

export interface InspectedBackup {
  step: 'inspected';
  fileName: string;
  summary: BackupSummary;
  /** Why the last attempt to restore this file failed; null before any. */
  error: unknown;
}

export interface RestoredBackup {
  step: 'restored';
  summary: BackupSummary;
  result: RestoreResult;
  settingsOutcome: SettingsOutcome;
}

type RestoreState =
  { step: 'idle' } | { step: 'failed'; error: unknown } | InspectedBackup | RestoredBackup;

interface RestoreActions {
  state: RestoreState;
  pickBackup: () => Promise<void>;
  restorePickedBackup: (backup: InspectedBackup, includesSettings: boolean) => Promise<void>;
}

/** Android labels a zip file by the app that it came from. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

const PICKED_PATH = `${STORAGE_DIRECTORIES.temporary}/restore.zip`;

export function useRestore(runTask: RunTask): RestoreActions {
  const { files, keyValueStorage, pickDocument } = useServices();
  const context = { database: useDatabase(), files };
  const queryClient = useQueryClient();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  useEffect(() => () => files.deletePath(PICKED_PATH), [files]);

  function discardPickedFile(error: unknown): void {
    files.deletePath(PICKED_PATH);
    setState(error instanceof TaskCancelledError ? { step: 'idle' } : { step: 'failed', error });
  }

  async function pickAndInspect(): Promise<void> {
    // The picker copies the file, which can fill the disk.
    const document = await guardStorageSpace(files, 'backup import', () =>
      pickDocument(ZIP_MIME_TYPES),
    );
    if (document === null) return;
    const summary = await runTask('inspect', async (options) => {
      files.deletePath(PICKED_PATH);
      await files.importFile(document.uri, PICKED_PATH);
      return inspectBackup(context, PICKED_PATH, options);
    });
    setState({ step: 'inspected', fileName: document.name, summary, error: null });
  }

  async function applySettings({ settings }: RestoreResult): Promise<SettingsOutcome> {
    if (settings === null) return 'kept';
    return updateSettings(keyValueStorage, settings).then(
      () => 'applied',
      () => 'failed',
    );
  }

  function restorePickedBackup(backup: InspectedBackup, includesSettings: boolean): Promise<void> {
    return runTask('restore', async (options) => {
      const result = await restoreBackup(context, PICKED_PATH, { ...options, includesSettings });
      const settingsOutcome = await applySettings(result);
      void queryClient.invalidateQueries();
      setState({ step: 'restored', summary: backup.summary, result, settingsOutcome });
    }).then(
      () => files.deletePath(PICKED_PATH),
      (error: unknown) => {
        if (error instanceof BackupRefusedError) discardPickedFile(error);
        else setState({ ...backup, error: error instanceof TaskCancelledError ? null : error });
      },
    );
  }

  return {
    state,
    pickBackup: () => pickAndInspect().catch(discardPickedFile),
    restorePickedBackup,
  };
}
