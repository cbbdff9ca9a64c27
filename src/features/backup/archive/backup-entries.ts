import type { FileReader } from '@/services/file-storage';

import { BackupRefusedError } from '../backup-error';
import { MANIFEST_ENTRY } from '../backup-format';
import { MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES } from '../backup-limits';
import type { Task } from '../task';
import { readZipEntries, type ZipEntry } from './zip-directory';
import { assertEntryReadable } from './zip-entry-data';

/** An absolute path, a drive letter or a ".." segment. */
const UNSAFE_ENTRY_NAME = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Directories, and the metadata that macOS adds. */
const IGNORED_ENTRY_NAME = /\/$|(^|\/)__MACOSX\//;

/** The entries by their name relative to the manifest, which a desktop may put in a directory. */
export async function readBackupEntries(
  reader: FileReader,
  task: Task,
): Promise<Map<string, ZipEntry>> {
  assertSize('File', reader.size, MAX_ARCHIVE_BYTES);
  const entries: ZipEntry[] = [];
  for (const entry of readZipEntries(reader)) {
    if (UNSAFE_ENTRY_NAME.test(entry.name)) {
      throw new BackupRefusedError('unsafePath', `Entry "${entry.name}" leaves its directory`);
    }
    if (!IGNORED_ENTRY_NAME.test(entry.name)) entries.push(entry);
    await task.checkpoint();
  }

  const rootPrefix = findRootPrefix(entries);
  const entriesByName = new Map<string, ZipEntry>();
  let expandedBytes = 0;
  for (const entry of entries.filter(({ name }) => name.startsWith(rootPrefix))) {
    assertEntryReadable(entry);
    assertSize(`Entry "${entry.name}"`, entry.size, MAX_ENTRY_BYTES);
    expandedBytes += entry.size;
    entriesByName.set(entry.name.slice(rootPrefix.length), entry);
  }
  assertSize('Expanded archive', expandedBytes, MAX_ARCHIVE_BYTES);
  return entriesByName;
}

function assertSize(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    const message = `${subject} has ${byteCount} bytes, limit ${maxByteCount}`;
    throw new BackupRefusedError('tooLarge', message);
  }
}

function findRootPrefix(entries: readonly ZipEntry[]): string {
  const manifests = entries.filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST_ENTRY}`));
  const [manifest] = manifests;
  if (manifest === undefined) throw new BackupRefusedError('foreign', `No ${MANIFEST_ENTRY}`);
  if (manifests.length > 1) {
    throw new BackupRefusedError('multipleBackups', `Archive has ${manifests.length} manifests`);
  }
  return manifest.name.slice(0, -MANIFEST_ENTRY.length);
}
