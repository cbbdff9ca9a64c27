import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import { FakeSqliteClient } from '../fakes/fake-sqlite-client';

// Passing the binary avoids an asynchronous read, which never completes under fake timers.
const sqlJsPromise = initSqlJs({
  wasmBinary: new Uint8Array(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'))).buffer,
});

/** An in-memory database that is empty, or a copy of `databaseFile`. */
export async function createSqliteClient(databaseFile?: Uint8Array): Promise<FakeSqliteClient> {
  const sqlJs = await sqlJsPromise;
  return new FakeSqliteClient(new sqlJs.Database(databaseFile));
}
