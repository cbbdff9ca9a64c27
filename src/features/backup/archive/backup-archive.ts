import { strFromU8 } from 'fflate';
import type { z } from 'zod';

import { listBatchWeighings, type WeighingBatch } from '@/db/repositories/weighing-batches';
import type { FileReader, FileStorage } from '@/services/file-storage';

import { BackupRefusedError } from '../backup-error';
import {
  batchSchema,
  FORMAT_VERSION,
  getBatchEntryName,
  LIBRARY_ENTRY,
  librarySchema,
  MANIFEST_ENTRY,
  manifestHeaderSchema,
  manifestSchema,
  type Library,
  type Manifest,
} from '../backup-format';
import { assertSafeBatchPaths, assertSafeLogoPath } from '../stored-paths';
import type { Task } from '../task';
import { readBackupEntries } from './backup-entries';
import type { ZipEntry } from './zip-directory';
import { readEntryBytes, readEntryChunks } from './zip-entry-data';

/** A backup file. Everything that it returns has been validated. */
export class BackupArchive {
  readonly manifest: Manifest;
  readonly library: Library;
  private readonly templateIds: ReadonlySet<string>;

  constructor(
    private readonly reader: FileReader,
    private readonly entries: ReadonlyMap<string, ZipEntry>,
  ) {
    const { version } = this.readJson(MANIFEST_ENTRY, manifestHeaderSchema);
    if (version > FORMAT_VERSION) {
      throw new BackupRefusedError('newerVersion', `Version ${version} exceeds ${FORMAT_VERSION}`);
    }
    this.manifest = this.readJson(MANIFEST_ENTRY, manifestSchema);
    this.library = this.readJson(LIBRARY_ENTRY, librarySchema);
    assertSafeLogoPath(this.library.settings);
    this.templateIds = new Set(this.library.templates.map(({ id }) => id));
  }

  /** Holds one batch in memory at a time. */
  *readBatches(): Generator<WeighingBatch> {
    for (let index = 0; index < this.manifest.batchCount; index += 1) {
      const batch = this.readJson(getBatchEntryName(index), batchSchema);
      assertSafeBatchPaths(batch);
      for (const { id, templateId } of listBatchWeighings(batch)) {
        if (!this.templateIds.has(templateId)) {
          throw new BackupRefusedError('damaged', `Weighing ${id} has no template ${templateId}`);
        }
      }
      yield batch;
    }
  }

  /** Null when the backup does not hold the file. */
  getFileSize(storedPath: string): number | null {
    return this.entries.get(storedPath)?.size ?? null;
  }

  readFileChunks(storedPath: string): Iterable<Uint8Array> {
    return readEntryChunks(this.reader, this.getEntry(storedPath));
  }

  private getEntry(name: string): ZipEntry {
    const entry = this.entries.get(name);
    if (entry === undefined) throw new BackupRefusedError('damaged', `Entry "${name}" is missing`);
    return entry;
  }

  private readJson<Value>(name: string, schema: z.ZodType<Value>): Value {
    const bytes = readEntryBytes(this.reader, this.getEntry(name));
    try {
      return schema.parse(JSON.parse(strFromU8(bytes)));
    } catch (cause) {
      throw new BackupRefusedError('damaged', `Entry "${name}" has invalid content`, { cause });
    }
  }
}

/** Keeps the file at `path` open while `read` runs. */
export async function readBackupArchive<Value>(
  files: FileStorage,
  path: string,
  task: Task,
  read: (archive: BackupArchive) => Promise<Value>,
): Promise<Value> {
  const reader = files.openReader(path);
  try {
    return await read(new BackupArchive(reader, await readBackupEntries(reader, task)));
  } finally {
    reader.close();
  }
}
