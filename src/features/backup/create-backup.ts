import { format } from 'date-fns/format';

import { readWeighingBatch } from '@/db/repositories/weighing-batches';
import type { Settings } from '@/domain/settings';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';
import { guardStorageSpace } from '@/services/write-file';

import { ZipWriter } from './archive/zip-writer';
import type { BackupContext } from './backup-context';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getBatchEntryName,
  LIBRARY_ENTRY,
  MANIFEST_ENTRY,
  type Manifest,
} from './backup-format';
import type { BackupPart, BackupPlan } from './plan-backup';
import { readLibrary } from './read-library';
import { listBatchPaths, listLogoPaths } from './stored-paths';
import { createTask, type Task, type TaskOptions } from './task';

export interface BackupFile {
  path: string;
  byteCount: number;
  /** The files that a record names and the phone no longer has. */
  missingFileCount: number;
}

const OUTPUT_DIRECTORY = `${STORAGE_DIRECTORIES.temporary}/backup`;

/** Writes one part of `plan` as a zip file that restores alone. A failure leaves no file. */
export async function createBackup(
  context: BackupContext,
  plan: BackupPlan,
  partIndex: number,
  options?: TaskOptions,
): Promise<BackupFile> {
  const { files } = context;
  const part = plan.parts[partIndex];
  if (part === undefined) throw new Error(`Plan has no part at index ${partIndex}`);
  const manifest: Manifest = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: plan.createdAt,
    partNumber: partIndex + 1,
    partCount: plan.parts.length,
    batchCount: part.batches.length,
  };
  const path = `${OUTPUT_DIRECTORY}/${getFileName(manifest)}`;

  // The receiving app may still be reading an earlier part, which stays if space allows.
  const hasSpaceForTwoParts = (files.getAvailableBytes() ?? 0) > 2 * part.byteCount;
  files.deletePath(partIndex > 0 && hasSpaceForTwoParts ? path : OUTPUT_DIRECTORY);

  const writeArchive = async (): Promise<BackupFile> => {
    const writer = files.openWriter(path);
    let missingFileCount: number;
    try {
      const zip = new ZipWriter(writer);
      zip.addJson(MANIFEST_ENTRY, manifest);
      missingFileCount = await writeRecords(context, zip, plan.settings, part, createTask(options));
      zip.end();
    } finally {
      writer.close();
    }
    return { path, byteCount: files.getFileSize(path) ?? 0, missingFileCount };
  };
  try {
    return await guardStorageSpace(files, 'backup', writeArchive, part.byteCount);
  } catch (error) {
    files.deletePath(path);
    throw error;
  }
}

function getFileName({ createdAt, partNumber, partCount }: Manifest): string {
  const partSuffix = partCount > 1 ? `_${partNumber}-of-${partCount}` : '';
  return `${FORMAT_NAME}_${format(createdAt, 'yyyy-MM-dd_HHmm')}${partSuffix}.zip`;
}

/** Returns the number of missing files. */
async function writeRecords(
  { database, files }: BackupContext,
  zip: ZipWriter,
  settings: Settings,
  part: BackupPart,
  task: Task,
): Promise<number> {
  const visitedPaths = new Set<string>();
  let missingFileCount = 0;

  async function addFile(path: string, fraction: number): Promise<void> {
    if (visitedPaths.has(path)) return;
    visitedPaths.add(path);
    if (files.getFileSize(path) === null) {
      missingFileCount += 1;
      return;
    }
    const reader = files.openReader(path);
    try {
      await zip.addFile(path, reader, () => task.checkpoint(fraction));
    } finally {
      reader.close();
    }
  }

  zip.addJson(LIBRARY_ENTRY, readLibrary(database, settings));
  for (const path of listLogoPaths(settings)) await addFile(path, 0);
  for (const [batchIndex, weighingIds] of part.batches.entries()) {
    const batch = readWeighingBatch(database, weighingIds);
    zip.addJson(getBatchEntryName(batchIndex), batch);
    const paths = listBatchPaths(batch);
    for (const [pathIndex, path] of paths.entries()) {
      await addFile(path, (batchIndex + pathIndex / paths.length) / part.batches.length);
    }
    await task.checkpoint((batchIndex + 1) / part.batches.length);
  }
  return missingFileCount;
}
