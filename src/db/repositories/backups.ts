import { count, gt, sum } from 'drizzle-orm';

import type { Database } from '../database';
import { reportCounters, reports } from '../schema';
import { getMetadata } from './metadata';

export interface BackupStatus {
  /** Null before this phone's first backup. */
  lastBackupAt: number | null;
  /** The reports saved since the last backup; all of them when there is none. */
  newerReportCount: number;
}

export function getBackupStatus(database: Database): BackupStatus {
  const lastBackupAt = getMetadata(database, 'lastBackupAt');
  const row = database
    .select({ reportCount: count() })
    .from(reports)
    .where(lastBackupAt === null ? undefined : gt(reports.createdAt, lastBackupAt))
    .get();
  return { lastBackupAt, newerReportCount: row?.reportCount ?? 0 };
}

export function listReportCounters(database: Database): (typeof reportCounters.$inferSelect)[] {
  return database.select().from(reportCounters).all();
}

export function countReportsWithSharedNumber(database: Database): number {
  const groups = database
    .select({ reportCount: count().as('report_count') })
    .from(reports)
    .groupBy(reports.number)
    .having(gt(count(), 1))
    .as('number_groups');
  return Number(
    database
      .select({ total: sum(groups.reportCount) })
      .from(groups)
      .get()?.total ?? 0,
  );
}
