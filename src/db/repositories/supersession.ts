import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database';
import { reports, weighings } from '../schema';

// The time of a weighing is shown and picked to the minute, so its seconds decide nothing.
const performedMinute = sql`(${weighings.performedAt} / 60000)`;

const nextWeighings = alias(weighings, 'next_weighings');
const nextReports = alias(reports, 'next_reports');

/** Orders one aircraft's reports. Within a minute, a reissue precedes its original. */
export const LATEST_REPORT_FIRST = [desc(performedMinute), desc(reports.createdAt)];

/**
 * A subquery on the enclosing `weighings` row: the id of the aircraft's next report, or null if
 * there is none or the user unlinked it. A backdated weighing, a deletion or a restore leaves no
 * stored link to that report.
 */
export function selectNextReportId(database: Database): SQL<string | null> {
  const subquery = database
    .select({ id: sql`case when ${nextWeighings.supersedesPrevious} then ${nextReports.id} end` })
    .from(nextWeighings)
    .innerJoin(nextReports, eq(nextReports.weighingId, nextWeighings.id))
    .where(
      and(
        eq(nextWeighings.state, 'saved'),
        eq(nextWeighings.registrationKey, weighings.registrationKey),
        gte(nextWeighings.performedAt, sql`(${performedMinute} + 1) * 60000`),
      ),
    )
    .orderBy(nextWeighings.performedAt)
    .limit(1);
  return sql`${subquery}`;
}
