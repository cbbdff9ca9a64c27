import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database';
import { corrections, photos, readings, reports, results, weighings } from '../schema';
import { listBatchWeighings, type WeighingBatch } from './weighing-batches';
import { createWeighingRows } from './weighings';

/**
 * Prepares one statement per table for a bulk insert inside `transaction`. Building a statement
 * per row is several times slower, and the driver never finalizes them.
 */
export function prepareBatchInsert(transaction: Database): (batch: WeighingBatch) => void {
  const insertWeighing = prepareInsert(transaction, weighings);
  const insertReading = prepareInsert(transaction, readings);
  const insertCorrection = prepareInsert(transaction, corrections);
  const insertPhoto = prepareInsert(transaction, photos);
  const insertResult = prepareInsert(transaction, results);
  const insertReport = prepareInsert(transaction, reports);

  return (batch) => {
    for (const rows of listBatchWeighings(batch).map(createWeighingRows)) {
      insertWeighing(rows.weighingRow);
      rows.readingRows.forEach(insertReading);
      rows.correctionRows.forEach(insertCorrection);
      rows.photoRows.forEach(insertPhoto);
    }
    for (const { report, weighing, result } of batch.reports) {
      insertResult({ ...result, weighingId: weighing.id });
      insertReport({ ...report, weighingId: weighing.id });
    }
  };
}

function prepareInsert<Table extends SQLiteTable>(
  transaction: Database,
  table: Table,
): (row: Table['$inferSelect']) => void {
  const columnNames = Object.keys(getTableColumns(table));
  const placeholders = Object.fromEntries(columnNames.map((name) => [name, sql.placeholder(name)]));
  const statement = transaction
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .prepare();
  return (row) => void statement.run(row);
}
