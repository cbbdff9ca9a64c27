import type { FileReader, FileStorage, FileWriter } from '@/services/file-storage';

import { concatenateBytes, encodeBase64 } from './bytes';

export interface StoredFile {
  name: string;
  bytes: Uint8Array;
}

interface FakeFileStorageOptions {
  /** Returns the content of a cache file and deletes it; rejects when it does not exist. */
  takeCacheFile(uri: string): Promise<Uint8Array>;
  initialFiles?: Iterable<readonly [path: string, bytes: Uint8Array]>;
  /** `bytes` is null when the file was deleted. */
  onChange?(path: string, bytes: Uint8Array | null): void;
}

const DEFAULT_AVAILABLE_BYTES = 64e9;

/** An in-memory document directory with expo-file-system's semantics, and fault injection. */
export class FakeFileStorage implements FileStorage {
  /** Counts imports, moves and `writeBytes` calls, failed ones included. */
  writeCount = 0;

  private readonly chunksByPath = new Map<string, Uint8Array[]>();
  private availableBytes: number | null = DEFAULT_AVAILABLE_BYTES;
  private failingWriteNumber: number | null = null;
  private containerNumber = 1;
  private hasWritten = false;

  constructor(private readonly options: FakeFileStorageOptions) {
    for (const [path, bytes] of options.initialFiles ?? []) this.chunksByPath.set(path, [bytes]);
  }

  /** Writes use this space up and deletions free it. Null is unlimited and unreported. */
  setAvailableBytes(availableBytes: number | null = DEFAULT_AVAILABLE_BYTES): void {
    this.availableBytes = availableBytes;
  }

  /** Fails one write after half of its bytes. A `writeNumber` of 1 is the next write. */
  failWrite(writeNumber = 1): void {
    this.failingWriteNumber = this.writeCount + writeNumber;
  }

  /** Invalidates every absolute URI, as an iOS update does. */
  moveDocumentDirectory(): void {
    this.containerNumber += 1;
  }

  /** Ends the app's process: the files stay. */
  relaunch(): void {
    this.hasWritten = false;
  }

  /** Creates or replaces a file for a test's set-up, with no fault injection. */
  putFile(path: string, bytes: Uint8Array): void {
    this.chunksByPath.set(path, [bytes]);
    this.options.onChange?.(path, bytes);
  }

  readFile(path: string): Uint8Array {
    const chunks = this.getChunks(path);
    const bytes = (chunks.length === 1 && chunks[0]) || concatenateBytes(chunks);
    chunks.splice(0, chunks.length, bytes);
    return bytes;
  }

  /** Reads a file as another app would: by its current absolute URI. */
  readUri(uri: string): StoredFile {
    const path = this.getPath(uri);
    return { name: path.slice(path.lastIndexOf('/') + 1), bytes: this.readFile(path) };
  }

  getUri(path: string): string {
    const encodedPath = path.split('/').map(encodeURIComponent).join('/');
    return `file:///container-${this.containerNumber}/Documents/${encodedPath}`;
  }

  getFileSize(path: string): number | null {
    return this.chunksByPath.get(path)?.reduce((size, chunk) => size + chunk.length, 0) ?? null;
  }

  /** The paths of all files under `directory`, recursively. */
  listFiles(directory: string): string[] {
    const prefix = directory === '' ? '' : directory.replace(/\/?$/, '/');
    return [...this.chunksByPath.keys()].filter((path) => path.startsWith(prefix));
  }

  async listDirectory(directory: string): Promise<string[]> {
    const depth = directory.split('/').length + 1;
    const paths = this.listFiles(directory).map((path) => path.split('/', depth).join('/'));
    return [...new Set(paths)];
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    this.hasWritten = true;
    const bytes = await this.options.takeCacheFile(sourceUri);
    const writer = this.openWriter(path);
    try {
      writer.writeBytes(bytes);
    } finally {
      writer.close();
    }
  }

  async moveFile(sourcePath: string, path: string): Promise<void> {
    this.hasWritten = true;
    const bytes = this.readFile(sourcePath);
    this.assertAbsent(path);
    if (this.countWrite()) throw new Error(`Unable to move "${sourcePath}" to "${path}"`);
    this.putFile(path, bytes);
    this.removeFile(sourcePath);
  }

  deletePath(path: string): void {
    for (const filePath of this.chunksByPath.has(path) ? [path] : this.listFiles(path)) {
      if (this.availableBytes !== null) this.availableBytes += this.getFileSize(filePath) ?? 0;
      this.removeFile(filePath);
    }
  }

  async readBase64(path: string): Promise<string> {
    return encodeBase64(this.readFile(path));
  }

  openReader(path: string): FileReader {
    const bytes = this.readFile(path);
    let isClosed = false;
    return {
      size: bytes.length,
      readBytes: (offset, length) => {
        if (isClosed) throw new Error(`The handle of "${path}" is closed`);
        return new Uint8Array(bytes.subarray(offset, offset + length));
      },
      close: () => {
        isClosed = true;
      },
    };
  }

  openWriter(path: string): FileWriter {
    this.hasWritten = true;
    this.assertAbsent(path);
    const chunks: Uint8Array[] = [];
    this.chunksByPath.set(path, chunks);
    let isClosed = false;
    return {
      writeBytes: (bytes) => {
        if (isClosed) throw new Error(`The handle of "${path}" is closed`);
        const isFailing = this.countWrite();
        const requestedLength = isFailing ? Math.floor(bytes.length / 2) : bytes.length;
        const writtenLength = Math.min(requestedLength, this.availableBytes ?? Infinity);
        chunks.push(new Uint8Array(bytes.subarray(0, writtenLength)));
        if (this.availableBytes !== null) this.availableBytes -= writtenLength;
        if (isFailing || writtenLength < bytes.length) throw new Error(`Unable to write "${path}"`);
      },
      close: () => {
        isClosed = true;
        if (this.chunksByPath.has(path)) this.options.onChange?.(path, this.readFile(path));
      },
    };
  }

  hasWrittenSinceLaunch(): boolean {
    return this.hasWritten;
  }

  getAvailableBytes(): number | null {
    return this.availableBytes;
  }

  protected getPath(uri: string): string {
    const rootUri = this.getUri('');
    if (!uri.startsWith(rootUri)) throw new Error(`"${uri}" is outside the document directory`);
    return decodeURIComponent(uri.slice(rootUri.length));
  }

  /** Returns true when this write is the one that `failWrite` selected. */
  private countWrite(): boolean {
    this.writeCount += 1;
    return this.writeCount === this.failingWriteNumber;
  }

  private getChunks(path: string): Uint8Array[] {
    const chunks = this.chunksByPath.get(path);
    if (chunks === undefined) throw new Error(`File "${path}" does not exist`);
    return chunks;
  }

  private assertAbsent(path: string): void {
    if (this.chunksByPath.has(path)) throw new Error(`Destination "${path}" already exists`);
  }

  private removeFile(path: string): void {
    this.chunksByPath.delete(path);
    this.options.onChange?.(path, null);
  }
}
