import { findStoredReportIds } from '@/db/repositories/weighing-batches';

import { readBackupArchive } from './archive/backup-archive';
import type { BackupContext } from './backup-context';
import type { Manifest } from './backup-format';
import { listBatchPaths, listLogoPaths } from './stored-paths';
import { createTask, type TaskOptions } from './task';

export interface BackupSummary extends Pick<Manifest, 'createdAt' | 'partNumber' | 'partCount'> {
  companyName: string;
  reportCount: number;
  /** The reports that this phone does not have. */
  newReportCount: number;
  unfinishedWeighingCount: number;
  userTemplateCount: number;
  scaleCount: number;
  fileCount: number;
  /** The files that a record names and the backup does not hold. */
  missingFileCount: number;
}

/** Validates the archive and every record in it, and writes nothing. */
export function inspectBackup(
  { database, files }: BackupContext,
  path: string,
  options?: TaskOptions,
): Promise<BackupSummary> {
  const task = createTask(options);
  return readBackupArchive(files, path, task, async (archive) => {
    const { createdAt, partNumber, partCount, batchCount } = archive.manifest;
    const { settings, templates, scales } = archive.library;
    const storedPaths = new Set(listLogoPaths(settings));
    const counts = { reportCount: 0, newReportCount: 0, unfinishedWeighingCount: 0 };
    let readBatchCount = 0;
    for (const batch of archive.readBatches()) {
      counts.reportCount += batch.reports.length;
      counts.newReportCount += batch.reports.length - findStoredReportIds(database, batch).size;
      counts.unfinishedWeighingCount += batch.unfinishedWeighings.length;
      for (const storedPath of listBatchPaths(batch)) storedPaths.add(storedPath);
      readBatchCount += 1;
      await task.checkpoint(readBatchCount / batchCount);
    }

    const fileCount = [...storedPaths].filter((name) => archive.getFileSize(name) !== null).length;
    return {
      createdAt,
      partNumber,
      partCount,
      companyName: settings.companyName,
      ...counts,
      userTemplateCount: templates.filter(({ isPredefined }) => !isPredefined).length,
      scaleCount: scales.length,
      fileCount,
      missingFileCount: storedPaths.size - fileCount,
    };
  });
}
