import { and, desc, eq, lt, sql } from 'drizzle-orm';

import type { SavedReport } from '@/domain/report';
import { createRegistrationKey } from '@/domain/text';
import type { Weighing } from '@/domain/weighing';

import { runTransaction, type Database } from '../database';
import { reportCounters, reports, results, weighings } from '../schema';
import { findWeighing, insertWeighing } from './weighings';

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

/** The same aircraft's report with the latest earlier `performedAt`, linked or not. */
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
        lt(weighings.performedAt, weighing.performedAt),
      ),
    )
    .orderBy(desc(weighings.performedAt), desc(reports.createdAt))
    .limit(1)
    .get();
  return row ? findReport(database, row.id) : null;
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
