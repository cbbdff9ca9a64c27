import { Inflate, ZipPassThrough } from 'fflate';

import type { FileReader } from '@/services/file-storage';

import { BackupRefusedError } from '../backup-error';
import { FILE_CHUNK_BYTES } from '../backup-limits';
import { getDataOffset, readRange, type ZipEntry } from './zip-directory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands up to 1,032 times, so this bounds one inflated chunk at 34 MB. */
const DEFLATE_CHUNK_BYTES = 32 * 1024;

export function assertEntryReadable({ name, isEncrypted, compressionMethod }: ZipEntry): void {
  if (isEncrypted) throw new BackupRefusedError('encrypted', `Entry "${name}" is encrypted`);
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    const message = `Entry "${name}" has compression method ${compressionMethod}`;
    throw new BackupRefusedError('unsupportedCompression', message);
  }
}

/** Yields the expanded content, and throws after the last chunk if its checksum differs. */
export function* readEntryChunks(reader: FileReader, entry: ZipEntry): Generator<Uint8Array> {
  assertEntryReadable(entry);
  const chunks =
    entry.compressionMethod === STORED_METHOD
      ? readRawChunks(reader, entry, FILE_CHUNK_BYTES)
      : inflateChunks(readRawChunks(reader, entry, DEFLATE_CHUNK_BYTES), entry);

  // fflate exposes its CRC-32 only through this stream.
  const checksum = new ZipPassThrough(entry.name);
  checksum.ondata = () => undefined;
  for (const chunk of chunks) {
    checksum.push(chunk);
    if (checksum.size > entry.size) break;
    yield chunk;
  }
  checksum.push(new Uint8Array(0), true);
  if (checksum.size !== entry.size || (checksum.crc | 0) !== entry.crc) {
    throw new BackupRefusedError('damaged', `Entry "${entry.name}" fails its size or CRC check`);
  }
}

export function readEntryBytes(reader: FileReader, entry: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  for (const chunk of readEntryChunks(reader, entry)) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function* readRawChunks(
  reader: FileReader,
  entry: ZipEntry,
  chunkLength: number,
): Generator<Uint8Array> {
  const start = getDataOffset(reader, entry);
  const end = start + entry.compressedSize;
  for (let offset = start; offset < end; offset += chunkLength) {
    yield readRange(reader, offset, Math.min(chunkLength, end - offset));
  }
}

function* inflateChunks(rawChunks: Iterable<Uint8Array>, entry: ZipEntry): Generator<Uint8Array> {
  const inflatedChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => inflatedChunks.push(chunk));
  let rawLength = 0;
  for (const rawChunk of rawChunks) {
    rawLength += rawChunk.length;
    try {
      inflate.push(rawChunk, rawLength === entry.compressedSize);
    } catch (cause) {
      throw new BackupRefusedError('damaged', `Entry "${entry.name}" does not inflate`, { cause });
    }
    yield* inflatedChunks.splice(0);
  }
}
