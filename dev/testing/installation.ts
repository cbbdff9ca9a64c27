import type { Database } from '@/db/database';
import { insertReport } from '@/db/repositories/reports';
import type { SavedReport } from '@/domain/report';
import type { Settings } from '@/domain/settings';
import type { Weighing } from '@/domain/weighing';
import { createBackup } from '@/features/backup/create-backup';
import { planBackup } from '@/features/backup/plan-backup';
import { removeOrphanedFiles } from '@/features/backup/remove-orphaned-files';
import { restoreBackup, type RestoreResult } from '@/features/backup/restore-backup';
import { listReportPaths } from '@/features/backup/stored-paths';

import type { FakeFileStorage } from '../fakes/fake-file-storage';
import { createSqliteClient } from './create-sqlite-client';
import { createTestDatabase } from './create-test-database';
import { createTestServices, type TestServices } from './create-test-services';
import { buildSavedReport, buildSettings, storeTemplateOf } from './report-builders';

/** One phone's copy of the app, without its screens. */
export interface Installation {
  services: TestServices;
  database: Database;
  files: FakeFileStorage;
  settings: Settings;
}

interface StorageSnapshot {
  rowsByTable: Record<string, string[]>;
  base64ByPath: Record<string, string>;
}

export const PICKED_BACKUP_PATH = 'temporary/picked.zip';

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

export function encodeText(text: string): Uint8Array {
  return new Uint8Array(Buffer.from(text));
}

export function addPhotoRow(weighing: Weighing, id = `photo-${weighing.id}`): Weighing {
  const photo = { id, fileUri: `photos/${id}.jpg`, takenAt: weighing.performedAt };
  return { ...weighing, photos: [...weighing.photos, photo] };
}

/** Stores a report with its template, and with each of its files. */
export function storeReport(
  { database, services }: Pick<Installation, 'database' | 'services'>,
  savedReport = buildSavedReport(),
): SavedReport {
  storeTemplateOf(database, savedReport.weighing);
  insertReport(database, savedReport);
  for (const path of listReportPaths(savedReport)) {
    services.files.putFile(path, encodeText(`${path.endsWith('.pdf') ? '%PDF ' : ''}${path}`));
  }
  return savedReport;
}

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

/** Sorts object keys, also inside JSON columns, because their order has no meaning. */
function normalizeJsonValue(_key: string, rawValue: unknown): unknown {
  const isJsonText = typeof rawValue === 'string' && rawValue.startsWith('{"');
  const value: unknown = isJsonText ? JSON.parse(rawValue) : rawValue;
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

/** Every row and file, read without the app's code and in no particular storage order. */
export function snapshotStorage({ services }: Pick<Installation, 'services'>): StorageSnapshot {
  const { sqliteClient, files } = services;
  const tables = sqliteClient.getAllSync("select name from sqlite_master where type = 'table'");
  const readRows = (table: string): string[] =>
    sqliteClient
      .getAllSync(`select * from "${table}"`)
      .map((row) => JSON.stringify(row, normalizeJsonValue))
      .sort();
  return {
    rowsByTable: Object.fromEntries(tables.map(({ name }) => [name, readRows(String(name))])),
    base64ByPath: Object.fromEntries(
      files
        .listFiles('')
        .map((path) => [path, Buffer.from(files.readFile(path)).toString('base64')]),
    ),
  };
}
