import { createBackup } from '@/features/backup/create-backup';
import { planBackup } from '@/features/backup/plan-backup';
import { restoreBackup, type RestoreResult } from '@/features/backup/restore-backup';

import type { Installation } from './installation';

export const PICKED_BACKUP_PATH = 'temporary/picked.zip';

/** Returns the zip file of a backup that has one part. */
export async function exportBackup(installation: Installation): Promise<Uint8Array> {
  const plan = await planBackup(installation, installation.settings);
  const { path } = await createBackup(installation, plan, 0);
  const bytes = installation.files.readFile(path);
  installation.files.deletePath(path);
  return bytes;
}

export async function importBackup(
  installation: Installation,
  bytes: Uint8Array,
  options?: Parameters<typeof restoreBackup>[2],
): Promise<RestoreResult> {
  installation.files.putFile(PICKED_BACKUP_PATH, bytes);
  try {
    return await restoreBackup(installation, PICKED_BACKUP_PATH, options);
  } finally {
    installation.files.deletePath(PICKED_BACKUP_PATH);
  }
}
