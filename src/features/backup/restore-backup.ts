import { runTransaction, type Database } from '@/db/database';
import { countReportsWithSharedNumber } from '@/db/repositories/backups';
import { prepareBatchInsert } from '@/db/repositories/weighing-batch-insert';
import { deleteUnfinishedWeighing } from '@/db/repositories/weighings';
import type { Settings } from '@/domain/settings';
import type { FileStorage } from '@/services/file-storage';
import { guardStorageSpace } from '@/services/write-file';

import { readBackupArchive, type BackupArchive } from './archive/backup-archive';
import type { BackupContext } from './backup-context';
import { mergeLibrary, type LibraryMerge } from './merge/merge-library';
import { resolveBatchMerge } from './merge/merge-weighings';
import { copyFiles, planFileCopies, undoFileCopies } from './restore-files';
import { createTask, type TaskOptions } from './task';

interface RestoreOptions extends TaskOptions {
  includesSettings?: boolean;
}

/** Each count is of what the restore added or updated. */
interface MergeCounts extends LibraryMerge {
  reportCount: number;
  unfinishedWeighingCount: number;
  /** The reports that have the same number as another one since this restore. */
  sharedNumberCount: number;
}

export interface RestoreResult extends MergeCounts {
  fileCount: number;
  /** For the caller to apply; null unless `includesSettings` was set. */
  settings: Settings | null;
}

/** Copies the files, then merges all records in one transaction. A failure changes nothing. */
export function restoreBackup(
  context: BackupContext,
  path: string,
  { includesSettings = false, ...taskOptions }: RestoreOptions = {},
): Promise<RestoreResult> {
  const { database, files } = context;
  const task = createTask(taskOptions);
  return readBackupArchive(files, path, task, async (archive) => {
    const copies = await planFileCopies(context, archive, includesSettings, task);
    const byteCount = copies.reduce((total, copy) => total + copy.byteCount, 0);
    let counts: MergeCounts;
    try {
      const writeFiles = (): Promise<void> => copyFiles(files, archive, copies, task);
      await guardStorageSpace(files, 'restore', writeFiles, byteCount);
      await task.finish();
      counts = runTransaction(database, (transaction) => mergeRecords(transaction, archive));
    } catch (error) {
      await undoFileCopies(files, copies);
      throw error;
    }
    const settings = includesSettings ? getRestoredSettings(files, archive) : null;
    return { ...counts, fileCount: copies.length, settings };
  });
}

function mergeRecords(transaction: Database, archive: BackupArchive): MergeCounts {
  const initialSharedNumberCount = countReportsWithSharedNumber(transaction);
  const libraryCounts = mergeLibrary(transaction, archive.library);
  const insertBatch = prepareBatchInsert(transaction);
  let reportCount = 0;
  let unfinishedWeighingCount = 0;
  for (const batch of archive.readBatches()) {
    const { insertions, replacedWeighingIds } = resolveBatchMerge(transaction, batch);
    for (const id of replacedWeighingIds) deleteUnfinishedWeighing(transaction, id);
    insertBatch(insertions);
    reportCount += insertions.reports.length;
    unfinishedWeighingCount += insertions.unfinishedWeighings.length;
  }
  const sharedNumberCount = countReportsWithSharedNumber(transaction) - initialSharedNumberCount;
  return { ...libraryCounts, reportCount, unfinishedWeighingCount, sharedNumberCount };
}

function getRestoredSettings(files: FileStorage, archive: BackupArchive): Settings {
  const { settings } = archive.library;
  const hasLogo = settings.logoUri !== null && files.getFileSize(settings.logoUri) !== null;
  return hasLogo ? settings : { ...settings, logoUri: null };
}
