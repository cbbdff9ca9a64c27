import type { Database } from '@/db/database';
import { deleteUnfinishedWeighing, findWeighing } from '@/db/repositories/weighings';
import type { FileStorage } from '@/services/file-storage';

/** Deletes an unfinished weighing: its rows first, so that no row ever lacks its photo. */
export function discardWeighing(database: Database, files: FileStorage, weighingId: string): void {
  const weighing = findWeighing(database, weighingId);
  if (weighing === null || weighing.state === 'saved') return;
  deleteUnfinishedWeighing(database, weighingId);
  for (const photo of weighing.photos) files.deletePath(photo.fileUri);
}
