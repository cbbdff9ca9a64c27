import { endOfMinute } from 'date-fns/endOfMinute';
import { and, desc, eq, inArray, lte, ne, or, sql, type SQL } from 'drizzle-orm';

import type { Report, SavedReport } from '@/domain/report';
import { createRegistrationKey } from '@/domain/text';
import type { Weighing } from '@/domain/weighing';

import { runTransaction, type Database } from '../database';
import { reportCounters, reports, results, weighings } from '../schema';
import { LATEST_REPORT_FIRST, selectNextReportId } from './supersession';
import { findWeighing, insertWeighing } from './weighings';

/** What a link to another report shows. */
export type ReportLink = Pick<Report, 'id' | 'number'> &
  Pick<Weighing, 'registration' | 'performedAt'>;

export interface RelatedReports {
  /** Null as well when the superseded report has been deleted. */
  superseded: ReportLink | null;
  supersededBy: ReportLink[];
  /** Other reports with the same number, which only a restore can bring in. */
  sameNumber: ReportLink[];
}

export function findReport(database: Database, reportId: string): SavedReport | null {
  const row = database
    .select({ report: reports, result: results })
    .from(reports)
    .innerJoin(results, eq(results.weighingId, reports.weighingId))
    .where(eq(reports.id, reportId))
    .get();
  if (row === undefined) return null;

  const { weighingId, ...report } = row.report;
  const { weighingId: _resultWeighingId, ...result } = row.result;
  const weighing = findWeighing(database, weighingId);
  return weighing && { report, weighing, result };
}

export function findReportId(database: Database, weighingId: string): string | null {
  const row = database
    .select({ id: reports.id })
    .from(reports)
    .where(eq(reports.weighingId, weighingId))
    .get();
  return row?.id ?? null;
}

/** The same aircraft's report with the latest `performedAt` up to this minute, linked or not. */
export function findPreviousReport(
  database: Database,
  weighing: Pick<Weighing, 'registration' | 'performedAt'>,
): SavedReport | null {
  const row = database
    .select({ id: reports.id })
    .from(weighings)
    .innerJoin(reports, eq(reports.weighingId, weighings.id))
    .where(
      and(
        eq(weighings.state, 'saved'),
        eq(weighings.registrationKey, createRegistrationKey(weighing.registration)),
        lte(weighings.performedAt, endOfMinute(weighing.performedAt).getTime()),
      ),
    )
    .orderBy(...LATEST_REPORT_FIRST)
    .limit(1)
    .get();
  return row ? findReport(database, row.id) : null;
}

export function findRelatedReports(database: Database, report: Report): RelatedReports {
  const { id, number, supersedesReportId } = report;
  const [superseded = null] =
    supersedesReportId === null
      ? []
      : listReportLinks(database, eq(reports.id, supersedesReportId));
  const nextReportIds = database
    .select({ id: selectNextReportId(database) })
    .from(reports)
    .innerJoin(weighings, eq(weighings.id, reports.weighingId))
    .where(eq(reports.id, id));
  const isSuccessor = or(eq(reports.supersedesReportId, id), inArray(reports.id, nextReportIds));
  return {
    superseded,
    supersededBy: listReportLinks(database, isSuccessor),
    sameNumber: listReportLinks(database, and(eq(reports.number, number), ne(reports.id, id))),
  };
}

function listReportLinks(database: Database, condition: SQL | undefined): ReportLink[] {
  const { registration, performedAt } = weighings;
  return database
    .select({ id: reports.id, number: reports.number, registration, performedAt })
    .from(reports)
    .innerJoin(weighings, eq(weighings.id, reports.weighingId))
    .where(condition)
    .orderBy(desc(performedAt))
    .all();
}

/** Inserts the weighing with its result and report. No weighing with that id may exist. */
export function insertReport(database: Database, { report, weighing, result }: SavedReport): void {
  runTransaction(database, (transaction) => {
    insertWeighing(transaction, weighing);
    transaction
      .insert(results)
      .values({ ...result, weighingId: weighing.id })
      .run();
    transaction
      .insert(reports)
      .values({ ...report, weighingId: weighing.id })
      .run();
  });
}

/** Deleting the weighing cascades to its readings, corrections, photos, result and report. */
export function deleteReportRows(database: Database, reportId: string): void {
  runTransaction(database, (transaction) => {
    const weighingIds = transaction
      .select({ id: reports.weighingId })
      .from(reports)
      .where(eq(reports.id, reportId));
    transaction.delete(weighings).where(inArray(weighings.id, weighingIds)).run();
  });
}

export function getLastReportSequence(database: Database, year: number): number {
  const row = database.select().from(reportCounters).where(eq(reportCounters.year, year)).get();
  return row?.lastSequence ?? 0;
}

/** Raises the year's counter to `lastSequence`; it never decreases. */
export function raiseReportCounter(database: Database, year: number, lastSequence: number): void {
  runTransaction(database, (transaction) =>
    transaction
      .insert(reportCounters)
      .values({ year, lastSequence })
      .onConflictDoUpdate({
        target: reportCounters.year,
        set: { lastSequence: sql`max(${reportCounters.lastSequence}, ${lastSequence})` },
      })
      .run(),
  );
}

export function isLogoInUse(database: Database, logoUri: string): boolean {
  const row = database
    .select({ id: reports.id })
    .from(reports)
    .where(eq(reports.logoUri, logoUri))
    .limit(1)
    .get();
  return row !== undefined;
}
