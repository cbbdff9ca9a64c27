import { getYear } from 'date-fns/getYear';

import { runTransaction } from '@/db/database';
import {
  findPreviousReport,
  findReportId,
  getLastReportSequence,
  insertReport,
  raiseReportCounter,
} from '@/db/repositories/reports';
import { listScales } from '@/db/repositories/scales';
import { deleteUnfinishedWeighing, findWeighing } from '@/db/repositories/weighings';
import { WeighingChangedError } from '@/domain/errors';
import { formatReportNumber, type Report, type SavedReport } from '@/domain/report';

import { createSavedReport } from './create-saved-report';
import { enqueueRenderJob } from './render-queue';
import type { ReportContext } from './report-context';
import { getReportDirectory } from './report-paths';
import { writeReportPdf } from './write-report-pdf';

interface PendingReport {
  savedReport: SavedReport;
  year: number;
  sequence: number;
}

/**
 * Writes the PDF, then the records in one transaction, and resolves with the report's id.
 * Saving a weighing that is already saved resolves with its existing report.
 */
export function saveReport(context: ReportContext, weighingId: string): Promise<string> {
  const { database, services } = context;
  // The whole save is one job, so that no other save takes its number during the render.
  return enqueueRenderJob(services, async () => {
    const existingReportId = findReportId(database, weighingId);
    if (existingReportId !== null) return existingReportId;

    const identity = { id: services.createId(), createdAt: Date.now() };
    const pendingReport = readPendingReport(context, weighingId, identity);
    const { savedReport } = pendingReport;
    try {
      await writeReportPdf(services, savedReport, savedReport.report.pdfUri);
      commitReport(context, pendingReport);
    } catch (error) {
      services.files.deletePath(getReportDirectory(identity.id));
      throw error;
    }
    return identity.id;
  });
}

function readPendingReport(
  { database, settings }: ReportContext,
  weighingId: string,
  { id, createdAt }: Pick<Report, 'id' | 'createdAt'>,
): PendingReport {
  const weighing = findWeighing(database, weighingId);
  if (weighing?.state !== 'captured') throw new WeighingChangedError(weighingId);

  const year = getYear(weighing.performedAt);
  const sequence = getLastReportSequence(database, year) + 1;
  const savedReport = createSavedReport(weighing, {
    id,
    createdAt,
    number: formatReportNumber(year, sequence),
    settings,
    scales: listScales(database),
    previousReport: findPreviousReport(database, weighing),
  });
  return { savedReport, year, sequence };
}

/** Stores the record only if the database would still produce exactly what the PDF printed. */
function commitReport(
  context: ReportContext,
  { savedReport, year, sequence }: PendingReport,
): void {
  const { report, weighing } = savedReport;
  runTransaction(context.database, (database) => {
    const current = readPendingReport({ ...context, database }, weighing.id, report);
    if (JSON.stringify(current.savedReport) !== JSON.stringify(savedReport)) {
      throw new WeighingChangedError(weighing.id);
    }
    deleteUnfinishedWeighing(database, weighing.id);
    insertReport(database, savedReport);
    raiseReportCounter(database, year, sequence);
  });
}
