import { StorageFullError } from '@/domain/errors';

import { writeCacheFile } from '../../dev/testing/cache-directory';
import { createTestServices } from '../../dev/testing/create-test-services';
import { guardStorageSpace, storeFile } from './write-file';

const PATH = 'photos/a.jpg';

let files;

beforeEach(async () => {
  ({ files } = await createTestServices());
});

describe('guardStorageSpace', () => {
  test('does not start a write on a full disk', async () => {
    const write = jest.fn();
    files.setAvailableBytes(0);
    await expect(guardStorageSpace(files, 'write', write)).rejects.toThrow(StorageFullError);
    expect(write).not.toHaveBeenCalled();
  });

  test('attributes a failure to a disk that filled during the write', async () => {
    async function fillDiskAndFail() {
      files.setAvailableBytes(0);
      throw new Error('Write failed');
    }
    await expect(guardStorageSpace(files, 'write', fillDiskAndFail)).rejects.toThrow(
      StorageFullError,
    );
  });

  test('passes on any other failure', async () => {
    const failure = new Error('Write failed');
    await expect(guardStorageSpace(files, 'write', () => Promise.reject(failure))).rejects.toBe(
      failure,
    );
  });
});

describe('storeFile', () => {
  test('leaves nothing behind when the source is empty', async () => {
    await expect(storeFile(files, writeCacheFile('a.jpg', new Uint8Array()), PATH)).rejects.toThrow(
      'missing or empty',
    );
    expect(files.getFileSize(PATH)).toBeNull();
  });

  test('keeps a file that is already at the path', async () => {
    files.putFile(PATH, Uint8Array.of(1, 2));
    await expect(storeFile(files, writeCacheFile('a.jpg', Uint8Array.of(3)), PATH)).rejects.toThrow(
      'already exists',
    );
    expect(files.getFileSize(PATH)).toBe(2);
  });
});
