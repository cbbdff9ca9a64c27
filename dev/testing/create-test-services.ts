import { randomUUID } from 'node:crypto';
import { createElement } from 'react';

import type { KeyValueStorage, PickedDocument, Services } from '@/services/services';

import { createCessnaScales } from '../fake-scales';
import { FakeScaleLink } from '../FakeScaleLink';
import { FakeFileStorage, type StoredFile } from '../fakes/fake-file-storage';
import type { FakeSqliteClient } from '../fakes/fake-sqlite-client';
import { takeCacheFile, writeCacheFile } from './cache-directory';
import { createSqliteClient } from './create-sqlite-client';

export interface TestServices extends Services {
  sqliteClient: FakeSqliteClient;
  files: FakeFileStorage;
  scaleLink: FakeScaleLink;
  renderedDocuments: Parameters<Services['renderPdf']>[0][];
  sharedFiles: (StoredFile & { mimeType: string })[];
  printedFiles: StoredFile[];
  /** The files that the user picks, in order. The picker is cancelled when none is left. */
  documentsToPick: StoredFile[];
  systemSettingsOpenCount: number;
}

function createKeyValueStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

function copyToCache({ name, bytes }: StoredFile): PickedDocument {
  return { uri: writeCacheFile(name, bytes), name, size: bytes.length };
}

/** A fresh install, or one that holds `databaseFile`. Loads without React Native. */
export async function createTestServices(databaseFile?: Uint8Array): Promise<TestServices> {
  const services: TestServices = {
    sqliteClient: await createSqliteClient(databaseFile),
    files: new FakeFileStorage({ takeCacheFile }),
    scaleLink: new FakeScaleLink(createCessnaScales()),
    renderedDocuments: [],
    sharedFiles: [],
    printedFiles: [],
    documentsToPick: [],
    systemSettingsOpenCount: 0,
    openDatabase: async () => services.sqliteClient.asSqliteDatabase(),
    keyValueStorage: createKeyValueStorage(),
    createId: () => randomUUID(),
    renderPdf: async (document) => {
      const documentNumber = services.renderedDocuments.push(document);
      const content = `%PDF-1.4\n% document ${documentNumber}\n%%EOF\n`;
      return writeCacheFile('print.pdf', new Uint8Array(Buffer.from(content)));
    },
    printPdf: async (uri) => {
      services.printedFiles.push(services.files.readUri(uri));
    },
    shareFile: async (uri, mimeType) => {
      services.sharedFiles.push({ ...services.files.readUri(uri), mimeType });
    },
    pickDocument: async () => {
      const file = services.documentsToPick.shift();
      return file ? copyToCache(file) : null;
    },
    openSystemSettings: async () => {
      services.systemSettingsOpenCount += 1;
    },
    // Host elements that keep their props, so that tests can read them and fire their events.
    PdfViewer: (props) => createElement('PdfViewer', { ...props, testID: 'pdf-viewer' }),
    DatePicker: (props) => createElement('DatePicker', { ...props, testID: 'date-picker' }),
  };
  return services;
}
