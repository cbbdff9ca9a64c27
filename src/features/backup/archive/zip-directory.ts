import { strFromU8 } from 'fflate';

import type { FileReader } from '@/services/file-storage';

import { BackupRefusedError } from '../backup-error';
import { MAX_ENTRY_BYTES } from '../backup-limits';

// fflate reads a central directory only from a whole archive in memory, and its streaming reader
// finds the end of an entry by searching the data for a signature. Offsets follow PKWARE's APPNOTE.

export interface ZipEntry {
  /** Decoded as latin1, with "/" as the separator. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;

export function* readZipEntries(reader: FileReader): Generator<ZipEntry> {
  const { offset, length } = locateDirectory(reader);
  if (length > MAX_ENTRY_BYTES) {
    throw new BackupRefusedError('tooLarge', `Central directory has ${length} bytes`);
  }
  const directory = readView(reader, offset, length);
  for (let start = 0; start < length;) {
    const nameStart = start + CENTRAL_HEADER.length;
    if (nameStart > length || directory.getUint32(start, true) !== CENTRAL_HEADER.signature) {
      throw new BackupRefusedError('damaged', `No central header at offset ${offset + start}`);
    }
    const extraStart = nameStart + directory.getUint16(start + 28, true);
    const extraEnd = extraStart + directory.getUint16(start + 30, true);
    const name = strFromU8(sliceView(directory, nameStart, extraStart), true);
    const zip64Values = readZip64Values(toView(sliceView(directory, extraStart, extraEnd)));
    const readField = (fieldOffset: number): number => {
      const value = directory.getUint32(start + fieldOffset, true);
      return value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;
    };
    yield {
      name: name.replace(/\\/g, '/'),
      isEncrypted: (directory.getUint16(start + 8, true) & 1) !== 0,
      compressionMethod: directory.getUint16(start + 10, true),
      crc: directory.getInt32(start + 16, true),
      // The zip64 values are stored in this order.
      size: readField(24),
      compressedSize: readField(20),
      headerOffset: readField(42),
    };
    start = extraEnd + directory.getUint16(start + 32, true);
  }
}

export function getDataOffset(reader: FileReader, entry: ZipEntry): number {
  const header = readView(reader, entry.headerOffset, LOCAL_HEADER.length);
  const variableLength = header.getUint16(26, true) + header.getUint16(28, true);
  return entry.headerOffset + LOCAL_HEADER.length + variableLength;
}

export function readRange(reader: FileReader, offset: number, length: number): Uint8Array {
  if (offset + length > reader.size) {
    throw new BackupRefusedError('damaged', `Range ${offset}+${length} exceeds ${reader.size}`);
  }
  return length === 0 ? new Uint8Array(0) : reader.readBytes(offset, length);
}

function locateDirectory(reader: FileReader): { offset: number; length: number } {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH;
  const tailLength = Math.min(reader.size, maxTailLength);
  const tail = readView(reader, reader.size - tailLength, tailLength);
  let start = tailLength - END_RECORD.length;
  while (start >= 0 && tail.getUint32(start, true) !== END_RECORD.signature) start -= 1;
  if (start < 0) {
    const isZip =
      reader.size < 4 || readView(reader, 0, 4).getUint32(0, true) === LOCAL_HEADER.signature;
    throw new BackupRefusedError(isZip ? 'truncated' : 'foreign', 'No end of central directory');
  }

  const locatorStart = start - ZIP64_LOCATOR.length;
  if (locatorStart < 0 || tail.getUint32(locatorStart, true) !== ZIP64_LOCATOR.signature) {
    return { offset: tail.getUint32(start + 16, true), length: tail.getUint32(start + 12, true) };
  }
  const record = readView(reader, getUint64(tail, locatorStart + 8), ZIP64_END_RECORD_LENGTH);
  return { offset: getUint64(record, 48), length: getUint64(record, 40) };
}

function readZip64Values(extra: DataView): number[] {
  for (let start = 0; start + 4 <= extra.byteLength;) {
    const end = Math.min(start + 4 + extra.getUint16(start + 2, true), extra.byteLength);
    if (extra.getUint16(start, true) === ZIP64_EXTRA_FIELD_ID) {
      const length = Math.floor((end - start - 4) / 8);
      return Array.from({ length }, (_, index) => getUint64(extra, start + 4 + index * 8));
    }
    start = end;
  }
  return [];
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function readView(reader: FileReader, offset: number, length: number): DataView {
  return toView(readRange(reader, offset, length));
}

function toView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function sliceView(view: DataView, start: number, end: number): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength).subarray(start, end);
}
