import { readWeighingBatch } from '@/db/repositories/weighing-batches';
import type { FileStorage } from '@/services/file-storage';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';

import type { BackupArchive } from './archive/backup-archive';
import type { BackupContext } from './backup-context';
import { resolveBatchMerge } from './merge/merge-weighings';
import { getTopLevelPath, listBatchPaths, listLogoPaths } from './stored-paths';
import { createTask, type Task } from './task';

interface FileCopy {
  /** The stored path in the backup. */
  sourcePath: string;
  path: string;
  byteCount: number;
}

const STAGING_PATH = `${STORAGE_DIRECTORIES.temporary}/restored-file`;

/** Validating the records takes this share of the progress bar, and copying files the rest. */
const RECORDS_PROGRESS_SHARE = 0.1;

/** The files that the phone lacks and will refer to after the merge. None is ever overwritten. */
export async function planFileCopies(
  { database, files }: BackupContext,
  archive: BackupArchive,
  includesSettings: boolean,
  task: Task,
): Promise<FileCopy[]> {
  const copiesByPath = new Map<string, FileCopy>();
  function addCopy(path: string, sourcePath = path): void {
    const byteCount = archive.getFileSize(sourcePath);
    if (byteCount === null || files.getFileSize(path) !== null) return;
    copiesByPath.set(path, { sourcePath, path, byteCount });
  }

  if (includesSettings) for (const path of listLogoPaths(archive.library.settings)) addCopy(path);
  let readBatchCount = 0;
  for (const batch of archive.readBatches()) {
    const { insertions, sourcePathsByPath, keptWeighingIds } = resolveBatchMerge(database, batch);
    for (const path of listBatchPaths(insertions)) addCopy(path, sourcePathsByPath.get(path));
    // A record that the phone keeps gets back any file that it has lost.
    for (const path of listBatchPaths(readWeighingBatch(database, keptWeighingIds))) addCopy(path);
    readBatchCount += 1;
    await task.checkpoint((RECORDS_PROGRESS_SHARE * readBatchCount) / archive.manifest.batchCount);
  }
  return [...copiesByPath.values()];
}

/** Each file is verified before it gets its name, so a crash leaves no partial file in use. */
export async function copyFiles(
  files: FileStorage,
  archive: BackupArchive,
  copies: readonly FileCopy[],
  task: Task,
): Promise<void> {
  files.deletePath(STAGING_PATH);
  for (const [index, { sourcePath, path }] of copies.entries()) {
    const fraction =
      RECORDS_PROGRESS_SHARE + ((1 - RECORDS_PROGRESS_SHARE) * index) / copies.length;
    const writer = files.openWriter(STAGING_PATH);
    try {
      for (const chunk of archive.readFileChunks(sourcePath)) {
        writer.writeBytes(chunk);
        await task.checkpoint(fraction);
      }
    } finally {
      writer.close();
    }
    await files.moveFile(STAGING_PATH, path);
  }
}

export async function undoFileCopies(
  files: FileStorage,
  copies: readonly FileCopy[],
): Promise<void> {
  const task = createTask();
  files.deletePath(STAGING_PATH);
  for (const { path } of copies) {
    files.deletePath(getTopLevelPath(path));
    await task.checkpoint();
  }
}
