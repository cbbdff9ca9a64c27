import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, count, desc, eq, exists, gte, inArray, lt, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Report, Result } from '@/domain/report';
import type { Template } from '@/domain/template';
import { createRegistrationKey } from '@/domain/text';
import type { Weighing } from '@/domain/weighing';

import type { Database } from '../database';
import { brands, reports, results, templates, weighings } from '../schema';
import { selectNextReportId } from './supersession';

/** Each end is any time on a local day, which is included whole. A null end is open. */
export interface DateRange {
  from: number | null;
  to: number | null;
}

export interface ReportFilter {
  /** Any part of a registration, as typed. */
  registration: string;
  templateId: string | null;
  dateRange: DateRange;
}

export const EMPTY_REPORT_FILTER: ReportFilter = {
  registration: '',
  templateId: null,
  dateRange: { from: null, to: null },
};

/** A saved report without its readings, corrections and photos. */
export interface ReportSummary {
  report: Pick<Report, 'id' | 'number' | 'printedDetails'>;
  weighing: Omit<Weighing, 'readings' | 'corrections' | 'photos'>;
  result: Result;
  isSuperseded: boolean;
  /** A restore can bring in a second report with the same number. */
  hasSharedNumber: boolean;
}

/** The last weighing of the previous page. */
export type ReportCursor = Pick<Weighing, 'id' | 'performedAt'>;

export interface ReportPage {
  summaries: ReportSummary[];
  /** Null on the last page. */
  nextCursor: ReportCursor | null;
  /** The matches after this page that fall in the same local month as its last report. */
  monthRemainderCount: number;
}

interface ReportTemplate extends Pick<Template, 'id' | 'model' | 'isHidden'> {
  brandName: string;
}

const otherReports = alias(reports, 'other_reports');

/** Newest `performedAt` first. */
export function listReportPage(
  database: Database,
  filter: ReportFilter,
  cursor: ReportCursor | null,
  pageSize: number,
): ReportPage {
  const condition = createCondition(filter, cursor);
  const order = [desc(weighings.performedAt), desc(weighings.id)];
  const rows = selectSummaries(database, condition, order, pageSize + 1);
  const summaries = rows.slice(0, pageSize);
  const last = summaries.at(-1);
  if (last === undefined || rows.length <= pageSize) {
    return { summaries, nextCursor: null, monthRemainderCount: 0 };
  }

  const { id, performedAt } = last.weighing;
  const nextCursor = { id, performedAt };
  const isInMonth = gte(weighings.performedAt, startOfMonth(performedAt).getTime());
  const remainder = and(createCondition(filter, nextCursor), isInMonth);
  return { summaries, nextCursor, monthRemainderCount: countWeighings(database, remainder) };
}

export function countMatchingReports(database: Database, filter: ReportFilter): number {
  return countWeighings(database, createCondition(filter, null));
}

/** Most recently saved first, whatever the date of the weighing. */
export function listRecentReports(database: Database, limit: number): ReportSummary[] {
  return selectSummaries(database, undefined, [desc(reports.createdAt)], limit);
}

/** The templates that have a saved report, hidden ones included. */
export function listReportTemplates(database: Database): ReportTemplate[] {
  // One pass over the index; a correlated subquery would make one for each unused template.
  const usedTemplateIds = database
    .select({ id: weighings.templateId })
    .from(weighings)
    .where(eq(weighings.state, 'saved'));
  const { id, model, isHidden } = templates;
  return database
    .select({ id, model, isHidden, brandName: brands.name })
    .from(templates)
    .innerJoin(brands, eq(brands.id, templates.brandId))
    .where(inArray(id, usedTemplateIds))
    .all();
}

function createCondition(filter: ReportFilter, cursor: ReportCursor | null): SQL | undefined {
  const { performedAt, id, registrationKey, templateId, state } = weighings;
  const { from, to } = filter.dateRange;
  const searchKey = createRegistrationKey(filter.registration);
  const endCondition =
    to === null ? undefined : lt(performedAt, startOfDay(addDays(to, 1)).getTime());
  return and(
    eq(state, 'saved'),
    // Unlike LIKE, instr has no wildcards, so "%" and "_" match only themselves.
    searchKey === '' ? undefined : sql`instr(${registrationKey}, ${searchKey}) > 0`,
    filter.templateId === null ? undefined : eq(templateId, filter.templateId),
    from === null ? undefined : gte(performedAt, startOfDay(from).getTime()),
    // SQLite seeks on one upper bound only, and the cursor is the tighter one.
    cursor === null
      ? endCondition
      : sql`(${performedAt}, ${id}) < (${cursor.performedAt}, ${cursor.id})`,
  );
}

function countWeighings(database: Database, condition: SQL | undefined): number {
  const row = database.select({ rowCount: count() }).from(weighings).where(condition).get();
  return row?.rowCount ?? 0;
}

function selectSummaries(
  database: Database,
  condition: SQL | undefined,
  order: SQL[],
  limit: number,
): ReportSummary[] {
  const hasOtherReport = (match: SQL): SQL<boolean> =>
    exists(
      database
        .select({ id: otherReports.id })
        .from(otherReports)
        .where(and(match, ne(otherReports.id, reports.id))),
    ).mapWith(Boolean);
  const hasLinkedSuccessor = hasOtherReport(eq(otherReports.supersedesReportId, reports.id));
  return database
    .select({
      report: { id: reports.id, number: reports.number, printedDetails: reports.printedDetails },
      weighing: weighings,
      result: results,
      isSuperseded:
        sql`${hasLinkedSuccessor} or ${selectNextReportId(database)} is not null`.mapWith(Boolean),
      hasSharedNumber: hasOtherReport(eq(otherReports.number, reports.number)),
    })
    .from(weighings)
    .innerJoin(reports, eq(reports.weighingId, weighings.id))
    .innerJoin(results, eq(results.weighingId, weighings.id))
    .where(condition)
    .orderBy(...order)
    .limit(limit)
    .all();
}
