import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { runTransaction, type Database } from '@/db/database';
import { saveBrand } from '@/db/repositories/brands';
import { getLastReportSequence, raiseReportCounter } from '@/db/repositories/reports';
import { saveScale } from '@/db/repositories/scales';
import { saveTemplate } from '@/db/repositories/templates';
import { prepareBatchInsert } from '@/db/repositories/weighing-batch-insert';
import { formatReportNumber, type SavedReport } from '@/domain/report';

import { createRandom, type Random } from './random';
import { createFleet } from './sample-fleet';
import { createSampleReport } from './sample-report';
import { createSampleScales } from './sample-scales';
import { AIRCRAFT_TYPES, SAMPLE_TEMPLATES } from './sample-templates';
import { createSampleWeighing } from './sample-weighing';

interface SampleDataOptions {
  reportCount: number;
  /** Two calls on one database need different seeds, because the ids derive from it. */
  seed?: number;
  /** Every report is dated before this day. */
  now?: number;
}

const REPORTS_PER_AIRCRAFT = 3;
const MEAN_INTERVAL_DAYS = 25;
const MAX_HISTORY_DAYS = 10 * 365;

/**
 * Adds a shop's templates, scales and reports, and returns the reports, oldest first. It writes no
 * files: the app rebuilds a missing PDF when its report is opened.
 */
export function insertSampleData(database: Database, options: SampleDataOptions): SavedReport[] {
  const { reportCount, seed = 1, now = Date.now() } = options;
  const random = createRandom(seed);
  const scales = createSampleScales(now);
  return runTransaction(database, (transaction) => {
    for (const scale of scales) saveScale(transaction, scale);
    for (const { brandName: name, ...template } of SAMPLE_TEMPLATES) {
      saveBrand(transaction, { id: template.brandId, name, isPredefined: false, updatedAt: now });
      saveTemplate(transaction, template);
    }

    const fleetSize = Math.max(
      Math.ceil(reportCount / REPORTS_PER_AIRCRAFT),
      AIRCRAFT_TYPES.length,
    );
    const fleet = createFleet(transaction, fleetSize, random);
    const lastSequences = new Map<number, number>();
    const latestReports = new Map<string, SavedReport>();
    const savedReports = createTimestamps(reportCount, now, random).map((performedAt, index) => {
      // Counted from the newest, so that the most common types head every list.
      const aircraft = fleet[(reportCount - 1 - index) % fleetSize] ?? random.pickItem(fleet);
      const year = new Date(performedAt).getFullYear();
      const sequence = (lastSequences.get(year) ?? getLastReportSequence(transaction, year)) + 1;
      const weighing = createSampleWeighing(aircraft, performedAt, scales, random);
      const savedReport = createSampleReport(weighing, {
        id: random.createId(),
        number: formatReportNumber(year, sequence),
        scales,
        previousReport: latestReports.get(aircraft.registration) ?? null,
      });
      lastSequences.set(year, sequence);
      latestReports.set(aircraft.registration, savedReport);
      return savedReport;
    });
    prepareBatchInsert(transaction)({ reports: savedReports, unfinishedWeighings: [] });
    for (const [year, sequence] of lastSequences) raiseReportCounter(transaction, year, sequence);
    return savedReports;
  });
}

/** Ascending times in working hours, denser in recent years. */
function createTimestamps(count: number, now: number, random: Random): number[] {
  const historyDays = Math.min(count * MEAN_INTERVAL_DAYS, MAX_HISTORY_DAYS);
  return Array.from({ length: count }, (_, index) => {
    const ageRatio = ((index + random.getNumber(0, 1)) / count) ** 1.5;
    const day = startOfDay(subDays(now, Math.ceil(ageRatio * historyDays)));
    return addHours(day, random.getNumber(8, 17)).getTime();
  }).sort((first, second) => first - second);
}
