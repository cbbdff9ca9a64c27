import { EMPTY_REPORT_FILTER, listReportPage } from '@/db/repositories/report-list';

import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { storeReportRows } from '../../../dev/testing/store-records';
import { buildHistoryItems } from './history-items';

test.each([
  [1, [3]],
  [2, [3, 2]],
  [3, [3, 2]],
])('with %i pages loaded, the month counts are %j', async (pageCount, expectedCounts) => {
  const database = await createTestDatabase();
  for (const date of ['2027-01-09', '2027-01-05', '2027-01-01', '2026-01-31', '2026-01-02']) {
    storeReportRows(database, { performedAt: new Date(`${date}T00:00`).getTime() });
  }
  const pages = [];
  while (pages.length < pageCount) {
    pages.push(listReportPage(database, EMPTY_REPORT_FILTER, pages.at(-1)?.nextCursor ?? null, 2));
  }

  const months = buildHistoryItems(pages).filter(({ type }) => type === 'month');

  expect(months.map(({ reportCount }) => reportCount)).toEqual(expectedCounts);
});
