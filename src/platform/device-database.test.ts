import { openDatabase } from './device-database';

const mockConnection = {
  execAsync: jest.fn(async () => undefined),
  prepareSync: jest.fn((sql) => ({ sql })),
};
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockConnection }));

beforeEach(() => jest.clearAllMocks());

test('opens the database in WAL mode and leaves foreign keys off for the migrations', async () => {
  await openDatabase();
  expect(mockConnection.execAsync.mock.calls).toEqual([['PRAGMA journal_mode = WAL']]);
});

test('prepares one native statement for each SQL text', async () => {
  const client = await openDatabase();
  const statements = ['select 1', 'select 2', 'select 1'].map((sql) => client.prepareSync(sql));
  expect(statements).toEqual([{ sql: 'select 1' }, { sql: 'select 2' }, { sql: 'select 1' }]);
  expect(mockConnection.prepareSync).toHaveBeenCalledTimes(2);
});
