import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { FakeSqliteClient } from '../fakes/fake-sqlite-client';
import { databaseStore } from './browser-store';

const DATABASE_KEY = 'aplomb.db';

/** Takes effect at the next load of the page. */
export function storeDatabaseFile(bytes: Uint8Array): void {
  databaseStore.write(DATABASE_KEY, bytes);
}

/** Opens a sql.js database that is saved to IndexedDB after every write. */
export async function openBrowserDatabase(): Promise<FakeSqliteClient> {
  const [sqlJs, storedFiles] = await Promise.all([
    initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri }),
    databaseStore.readAll(),
  ]);
  let isSaveScheduled = false;

  function saveDatabase(): void {
    isSaveScheduled = false;
    // The COMMIT of an open transaction schedules another save.
    if (!client.isInTransactionSync()) storeDatabaseFile(client.serializeSync());
  }

  const client = new FakeSqliteClient(new sqlJs.Database(storedFiles.get(DATABASE_KEY)), () => {
    if (!isSaveScheduled) queueMicrotask(saveDatabase);
    isSaveScheduled = true;
  });
  return client;
}
