import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

/** Unzips a backup, lets `edit` change its entries, and zips it again with deflate. */
export function editBackup(bytes: Uint8Array, edit: (entries: Unzipped) => void): Uint8Array {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries);
}

export function replaceInEntry(
  bytes: Uint8Array,
  entryName: string,
  search: string | RegExp,
  replacement: string,
): Uint8Array {
  return editBackup(bytes, (entries) => {
    const text = strFromU8(entries[entryName] ?? new Uint8Array(0));
    const editedText = text.replace(search, replacement);
    if (editedText === text) throw new Error(`Entry "${entryName}" does not contain ${search}`);
    entries[entryName] = strToU8(editedText);
  });
}

/** Flips one bit of the last occurrence of `text` in an uncompressed zip file. */
export function corruptText(bytes: Uint8Array, text: string): Uint8Array {
  const buffer = Buffer.from(bytes);
  const offset = buffer.lastIndexOf(text);
  buffer.writeUInt8(buffer.readUInt8(offset) ^ 1, offset);
  return new Uint8Array(buffer);
}

const CENTRAL_HEADER_LENGTH = 46;

/** Gives `edit` the entry's header in the central directory, to change in place. */
export function editCentralHeader(
  bytes: Uint8Array,
  entryName: string,
  edit: (header: Buffer) => void,
): Uint8Array {
  const buffer = Buffer.from(bytes);
  edit(buffer.subarray(buffer.lastIndexOf(entryName) - CENTRAL_HEADER_LENGTH));
  return new Uint8Array(buffer);
}
