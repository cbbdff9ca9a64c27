import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStorage } from '@/services/file-storage';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveToPath(source: File, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination);
}

function listFiles(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFiles(path) : [path];
  });
}

export const deviceFileStorage: FileStorage = {
  getUri: (path) => getFile(path).uri,

  getFileSize: (path) => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  listFiles,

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
    const file = getFile(path);
    file.create({ intermediates: true });
    return file.open(FileMode.WriteOnly);
  },

  getAvailableBytes: () => Paths.availableDiskSpace,
};
