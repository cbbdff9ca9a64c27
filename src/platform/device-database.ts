import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const DATABASE_NAME = 'aplomb.db';

export async function openDatabase(): Promise<SQLiteDatabase> {
  const client = await openDatabaseAsync(DATABASE_NAME);
  await client.execAsync('PRAGMA journal_mode = WAL');
  return client;
}
