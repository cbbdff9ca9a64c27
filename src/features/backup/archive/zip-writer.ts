import { strToU8, Zip, ZipPassThrough } from 'fflate';

import type { FileReader, FileWriter } from '@/services/file-storage';

import { FILE_CHUNK_BYTES } from '../backup-limits';

/** Streams entries to a file without compression: PDFs and images are compressed already. */
export class ZipWriter {
  private readonly zip: Zip;
  private error: unknown = null;

  constructor(writer: FileWriter) {
    // fflate catches what this callback throws and calls it again, so the error is kept instead.
    this.zip = new Zip((zipError, bytes) => {
      this.error ??= zipError;
      try {
        if (this.error === null && bytes.length > 0) writer.writeBytes(bytes);
      } catch (writeError) {
        this.error = writeError;
      }
    });
  }

  addJson(name: string, value: unknown): void {
    this.openEntry(name).push(strToU8(JSON.stringify(value)), true);
    this.assertNoError();
  }

  async addFile(name: string, reader: FileReader, afterChunk: () => Promise<void>): Promise<void> {
    const entry = this.openEntry(name);
    for (let offset = 0; offset < reader.size; offset += FILE_CHUNK_BYTES) {
      entry.push(reader.readBytes(offset, Math.min(FILE_CHUNK_BYTES, reader.size - offset)));
      this.assertNoError();
      await afterChunk();
    }
    entry.push(new Uint8Array(0), true);
    this.assertNoError();
  }

  end(): void {
    this.zip.end();
    this.assertNoError();
  }

  private openEntry(name: string): ZipPassThrough {
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    return entry;
  }

  private assertNoError(): void {
    if (this.error !== null) throw this.error;
  }
}
