import { openDatabase } from './device-database';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ execAsync: jest.fn(async () => undefined) }),
}));

test('opens the database in WAL mode and leaves foreign keys off for the migrations', async () => {
  const client = await openDatabase();
  expect(client.execAsync.mock.calls).toEqual([['PRAGMA journal_mode = WAL']]);
});
