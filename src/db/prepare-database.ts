import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteClient } from '@/services/services';

import type { Database } from './database';
import migrations from './migrations/migrations';
import { seedCatalogue } from './seed';

const LATEST_MIGRATION_TIME = Math.max(...migrations.journal.entries.map(({ when }) => when));

export class NewerDatabaseError extends Error {
  constructor(migrationTime: number) {
    super(`Database migration ${migrationTime} is newer than this app's ${LATEST_MIGRATION_TIME}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Migrates and seeds the database. One from a newer app version is refused before any write. */
export async function prepareDatabase(client: SqliteClient): Promise<Database> {
  const database = drizzle(client as SQLiteDatabase, { casing: 'snake_case' });
  const migrationTime = getAppliedMigrationTime(database);
  if (migrationTime > LATEST_MIGRATION_TIME) throw new NewerDatabaseError(migrationTime);

  if (migrationTime < LATEST_MIGRATION_TIME) {
    // With foreign keys on, a migration that rebuilds a table would cascade-delete its children.
    database.run(sql`pragma foreign_keys = off`);
    await migrate(database, migrations);
    const violations = database.values(sql`pragma foreign_key_check`);
    if (violations.length > 0) {
      throw new Error(`Migration left ${violations.length} foreign key violations`);
    }
  }
  database.run(sql`pragma foreign_keys = on`);
  seedCatalogue(database);
  return database;
}

function getAppliedMigrationTime(database: Database): number {
  const migrationTables = database.values(
    sql`select 1 from sqlite_master where name = '__drizzle_migrations'`,
  );
  if (migrationTables.length === 0) return 0;
  const [row] = database.values<[number | null]>(
    sql`select max(created_at) from __drizzle_migrations`,
  );
  return row?.[0] ?? 0;
}
