import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { storeReportRows } from '../../../dev/testing/store-records';
import { listRecentAircraft } from './recent-aircraft';
import { listRecentReports } from './report-list';
import { deleteReportRows, findPreviousReport, findRelatedReports } from './reports';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Links the report as Save does. Reports are saved in the order of their numbers. */
function saveAt(number, dateTime, options = {}) {
  const identity = { registration: 'F-GXYZ', performedAt: new Date(dateTime).getTime() };
  const supersedes = findPreviousReport(database, { ...identity, ...options });
  const savedAt = Number(number);
  return storeReportRows(database, { ...identity, number, savedAt, supersedes, ...options });
}

const listCurrentNumbers = () =>
  listRecentReports(database, 10)
    .filter(({ isSuperseded }) => !isSuperseded)
    .map(({ report }) => report.number);

const listSuccessorNumbers = ({ report }) =>
  findRelatedReports(database, report).supersededBy.map(({ number }) => number);

test('a report that is entered later with an earlier date is superseded', () => {
  saveAt('1', '2026-06-01T09:00');
  const backdated = saveAt('2', '2021-06-01T09:00');
  expect([listCurrentNumbers(), listSuccessorNumbers(backdated)]).toEqual([['1'], ['1']]);
});

test('the oldest of three reports stays superseded when the middle one is deleted', () => {
  const oldest = saveAt('1', '2021-06-01T09:00');
  const middle = saveAt('2', '2023-06-01T09:00');
  saveAt('3', '2026-06-01T09:00');
  deleteReportRows(database, middle.report.id);
  expect([listCurrentNumbers(), listSuccessorNumbers(oldest)]).toEqual([['3'], ['3']]);
});

test('a report stays current when the next one was unlinked from it', () => {
  saveAt('1', '2021-06-01T09:00');
  saveAt('2', '2023-06-01T09:00', { supersedesPrevious: false });
  saveAt('3', '2026-06-01T09:00');
  expect(listCurrentNumbers()).toEqual(['3', '1']);
});

test('a later report of another aircraft supersedes nothing', () => {
  saveAt('1', '2021-06-01T09:00');
  saveAt('2', '2026-06-01T09:00', { registration: 'F-GXYA' });
  expect(listCurrentNumbers()).toEqual(['2', '1']);
});

describe('a report that is reissued with the same date and time', () => {
  // The first weighing has the seconds of the clock, and a picked time has none.
  beforeEach(() => {
    saveAt('1', '2026-06-01T09:12:37');
    saveAt('2', '2026-06-01T09:12:00', { serial: 'corrected' });
  });

  test('supersedes the original', () => {
    expect(listCurrentNumbers()).toEqual(['2']);
  });

  test('is superseded by a second reissue', () => {
    saveAt('3', '2026-06-01T09:12:00');
    expect(listCurrentNumbers()).toEqual(['3']);
  });

  test('is the report that the next weighing supersedes', () => {
    expect(saveAt('3', '2027-01-08T09:00').report.printedDetails.superseded.number).toBe('2');
  });

  test('fills in the recent aircraft', () => {
    expect(listRecentAircraft(database, '')).toMatchObject([{ serial: 'corrected' }]);
  });
});
