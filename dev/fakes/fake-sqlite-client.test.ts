import { createSqliteClient } from '../testing/create-sqlite-client';

test('foreign keys stay on after the database is serialized', async () => {
  const client = await createSqliteClient();
  client.execSync('PRAGMA foreign_keys = ON');
  client.serializeSync();
  expect(client.getFirstSync('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});

test('refuses to serialize inside a transaction, which would roll it back', async () => {
  const client = await createSqliteClient();
  client.execSync('BEGIN');
  expect(() => client.serializeSync()).toThrow('in a transaction');
});

test('a serialized database opens with its rows', async () => {
  const client = await createSqliteClient();
  client.execSync('CREATE TABLE items (value); INSERT INTO items VALUES (7)');
  const copy = await createSqliteClient(client.serializeSync());
  expect(copy.getAllSync('SELECT value FROM items')).toEqual([{ value: 7 }]);
});
