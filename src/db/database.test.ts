import { sql } from 'drizzle-orm';

import { StorageFullError } from '@/domain/errors';

import { createTestDatabase } from '../../dev/testing/create-test-database';
import { runTransaction } from './database';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  database.run(sql`create table notes (body)`);
});

test('rolls back every write when the callback throws', () => {
  const failure = new Error('Second write failed');
  const writeThenFail = (transaction) => {
    transaction.run(sql`insert into notes values (1)`);
    throw failure;
  };
  expect(() => runTransaction(database, writeThenFail)).toThrow(failure);
  expect(database.all(sql`select * from notes`)).toEqual([]);
});

test('reports SQLITE_FULL in a nested transaction as StorageFullError', () => {
  database.run(sql`pragma max_page_count = 1`);
  const writeLargeRow = (transaction) =>
    transaction.run(sql`insert into notes values (zeroblob(1000000))`);
  expect(() => runTransaction(database, (outer) => runTransaction(outer, writeLargeRow))).toThrow(
    StorageFullError,
  );
});
