import type { Database } from '@/db/database';
import type { FileStorage } from '@/services/file-storage';

export interface BackupContext {
  database: Database;
  files: FileStorage;
}
