import { and, desc, eq, inArray, ne } from 'drizzle-orm';

import { calculateNetWeight } from '@/domain/net-weight';
import { createRegistrationKey } from '@/domain/text';
import { weighingSchema, type Weighing } from '@/domain/weighing';

import { runTransaction, type Database } from '../database';
import { corrections, photos, readings, weighings } from '../schema';

export function findWeighing(database: Database, weighingId: string): Weighing | null {
  const row = database.select().from(weighings).where(eq(weighings.id, weighingId)).get();
  if (row === undefined) return null;

  const selectChildren = (table: typeof readings | typeof corrections | typeof photos): unknown[] =>
    database
      .select()
      .from(table)
      .where(eq(table.weighingId, weighingId))
      .orderBy(table.order)
      .all();
  // Parsing also drops the columns that only serve storage, such as `order`.
  return weighingSchema.parse({
    ...row,
    readings: selectChildren(readings),
    corrections: selectChildren(corrections),
    photos: selectChildren(photos),
  });
}

export function listUnfinishedWeighings(database: Database): Weighing[] {
  return database
    .select({ id: weighings.id })
    .from(weighings)
    .where(inArray(weighings.state, ['draft', 'captured']))
    .orderBy(desc(weighings.createdAt))
    .all()
    .flatMap(({ id }) => findWeighing(database, id) ?? []);
}

interface WeighingRows {
  weighingRow: typeof weighings.$inferSelect;
  readingRows: (typeof readings.$inferSelect)[];
  correctionRows: (typeof corrections.$inferSelect)[];
  photoRows: (typeof photos.$inferSelect)[];
}

export function createWeighingRows(weighing: Weighing): WeighingRows {
  const weighingId = weighing.id;
  return {
    weighingRow: { ...weighing, registrationKey: createRegistrationKey(weighing.registration) },
    readingRows: weighing.readings.map((reading, order) => {
      const net = reading.gross === null ? null : calculateNetWeight(reading.gross, reading.tare);
      return { ...reading, weighingId, order, net };
    }),
    correctionRows: weighing.corrections.map((row, order) => ({ ...row, weighingId, order })),
    photoRows: weighing.photos.map((row, order) => ({ ...row, weighingId, order })),
  };
}

export function insertWeighing(database: Database, weighing: Weighing): void {
  const { weighingRow, readingRows, correctionRows, photoRows } = createWeighingRows(weighing);
  runTransaction(database, (transaction) => {
    transaction.insert(weighings).values(weighingRow).run();
    transaction.insert(readings).values(readingRows).run();
    if (correctionRows.length > 0) transaction.insert(corrections).values(correctionRows).run();
    if (photoRows.length > 0) transaction.insert(photos).values(photoRows).run();
  });
}

/** Applies `update` to the stored weighing and returns the result. A saved one is read-only. */
export function updateWeighing(
  database: Database,
  weighingId: string,
  update: (weighing: Weighing) => Weighing,
): Weighing {
  return runTransaction(database, (transaction) => {
    const stored = findWeighing(transaction, weighingId);
    if (stored === null) throw new Error(`Weighing ${weighingId} does not exist`);
    if (stored.state === 'saved') throw new Error(`Weighing ${weighingId} is saved and read-only`);

    const changed = update(stored);
    if (changed === stored) return stored;
    const updated = weighingSchema.parse({ ...changed, updatedAt: Date.now() });
    deleteUnfinishedWeighing(transaction, weighingId);
    insertWeighing(transaction, updated);
    return updated;
  });
}

/** Deletes the rows only; the caller deletes the photo files afterwards. */
export function deleteUnfinishedWeighing(database: Database, weighingId: string): void {
  runTransaction(database, (transaction) =>
    transaction
      .delete(weighings)
      .where(and(eq(weighings.id, weighingId), ne(weighings.state, 'saved')))
      .run(),
  );
}
