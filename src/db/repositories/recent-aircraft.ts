import { and, desc, eq, max, or, sql } from 'drizzle-orm';

import { createRegistrationKey } from '@/domain/text';
import type { Weighing } from '@/domain/weighing';

import type { Database } from '../database';
import { reports, weighings } from '../schema';
import { LATEST_REPORT_FIRST } from './supersession';
import { findWeighing } from './weighings';

const RECENT_AIRCRAFT_COUNT = 5;

const isSaved = eq(weighings.state, 'saved');

/** The last saved weighing of each recently weighed aircraft whose registration holds `text`. */
export function listRecentAircraft(database: Database, text: string): Weighing[] {
  return database
    .select({ registrationKey: weighings.registrationKey })
    .from(weighings)
    .where(
      and(isSaved, sql`instr(${weighings.registrationKey}, ${createRegistrationKey(text)}) > 0`),
    )
    .groupBy(weighings.registrationKey)
    .orderBy(desc(max(weighings.performedAt)))
    .limit(RECENT_AIRCRAFT_COUNT)
    .all()
    .flatMap(({ registrationKey }) => findLastWeighing(database, registrationKey) ?? []);
}

function findLastWeighing(database: Database, registrationKey: string): Weighing | null {
  const row = database
    .select({ id: weighings.id })
    .from(weighings)
    .innerJoin(reports, eq(reports.weighingId, weighings.id))
    .where(and(isSaved, eq(weighings.registrationKey, registrationKey)))
    .orderBy(...LATEST_REPORT_FIRST)
    .limit(1)
    .get();
  return row ? findWeighing(database, row.id) : null;
}

/** The registration that a draft's reused arms were measured on, if it is not the draft's own. */
export function findArmsSourceRegistration(database: Database, draft: Weighing): string | null {
  const { armsMeasuredAt, createdAt, templateId, registration } = draft;
  if (armsMeasuredAt === null || armsMeasuredAt >= createdAt) return null;

  // The arms of a backdated weighing are reused with its `performedAt`.
  const hasSameArms = or(
    eq(weighings.armsMeasuredAt, armsMeasuredAt),
    eq(weighings.performedAt, armsMeasuredAt),
  );
  const sources = database
    .select({ registration: weighings.registration, key: weighings.registrationKey })
    .from(weighings)
    .where(and(isSaved, eq(weighings.templateId, templateId), hasSameArms))
    .all();
  const isOwn = sources.some(({ key }) => key === createRegistrationKey(registration));
  return isOwn ? null : (sources[0]?.registration ?? null);
}
