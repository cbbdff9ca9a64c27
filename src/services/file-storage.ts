export interface FileReader {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/**
 * The app's document directory. Every `path` is relative to it, because its absolute location
 * changes on an iOS update. Writes create parent directories, fail on an existing destination and
 * are not atomic. A full disk raises an error with no code.
 */
export interface FileStorage {
  /** The absolute URI for display, sharing and printing. Never store it. */
  getUri(path: string): string;
  /** Null when the file does not exist. */
  getFileSize(path: string): number | null;
  /** The paths of the files and directories directly in `directory`; empty when it is missing. */
  listDirectory(directory: string): Promise<string[]>;
  /** Moves a cache file from the camera, the picker or the PDF renderer into storage. */
  importFile(sourceUri: string, path: string): Promise<void>;
  moveFile(sourcePath: string, path: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): void;
  readBase64(path: string): Promise<string>;
  openReader(path: string): FileReader;
  openWriter(path: string): FileWriter;
  /** True from the moment that this process starts to import, move or write a file. */
  hasWrittenSinceLaunch(): boolean;
  /** Null when the platform does not report it. */
  getAvailableBytes(): number | null;
}
