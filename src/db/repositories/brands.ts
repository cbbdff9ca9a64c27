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
