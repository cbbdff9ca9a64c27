import { prepareDatabase } from '@/db/prepare-database';
import { countMatchingReports, EMPTY_REPORT_FILTER } from '@/db/repositories/report-list';

import type { FakeSqliteClient } from '../fakes/fake-sqlite-client';
import { insertSampleData } from '../sample-data/insert-sample-data';
import { waitUntilStored } from './browser-store';

export async function addSampleData(client: FakeSqliteClient, reportCount: number): Promise<void> {
  const database = await prepareDatabase(client.asSqliteDatabase());
  // An empty database always gets the same data, and any other gets ids that it does not hold.
  const isEmpty = countMatchingReports(database, EMPTY_REPORT_FILTER) === 0;
  insertSampleData(database, { reportCount, seed: isEmpty ? 1 : Date.now() % 1e9 });
  await waitUntilStored();
}
