import type { Database } from '@/db/database';
import {
  findStoredReportIds,
  findStoredWeighings,
  type WeighingBatch,
} from '@/db/repositories/weighing-batches';
import type { SavedReport } from '@/domain/report';
import type { Weighing } from '@/domain/weighing';

/** What one batch of a backup changes on this phone. */
interface BatchMerge {
  insertions: WeighingBatch;
  /** The unfinished weighings on the phone that `insertions` holds a later state of. */
  replacedWeighingIds: string[];
  /** The weighings that both hold, and that stay as they are on the phone. */
  keptWeighingIds: string[];
  /** The backup's path of each photo that is stored under another one. */
  sourcePathsByPath: Map<string, string>;
}

/** Reads the database and decides; it writes nothing. */
export function resolveBatchMerge(database: Database, batch: WeighingBatch): BatchMerge {
  const storedReportIds = findStoredReportIds(database, batch);
  const storedWeighings = findStoredWeighings(database, batch);
  const replacedWeighingIds: string[] = [];
  const sourcePathsByPath = new Map<string, string>();

  /** Frees the weighing's id, unless the phone holds a saved or a later state under it. */
  function claimId({ id, state, updatedAt }: Weighing): boolean {
    const stored = storedWeighings.get(id);
    if (stored === undefined) return true;
    const isLater =
      state === 'saved' ? updatedAt >= stored.updatedAt : updatedAt > stored.updatedAt;
    if (stored.state === 'saved' || !isLater) return false;
    replacedWeighingIds.push(id);
    return true;
  }

  const unfinishedWeighings = batch.unfinishedWeighings.filter(claimId);
  const reports = batch.reports
    .filter(({ report }) => !storedReportIds.has(report.id))
    .map((saved) => (claimId(saved.weighing) ? saved : forkWeighing(saved, sourcePathsByPath)));
  const keptWeighingIds = [...storedWeighings.keys()].filter(
    (id) => !replacedWeighingIds.includes(id),
  );
  const insertions = { reports, unfinishedWeighings };
  return { insertions, replacedWeighingIds, keptWeighingIds, sourcePathsByPath };
}

/**
 * One draft was continued on two phones. Both outcomes are kept, so the backup's gets row ids and
 * photo files of its own. They derive from the report id, and are the same on every call.
 */
function forkWeighing(saved: SavedReport, sourcePathsByPath: Map<string, string>): SavedReport {
  const { report, weighing } = saved;
  const forkRow = <Row extends { id: string }>(row: Row): Row => ({
    ...row,
    id: `${report.id}-${row.id}`,
  });
  const photos = weighing.photos.map((photo) => {
    const fileUri = photo.fileUri.replace('/', () => `/${report.id}-`);
    sourcePathsByPath.set(fileUri, photo.fileUri);
    return { ...forkRow(photo), fileUri };
  });
  const readings = weighing.readings.map(forkRow);
  const corrections = weighing.corrections.map(forkRow);
  return { ...saved, weighing: { ...forkRow(weighing), readings, corrections, photos } };
}
