import { strToU8 } from 'fflate';

import { listWeighingIds, readWeighingBatch } from '@/db/repositories/weighing-batches';
import type { Settings } from '@/domain/settings';
import type { FileStorage } from '@/services/file-storage';

import type { BackupContext } from './backup-context';
import { PART_LIMITS, RECORDS_PER_BATCH, type PartLimits } from './backup-limits';
import { readLibrary } from './read-library';
import { splitIntoChunks } from '@/domain/split-into-chunks';
import { listBatchPaths, listLogoPaths } from './stored-paths';
import { createTask, type TaskOptions } from './task';

export interface BackupPart {
  /** The weighing ids of each records entry. */
  batches: string[][];
  /** An upper bound on the size of the zip file. */
  byteCount: number;
}

export interface BackupPlan {
  createdAt: number;
  settings: Settings;
  parts: BackupPart[];
}

interface PlanOptions extends TaskOptions {
  limits?: PartLimits;
}

/** More than the two headers and the descriptor of an entry, and than the whole manifest. */
const ENTRY_OVERHEAD_BYTES = 600;

/** Divides the weighings into parts, oldest first. There is always at least one part. */
export async function planBackup(
  { database, files }: BackupContext,
  settings: Settings,
  { limits = PART_LIMITS, ...taskOptions }: PlanOptions = {},
): Promise<BackupPlan> {
  const task = createTask(taskOptions);
  const createdAt = Date.now();
  const library = readLibrary(database, settings);
  const batches = splitIntoChunks(listWeighingIds(database), RECORDS_PER_BATCH);

  const repeatedEntries = measureEntries(files, [{}, library], listLogoPaths(settings));
  let part = { batches: [] as string[][], ...repeatedEntries };
  const parts = [part];
  for (const [index, weighingIds] of batches.entries()) {
    await task.checkpoint(index / batches.length);
    const batch = readWeighingBatch(database, weighingIds);
    const { byteCount, entryCount } = measureEntries(files, [batch], listBatchPaths(batch));
    const isPartFull =
      part.byteCount + byteCount > limits.maxBytes ||
      part.entryCount + entryCount > limits.maxEntryCount;
    if (isPartFull && part.batches.length > 0) {
      part = { batches: [], ...repeatedEntries };
      parts.push(part);
    }
    part.batches.push(weighingIds);
    part.byteCount += byteCount;
    part.entryCount += entryCount;
  }
  return { createdAt, settings, parts };
}

function measureEntries(
  files: FileStorage,
  jsonValues: readonly unknown[],
  paths: readonly string[],
): { byteCount: number; entryCount: number } {
  const sizes = [
    ...jsonValues.map((value) => strToU8(JSON.stringify(value)).length),
    ...[...new Set(paths)].flatMap((path) => files.getFileSize(path) ?? []),
  ];
  const byteCount = sizes.reduce((total, size) => total + size + ENTRY_OVERHEAD_BYTES, 0);
  return { byteCount, entryCount: sizes.length };
}
