import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileStorage } from '@/services/file-storage';

let hasWritten = false;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveToPath(source: File, path: string): Promise<void> {
  hasWritten = true;
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination);
}

/** `Directory.list` is synchronous and creates a native object per entry, which blocks the UI. */
async function listDirectory(directoryPath: string): Promise<string[]> {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  const names = await readDirectoryAsync(directory.uri);
  return names.map((name) => `${directoryPath}/${name}`);
}

export const deviceFileStorage: FileStorage = {
  getUri: (path) => getFile(path).uri,

  getFileSize: (path) => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  listDirectory,

  importFile: async (sourceUri, path) => moveToPath(new File(sourceUri), path),

  moveFile: async (sourcePath, path) => moveToPath(getFile(sourcePath), path),

  deletePath: (path) => {
    // `exists` is false for an entry of the other type.
    const entries = [getFile(path), new Directory(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },

  readBase64: async (path) => getFile(path).base64(),

  openReader: (path) => {
    const file = getFile(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      readBytes: (offset, length) => {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: () => handle.close(),
    };
  },

  openWriter: (path) => {
    hasWritten = true;
    const file = getFile(path);
    file.create({ intermediates: true });
    return file.open(FileMode.WriteOnly);
  },

  hasWrittenSinceLaunch: () => hasWritten,

  getAvailableBytes: () => Paths.availableDiskSpace,
};
