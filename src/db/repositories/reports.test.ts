import { createTestDatabase } from '../../../dev/testing/create-test-database';
import { storeReportRows } from '../../../dev/testing/store-records';
import { buildCorrection } from '../../../dev/testing/weighing-builders';
import { corrections, photos, readings, reports, results, weighings } from '../schema';
import {
  deleteReportRows,
  findPreviousReport,
  findRelatedReports,
  findReport,
  getLastReportSequence,
  raiseReportCounter,
} from './reports';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const insertInYear = (year, options = {}) =>
  storeReportRows(database, { performedAt: new Date(year, 0).getTime(), ...options });

describe('findReport', () => {
  test('reads back the whole record', () => {
    const savedReport = storeReportRows(database, { corrections: [buildCorrection()] });
    expect(findReport(database, savedReport.report.id)).toEqual(savedReport);
  });

  test('returns null for an unknown id', () => {
    expect(findReport(database, 'unknown')).toBeNull();
  });
});

describe('findPreviousReport', () => {
  test('finds the latest earlier weighing, whatever the order of saving', () => {
    const expected = insertInYear(2022);
    insertInYear(2020);
    insertInYear(2026);
    const performedAt = new Date(2024, 0).getTime();
    expect(findPreviousReport(database, { registration: 'F-GXYZ', performedAt })).toEqual(expected);
  });

  test('matches a registration typed another way', () => {
    const expected = storeReportRows(database, { performedAt: 1000 });
    expect(findPreviousReport(database, { registration: 'F GXYZ', performedAt: 2000 })).toEqual(
      expected,
    );
  });

  test('ignores other aircraft', () => {
    storeReportRows(database, { performedAt: 1000 });
    expect(findPreviousReport(database, { registration: 'F-GXY', performedAt: 2000 })).toBeNull();
  });
});

describe('findRelatedReports', () => {
  test('links a superseded report and its successor both ways', () => {
    const older = storeReportRows(database);
    const newer = storeReportRows(database, { supersedes: older });
    expect(findRelatedReports(database, newer.report).superseded?.id).toBe(older.report.id);
    expect(findRelatedReports(database, older.report).supersededBy).toMatchObject([
      { id: newer.report.id },
    ]);
  });

  test('no longer marks a report once its successor is deleted', () => {
    const older = storeReportRows(database);
    deleteReportRows(database, storeReportRows(database, { supersedes: older }).report.id);
    expect(findRelatedReports(database, older.report).supersededBy).toEqual([]);
  });

  test('lists only the other reports that have the same number', () => {
    const { report } = storeReportRows(database, { number: '2027-001' });
    const other = storeReportRows(database, { number: '2027-001' });
    storeReportRows(database, { number: '2027-002' });
    expect(findRelatedReports(database, report).sameNumber).toMatchObject([
      { id: other.report.id },
    ]);
  });
});

describe('deleteReportRows', () => {
  test('leaves no row of the report', () => {
    const { report } = storeReportRows(database, {
      corrections: [buildCorrection()],
      photos: [{ id: 'a', fileUri: 'photos/a.jpg', takenAt: 0 }],
    });
    deleteReportRows(database, report.id);
    for (const table of [reports, results, weighings, readings, corrections, photos]) {
      expect(database.select().from(table).all()).toEqual([]);
    }
  });

  test('does not change the report that superseded it', () => {
    const older = storeReportRows(database);
    const newer = storeReportRows(database, { supersedes: older });
    deleteReportRows(database, older.report.id);
    expect(findReport(database, newer.report.id)).toEqual(newer);
  });
});

test('a year’s counter never decreases', () => {
  raiseReportCounter(database, 2027, 5);
  raiseReportCounter(database, 2027, 3);
  expect(getLastReportSequence(database, 2027)).toBe(5);
});
