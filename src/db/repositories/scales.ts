import { eq } from 'drizzle-orm';

import type { Scale } from '@/domain/scale';

import { runTransaction, type Database } from '../database';
import { scales } from '../schema';

export function listScales(database: Database): Scale[] {
  return database.select().from(scales).all();
}

export function saveScale(database: Database, scale: Scale): void {
  runTransaction(database, (transaction) =>
    transaction
      .insert(scales)
      .values(scale)
      .onConflictDoUpdate({ target: scales.id, set: scale })
      .run(),
  );
}

export function deleteScale(database: Database, scaleId: string): void {
  runTransaction(database, (transaction) =>
    transaction.delete(scales).where(eq(scales.id, scaleId)).run(),
  );
}
