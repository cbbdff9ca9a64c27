import type { Database } from '@/db/database';
import type { Settings } from '@/domain/settings';
import { removeOrphanedFiles } from '@/features/backup/remove-orphaned-files';

import type { FakeFileStorage } from '../fakes/fake-file-storage';
import { createSqliteClient } from './create-sqlite-client';
import { createTestDatabase } from './create-test-database';
import { createTestServices, type TestServices } from './create-test-services';
import { buildSettings } from './report-builders';

/** One phone's copy of the app, without its screens. */
export interface Installation {
  services: TestServices;
  database: Database;
  files: FakeFileStorage;
  settings: Settings;
}

/** Copying a seeded database is much quicker than seeding another. */
let seededDatabaseFile: Uint8Array | undefined;

/** A fresh install, or one that holds `databaseFile`. */
export async function createInstallation(databaseFile?: Uint8Array): Promise<Installation> {
  const services = await createTestServices((databaseFile ?? seededDatabaseFile)?.slice());
  const database = await createTestDatabase(services);
  if (databaseFile === undefined) seededDatabaseFile ??= services.sqliteClient.serializeSync();
  return { services, database, files: services.files, settings: buildSettings() };
}

/** Reopens the database file in a new process, and does what start-up does. */
export async function restartInstallation(installation: Installation): Promise<void> {
  const { services } = installation;
  services.sqliteClient = await createSqliteClient(services.sqliteClient.serializeSync());
  services.files.relaunch();
  installation.database = await createTestDatabase(services);
  await removeOrphanedFiles(installation, installation.settings);
}
