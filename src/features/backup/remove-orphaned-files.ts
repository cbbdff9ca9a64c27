import { readStoredPathPages } from '@/db/repositories/stored-paths';
import type { Settings } from '@/domain/settings';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';

import type { BackupContext } from './backup-context';
import { getTopLevelPath, listLogoPaths } from './stored-paths';
import { createTask } from './task';

/** Half a frame at a time and a tenth of the thread, because the user is already tapping. */
const BACKGROUND_SCHEDULE = { timeSliceMs: 8, pauseMs: 72 };

/**
 * Deletes what an earlier process left behind: temporary files, and files that no row or setting
 * refers to. A file is written before its row and so looks orphaned for a moment. Therefore nothing
 * is deleted once this process has started any write; the next launch continues.
 */
export async function removeOrphanedFiles(
  { database, files }: BackupContext,
  settings: Settings,
): Promise<void> {
  const task = createTask({}, BACKGROUND_SCHEDULE);
  const referencedPaths = new Set(listLogoPaths(settings));
  for (const paths of readStoredPathPages(database)) {
    for (const path of paths) referencedPaths.add(getTopLevelPath(path));
    await task.checkpoint();
  }

  for (const directory of Object.values(STORAGE_DIRECTORIES)) {
    const paths = await files.listDirectory(directory);
    for (const path of paths.filter((candidate) => !referencedPaths.has(candidate))) {
      if (files.hasWrittenSinceLaunch()) return;
      files.deletePath(path);
      await task.checkpoint();
    }
  }
}
