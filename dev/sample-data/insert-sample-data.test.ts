import { findReport } from '@/db/repositories/reports';
import { LIMIT_STATUSES } from '@/domain/limits';
import { RESULT_KINDS } from '@/domain/report';

import { createTestDatabase } from '../testing/create-test-database';
import { insertSampleData } from './insert-sample-data';

const NOW = new Date(2027, 0, 10, 12).getTime();

async function generateReports(seed = 1) {
  const database = await createTestDatabase();
  return { database, reports: insertSampleData(database, { reportCount: 30, seed, now: NOW }) };
}

test('the same seed gives the same results', async () => {
  const [first, second] = [await generateReports(), await generateReports()];

  expect(first.reports.map(({ result }) => result)).toEqual(
    second.reports.map(({ result }) => result),
  );
});

test('every report reads back from the database as it was generated', async () => {
  const { database, reports } = await generateReports();

  expect(reports.map(({ report }) => findReport(database, report.id))).toEqual(reports);
});

test('a small set has every limit status and every kind of result', async () => {
  const results = (await generateReports()).reports.map(({ result }) => result);

  expect(new Set(results.map(({ limitStatus }) => limitStatus))).toEqual(new Set(LIMIT_STATUSES));
  expect(new Set(results.map(({ kind }) => kind))).toEqual(new Set(RESULT_KINDS));
});

test('a second set continues the report numbers of the first', async () => {
  const { database, reports } = await generateReports();

  const laterReports = insertSampleData(database, { reportCount: 30, seed: 2, now: NOW });

  expect(new Set([...reports, ...laterReports].map(({ report }) => report.number)).size).toBe(60);
});
