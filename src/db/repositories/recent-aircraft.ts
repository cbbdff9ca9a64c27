import { and, desc, eq, max, sql } from 'drizzle-orm';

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
