import { StorageFullError } from '@/domain/errors';

import type { FileStorage } from './file-storage';

/** Room for the largest ordinary write (a full-size camera file) and the database journal. */
const MIN_FREE_BYTES = 10 * 1024 * 1024;

/**
 * Runs an operation that writes to disk. A full disk has no error code, so the free space is read
 * before the operation and again after a failure, and reported as `StorageFullError`.
 */
export async function guardStorageSpace<Value>(
  files: FileStorage,
  operation: string,
  write: () => Promise<Value>,
  expectedBytes = 0,
): Promise<Value> {
  if (isStorageLow(files, expectedBytes)) throw new StorageFullError(operation);
  try {
    return await write();
  } catch (error) {
    throw isStorageLow(files, 0) ? new StorageFullError(operation, { cause: error }) : error;
  }
}

/** Moves a cache file to the new `path`, and leaves nothing there if the write fails. */
export async function storeFile(
  files: FileStorage,
  sourceUri: string,
  path: string,
): Promise<void> {
  if (files.getFileSize(path) !== null) throw new Error(`File already exists: ${path}`);
  try {
    await files.importFile(sourceUri, path);
    if (!files.getFileSize(path)) throw new Error(`File is missing or empty after import: ${path}`);
  } catch (error) {
    files.deletePath(path);
    throw error;
  }
}

function isStorageLow(files: FileStorage, expectedBytes: number): boolean {
  const availableBytes = files.getAvailableBytes();
  return availableBytes !== null && availableBytes < MIN_FREE_BYTES + expectedBytes;
}
