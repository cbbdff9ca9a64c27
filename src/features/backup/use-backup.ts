import { useState } from 'react';

import { useDatabase } from '@/db/database-context';
import { getBackupStatus, type BackupStatus } from '@/db/repositories/backups';
import { setMetadata } from '@/db/repositories/metadata';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import { useDatabaseQuery } from '@/db/use-database-query';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/store/settings';

import { createBackup, type BackupFile } from './create-backup';
import { planBackup, type BackupPlan } from './plan-backup';
import { TaskCancelledError } from './task';
import type { RunTask } from './use-cancellable-task';

export interface BackupInProgress {
  plan: BackupPlan;
  /** One per part; null until that part has been through the share sheet. */
  sharedFiles: (BackupFile | null)[];
}

interface BackupActions {
  backup: BackupInProgress | null;
  error: unknown;
  startBackup: () => Promise<void>;
  sharePart: (backup: BackupInProgress, partIndex: number) => Promise<void>;
}

export function useBackupStatus(): BackupStatus {
  return useDatabaseQuery(['reports', 'backupStatus'], getBackupStatus);
}

export function useBackup(runTask: RunTask): BackupActions {
  const services = useServices();
  const { files } = services;
  const context = { database: useDatabase(), files };
  const [backup, setBackup] = useState<BackupInProgress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const recordBackup = useDatabaseMutation(['reports'], (database, createdAt: number) =>
    setMetadata(database, 'lastBackupAt', createdAt),
  );

  async function createAndSharePart(current: BackupInProgress, partIndex: number): Promise<void> {
    const { plan } = current;
    const earlierFile = current.sharedFiles[partIndex];
    const file =
      earlierFile && files.getFileSize(earlierFile.path) !== null
        ? earlierFile
        : await runTask('create', (options) => createBackup(context, plan, partIndex, options));
    await services.shareFile(files.getUri(file.path), 'application/zip');

    const sharedFiles = current.sharedFiles.map((old, index) => (index === partIndex ? file : old));
    setBackup({ plan, sharedFiles });
    if (!sharedFiles.includes(null)) recordBackup.mutate(plan.createdAt);
  }

  /** A backup of several parts waits for the user, who shares them one at a time. */
  async function planAndShare(): Promise<void> {
    setBackup(null);
    const settings = useSettings.getState();
    const plan = await runTask('plan', (options) => planBackup(context, settings, options));
    const planned = { plan, sharedFiles: plan.parts.map(() => null) };
    if (plan.parts.length === 1) await createAndSharePart(planned, 0);
    else setBackup(planned);
  }

  function runAction(action: () => Promise<void>): Promise<void> {
    setError(null);
    return action().catch((actionError: unknown) => {
      if (!(actionError instanceof TaskCancelledError)) setError(actionError);
    });
  }

  return {
    backup,
    error,
    startBackup: () => runAction(planAndShare),
    sharePart: (current, partIndex) => runAction(() => createAndSharePart(current, partIndex)),
  };
}
