import { inArray } from 'drizzle-orm';

import { savedReportSchema, type SavedReport } from '@/domain/report';
import { weighingSchema, type Weighing } from '@/domain/weighing';

import type { Database } from '../database';
import { corrections, photos, readings, reports, results, weighings } from '../schema';

export interface WeighingBatch {
  reports: SavedReport[];
  unfinishedWeighings: Weighing[];
}

export function listBatchWeighings(batch: WeighingBatch): Weighing[] {
  return [...batch.reports.map(({ weighing }) => weighing), ...batch.unfinishedWeighings];
}

/** Unfinished weighings, then saved ones from the oldest. */
export function listWeighingIds(database: Database): string[] {
  return database
    .select({ id: weighings.id })
    .from(weighings)
    .orderBy(weighings.state, weighings.performedAt, weighings.id)
    .all()
    .map(({ id }) => id);
}

/** One query per table, however many weighings there are. Unknown ids are left out. */
export function readWeighingBatch(database: Database, weighingIds: string[]): WeighingBatch {
  const batch: WeighingBatch = { reports: [], unfinishedWeighings: [] };
  if (weighingIds.length === 0) return batch;

  type ChildTable = typeof readings | typeof corrections | typeof photos;
  const indexRows = (
    table: ChildTable | typeof reports | typeof results,
  ): ((id: string) => unknown[]) => {
    const rows = database
      .select()
      .from(table)
      .where(inArray(table.weighingId, weighingIds))
      .orderBy(table.weighingId, ...('order' in table ? [table.order] : []))
      .all();
    return (id) => rows.filter(({ weighingId }) => weighingId === id);
  };
  const getReadings = indexRows(readings);
  const getCorrections = indexRows(corrections);
  const getPhotos = indexRows(photos);
  const getReports = indexRows(reports);
  const getResults = indexRows(results);

  for (const row of database
    .select()
    .from(weighings)
    .where(inArray(weighings.id, weighingIds))
    .all()) {
    const { id } = row;
    const weighing = {
      ...row,
      readings: getReadings(id),
      corrections: getCorrections(id),
      photos: getPhotos(id),
    };
    if (row.state === 'saved') {
      const [[report], [result]] = [getReports(id), getResults(id)];
      batch.reports.push(savedReportSchema.parse({ report, weighing, result }));
    } else {
      batch.unfinishedWeighings.push(weighingSchema.parse(weighing));
    }
  }
  return batch;
}

/** The ids of the batch's reports that the database also holds. */
export function findStoredReportIds(database: Database, batch: WeighingBatch): Set<string> {
  const ids = batch.reports.map(({ report }) => report.id);
  const rows = database
    .select({ id: reports.id })
    .from(reports)
    .where(inArray(reports.id, ids))
    .all();
  return new Set(rows.map(({ id }) => id));
}

/** The database's state of each of the batch's weighings that it also holds, by id. */
export function findStoredWeighings(
  database: Database,
  batch: WeighingBatch,
): Map<string, Pick<Weighing, 'state' | 'updatedAt'>> {
  const ids = listBatchWeighings(batch).map(({ id }) => id);
  const rows = database
    .select({ id: weighings.id, state: weighings.state, updatedAt: weighings.updatedAt })
    .from(weighings)
    .where(inArray(weighings.id, ids))
    .all();
  return new Map(rows.map((row) => [row.id, row]));
}
