import { eq } from 'drizzle-orm';

import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { storeReportRows, storeWeighing } from '../../../dev/testing/store-records';
import { buildDraft, buildTemplate } from '../../../dev/testing/weighing-builders';
import { weighings } from '../schema';
import {
  countMatchingReports,
  EMPTY_REPORT_FILTER,
  listRecentReports,
  listReportPage,
  listReportTemplates,
} from './report-list';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const getTime = (localDateTime) => new Date(localDateTime).getTime();
const getRegistrations = (summaries) => summaries.map(({ weighing }) => weighing.registration);

function insertAt(localDateTime, registration = localDateTime) {
  return storeReportRows(database, { registration, performedAt: getTime(localDateTime) });
}

function listSummaries(filter = {}) {
  return listReportPage(database, { ...EMPTY_REPORT_FILTER, ...filter }, null, 100).summaries;
}

function insertDraft(template = buildTemplate()) {
  storeWeighing(database, buildDraft(template));
}

describe('listReportPage', () => {
  test('orders by the date of the weighing, not of the save', () => {
    storeReportRows(database, { registration: 'NEWER', performedAt: 2000, savedAt: 3000 });
    storeReportRows(database, { registration: 'BACKDATED', performedAt: 1000, savedAt: 4000 });

    expect(getRegistrations(listSummaries())).toEqual(['NEWER', 'BACKDATED']);
  });

  test('returns each report once when equal times straddle pages', () => {
    const expectedIds = Array.from({ length: 7 }, () => insertAt('2027-01-08T09:00').report.id);

    const ids = [];
    let cursor = null;
    do {
      const page = listReportPage(database, EMPTY_REPORT_FILTER, cursor, 2);
      ids.push(...page.summaries.map(({ report }) => report.id));
      cursor = page.nextCursor;
    } while (cursor !== null);

    expect(ids.sort()).toEqual(expectedIds.sort());
  });

  test('has no next cursor when the last page is exactly full', () => {
    insertAt('2027-01-08T09:00');
    insertAt('2027-01-09T09:00');

    expect(listReportPage(database, EMPTY_REPORT_FILTER, null, 2).nextCursor).toBeNull();
  });

  test('counts the matches that remain in the month of its last report', () => {
    insertAt('2027-01-09T09:00', 'F-GXYZ');
    insertAt('2027-01-05T09:00', 'TC-ABC');
    insertAt('2027-01-01T00:00', 'F-GXYZ');
    insertAt('2026-12-31T23:59', 'F-GXYZ');

    const page = listReportPage(database, { ...EMPTY_REPORT_FILTER, registration: 'fgx' }, null, 1);

    expect(page.monthRemainderCount).toBe(1);
  });

  test.each([
    ['fgx', ['F-GXYZ']],
    [' f gxyz\u200B ', ['F-GXYZ']],
    ['xyz', ['F-GXYZ']],
    ['TC/İ%_1', ['TC/İ%_1']],
    ['tc/ı%_1', ['TC/İ%_1']],
    ['%', ['TC/İ%_1']],
    ['_', ['TC/İ%_1']],
    ['\\', []],
    ["' or 1=1 --", []],
  ])('the registration %j finds %j', (registration, expectedRegistrations) => {
    for (const stored of ['F-GXYZ', 'TC/İ%_1', 'TC/IAB1']) insertAt('2027-01-08T09:00', stored);

    expect(getRegistrations(listSummaries({ registration }))).toEqual(expectedRegistrations);
  });

  test('filters by template', () => {
    const { weighing } = insertAt('2027-01-08T09:00', 'F-GXYZ');
    insertAt('2027-01-08T09:00', 'TC-ABC');

    const summaries = listSummaries({ templateId: weighing.templateId });

    expect(getRegistrations(summaries)).toEqual(['F-GXYZ']);
  });

  test('a date range includes the whole local day at both ends', () => {
    const insideTimes = ['2026-10-25T23:59:59.999', '2026-03-29T00:00'];
    for (const time of [...insideTimes, '2026-03-28T23:59:59.999', '2026-10-26T00:00']) {
      insertAt(time);
    }

    const dateRange = { from: getTime('2026-03-29T15:00'), to: getTime('2026-10-25T08:00') };

    expect(getRegistrations(listSummaries({ dateRange }))).toEqual(insideTimes);
  });

  test('a date range can be open at one end', () => {
    insertAt('2020-01-01T09:00', 'OLD');
    insertAt('2027-01-01T09:00', 'NEW');

    const dateRange = { from: null, to: getTime('2026-12-31T00:00') };

    expect(getRegistrations(listSummaries({ dateRange }))).toEqual(['OLD']);
  });

  test('marks a report as superseded only while the newer one exists', () => {
    const older = insertAt('2026-01-08T09:00');
    const newer = storeReportRows(database, { supersedes: older });
    expect(listSummaries().map(({ isSuperseded }) => isSuperseded)).toEqual([false, true]);

    database.delete(weighings).where(eq(weighings.id, newer.weighing.id)).run();

    expect(listSummaries().map(({ isSuperseded }) => isSuperseded)).toEqual([false]);
  });

  test('marks both reports that share a number', () => {
    for (const [performedAt, number] of ['2027-001', '2027-001', '2027-002'].entries()) {
      storeReportRows(database, { performedAt, number });
    }

    const marks = listSummaries().map(({ hasSharedNumber }) => hasSharedNumber);

    expect(marks).toEqual([false, true, true]);
  });
});

test('countMatchingReports leaves out unfinished weighings', () => {
  insertDraft();
  storeReportRows(database);

  expect(countMatchingReports(database, EMPTY_REPORT_FILTER)).toBe(1);
});

test('listRecentReports orders by the time of the save, up to the limit', () => {
  storeReportRows(database, { registration: 'FIRST', performedAt: 2000, savedAt: 3000 });
  storeReportRows(database, { registration: 'SECOND', performedAt: 2500, savedAt: 3500 });
  storeReportRows(database, { registration: 'BACKDATED', performedAt: 1000, savedAt: 4000 });

  expect(getRegistrations(listRecentReports(database, 2))).toEqual(['BACKDATED', 'SECOND']);
});

test('listReportTemplates has the templates with a report, hidden ones included', () => {
  insertDraft(buildTemplate({ model: 'Draft only' }));
  const template = buildTemplate({ model: 'Retired', isHidden: true });
  storeReportRows(database, { template });
  storeReportRows(database, { template });

  expect(listReportTemplates(database)).toEqual([
    { id: template.id, brandName: 'Testcraft', model: 'Retired', isHidden: true },
  ]);
});
