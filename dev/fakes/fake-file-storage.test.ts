import { takeCacheFile, writeCacheFile } from '../testing/cache-directory';
import { FakeFileStorage } from './fake-file-storage';

function createStorage() {
  const files = new FakeFileStorage({ takeCacheFile });
  const importFile = (path) => files.importFile(writeCacheFile('a', new Uint8Array(10)), path);
  return { files, importFile };
}

test('a write past the free space fails and leaves a partial file', async () => {
  const { files, importFile } = createStorage();
  files.setAvailableBytes(4);
  await expect(importFile('a')).rejects.toThrow();
  expect(files.getFileSize('a')).toBe(4);
});

test('a deletion frees its space', async () => {
  const { files, importFile } = createStorage();
  files.setAvailableBytes(10);
  await importFile('a');
  files.deletePath('a');
  expect(files.getAvailableBytes()).toBe(10);
});

test('failWrite fails only the selected write', async () => {
  const { files, importFile } = createStorage();
  files.failWrite(2);
  const results = await Promise.allSettled(['a', 'b', 'c'].map(importFile));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

test('moving the document directory invalidates URIs and keeps paths', async () => {
  const { files, importFile } = createStorage();
  await importFile('a');
  const staleUri = files.getUri('a');
  files.moveDocumentDirectory();
  expect(() => files.readUri(staleUri)).toThrow();
  expect(files.readUri(files.getUri('a')).name).toBe('a');
});
