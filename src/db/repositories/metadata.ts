import { eq } from 'drizzle-orm';

import { runTransaction, type Database } from '../database';
import { metadata } from '../schema';

type MetadataKey = 'catalogueVersion' | 'lastBackupAt';

export function getMetadata(database: Database, key: MetadataKey): number | null {
  return database.select().from(metadata).where(eq(metadata.key, key)).get()?.value ?? null;
}

export function setMetadata(database: Database, key: MetadataKey, value: number): void {
  runTransaction(database, (transaction) =>
    transaction
      .insert(metadata)
      .values({ key, value })
      .onConflictDoUpdate({ target: metadata.key, set: { value } })
      .run(),
  );
}
