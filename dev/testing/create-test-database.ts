import type { Database } from '@/db/database';
import { prepareDatabase } from '@/db/prepare-database';
import type { Services } from '@/services/services';

import { createSqliteClient } from './create-sqlite-client';

/** A migrated and seeded database: the one that `services` opens, or else a new one. */
export async function createTestDatabase(services?: Services): Promise<Database> {
  const client = services
    ? await services.openDatabase()
    : (await createSqliteClient()).asSqliteDatabase();
  return prepareDatabase(client);
}
