import { File, Paths } from 'expo-file-system';

import { FakeFileStorage } from '../../dev/fakes/fake-file-storage';
import { takeCacheFile, writeCacheFile } from '../../dev/testing/cache-directory';
import { deviceFileStorage } from './device-file-storage';

jest.mock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async (uri) => {
    const { Directory } = jest.requireActual('expo-file-system');
    return new Directory(uri).list().map(({ name }) => name);
  },
}));

// expo-file-system runs on the in-memory native module that it ships for Jest. The fake takes the
// same tests, so that the screen tests built on it hold for the phone too.
const IMPLEMENTATIONS = {
  deviceFileStorage: {
    createStorage: () => {
      for (const entry of Paths.document.list()) entry.delete();
      return deviceFileStorage;
    },
    createCacheFile: (bytes) => {
      const file = new File(Paths.cache, 'source.bin');
      file.write(Uint8Array.from(bytes));
      return file.uri;
    },
  },
  FakeFileStorage: {
    createStorage: () => new FakeFileStorage({ takeCacheFile }),
    createCacheFile: (bytes) => writeCacheFile('source.bin', Uint8Array.from(bytes)),
  },
};

describe.each(Object.entries(IMPLEMENTATIONS))(
  '%s',
  (_name, { createStorage, createCacheFile }) => {
    let files;
    const importBytes = (path, bytes = [1, 2, 3]) => files.importFile(createCacheFile(bytes), path);

    beforeEach(() => {
      files = createStorage();
    });

    test('imports a cache file into a directory that does not exist yet', async () => {
      await importBytes('reports/1/a.pdf');
      expect(await files.readBase64('reports/1/a.pdf')).toBe('AQID');
    });

    test('an import consumes the cache file', async () => {
      const uri = createCacheFile([1]);
      await files.importFile(uri, 'photos/a.jpg');
      await expect(files.importFile(uri, 'photos/b.jpg')).rejects.toThrow();
    });

    test('an import does not replace an existing file', async () => {
      await importBytes('photos/a.jpg');
      await expect(importBytes('photos/a.jpg', [9])).rejects.toThrow();
      expect(files.getFileSize('photos/a.jpg')).toBe(3);
    });

    test('a move leaves nothing at the source', async () => {
      await importBytes('temporary/a.jpg');
      await files.moveFile('temporary/a.jpg', 'photos/a.jpg');
      expect(await files.listDirectory('temporary')).toEqual([]);
      expect(await files.listDirectory('photos')).toEqual(['photos/a.jpg']);
    });

    test('a move does not replace an existing file', async () => {
      await importBytes('temporary/a.jpg', [9]);
      await importBytes('photos/a.jpg');
      await expect(files.moveFile('temporary/a.jpg', 'photos/a.jpg')).rejects.toThrow();
      expect(files.getFileSize('photos/a.jpg')).toBe(3);
    });

    test('a missing file has a null size and an empty file has size 0', () => {
      files.openWriter('temporary/empty').close();
      expect(files.getFileSize('temporary/missing')).toBeNull();
      expect(files.getFileSize('temporary/empty')).toBe(0);
    });

    test('lists direct entries, and none from a directory with the same prefix', async () => {
      await importBytes('reports/1/a.pdf');
      await importBytes('reports/2/b.pdf');
      await importBytes('reports-old/c.pdf');
      expect((await files.listDirectory('reports')).sort()).toEqual(['reports/1', 'reports/2']);
    });

    test('lists nothing for a missing directory', async () => {
      expect(await files.listDirectory('photos')).toEqual([]);
    });

    test('a name with URI syntax in it is listed as written', async () => {
      await importBytes('reports/1/TC İ%20#?.pdf');
      expect(await files.listDirectory('reports/1')).toEqual(['reports/1/TC İ%20#?.pdf']);
    });

    test('deletes one file', async () => {
      await importBytes('photos/a.jpg');
      await importBytes('photos/b.jpg');
      files.deletePath('photos/a.jpg');
      expect(await files.listDirectory('photos')).toEqual(['photos/b.jpg']);
    });

    test('deletes a directory tree', async () => {
      await importBytes('reports/1/a.pdf');
      files.deletePath('reports');
      expect(files.getFileSize('reports/1/a.pdf')).toBeNull();
    });

    test('deleting a missing path is not an error', () => {
      expect(() => files.deletePath('photos/missing.jpg')).not.toThrow();
    });

    test('a writer appends each chunk', async () => {
      const writer = files.openWriter('temporary/backup.zip');
      writer.writeBytes(Uint8Array.of(1));
      writer.writeBytes(Uint8Array.of(2, 3));
      writer.close();
      expect(await files.readBase64('temporary/backup.zip')).toBe('AQID');
    });

    test('a writer does not open an existing file', async () => {
      await importBytes('photos/a.jpg');
      expect(() => files.openWriter('photos/a.jpg')).toThrow();
    });

    test('a reader reads at any offset and stops at the end of the file', async () => {
      await importBytes('temporary/backup.zip', [1, 2, 3, 4]);
      const reader = files.openReader('temporary/backup.zip');
      expect([...reader.readBytes(2, 10)]).toEqual([3, 4]);
      expect([...reader.readBytes(0, 1)]).toEqual([1]);
    });

    test('a reader does not open a missing file', () => {
      expect(() => files.openReader('photos/missing.jpg')).toThrow();
    });
  },
);

test.each([
  ['an import', (files) => files.importFile('file:///cache/missing.jpg', 'photos/a.jpg')],
  ['a move', (files) => files.moveFile('temporary/missing.jpg', 'photos/a.jpg')],
  ['a writer', async (files) => files.openWriter('temporary/launch.zip').close()],
])('%s counts as a write from its first moment', async (_title, startWrite) => {
  let files;
  jest.isolateModules(() => {
    files = jest.requireActual('./device-file-storage').deviceFileStorage;
  });
  expect(files.hasWrittenSinceLaunch()).toBe(false);

  const write = startWrite(files);

  expect(files.hasWrittenSinceLaunch()).toBe(true);
  await Promise.allSettled([write]);
});
