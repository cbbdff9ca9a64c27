import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';

interface BrowserStore {
  readAll(): Promise<Map<string, Uint8Array>>;
  /** Null deletes the entry. */
  write(key: string, bytes: Uint8Array | null): void;
  clear(): Promise<void>;
}

function createBrowserStore(name: string): BrowserStore {
  const store = createStore(`aplomb-${name}`, name);
  return {
    readAll: async () => new Map(await entries<string, Uint8Array>(store)),
    write: (key, bytes) => {
      void store('readwrite', (objectStore) => {
        if (bytes === null) objectStore.delete(key);
        else objectStore.put(bytes, key);
        // An automatic commit waits for a reply, which an immediate reload would never receive.
        objectStore.transaction.commit();
        return promisifyRequest(objectStore.transaction);
      });
    },
    clear: () => clear(store),
  };
}

export const databaseStore = createBrowserStore('database');
export const fileStore = createBrowserStore('files');

export async function waitUntilStored(): Promise<void> {
  // A save starts in a microtask, and IndexedDB answers a read only after earlier writes.
  await Promise.resolve();
  await Promise.all([databaseStore.readAll(), fileStore.readAll()]);
}
