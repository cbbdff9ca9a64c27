import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteClient } from '@/services/services';

const DATABASE_NAME = 'aplomb.db';

/**
 * drizzle prepares a statement for every query and nothing finalizes it, so each query would leak
 * native memory. Statements are reused instead: expo-sqlite resets one before it runs again, and
 * drizzle reads its rows before it returns.
 */
export async function openDatabase(): Promise<SqliteClient> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  const statements = new Map<string, SQLiteStatement>();
  return {
    prepareSync: (sql) => {
      const statement = statements.get(sql) ?? connection.prepareSync(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}
