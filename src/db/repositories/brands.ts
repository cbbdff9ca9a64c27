import { and, eq } from 'drizzle-orm';

import type { Brand } from '@/domain/template';

import { runTransaction, type Database } from '../database';
import { brands } from '../schema';

export function listBrands(database: Database): Brand[] {
  return database.select().from(brands).all();
}

export function saveBrand(database: Database, brand: Brand): void {
  runTransaction(database, (transaction) =>
    transaction
      .insert(brands)
      .values(brand)
      .onConflictDoUpdate({ target: brands.id, set: brand })
      .run(),
  );
}

/** Leaves a predefined brand in place. The foreign key of a template rejects a non-empty one. */
export function deleteUserBrand(database: Database, brandId: string): void {
  runTransaction(database, (transaction) =>
    transaction
      .delete(brands)
      .where(and(eq(brands.id, brandId), eq(brands.isPredefined, false)))
      .run(),
  );
}
