import { deleteReportRows, findReport, isLogoInUse } from '@/db/repositories/reports';

import type { ReportContext } from './report-context';
import { getReportDirectory, getTemporaryReportDirectory } from './report-paths';

/** Deletes the rows first, so that an interruption leaves orphaned files and never half a record. */
export function deleteReport(context: ReportContext, reportId: string): void {
  const { database, services, settings } = context;
  const savedReport = findReport(database, reportId);
  if (savedReport === null) return;

  const { report, weighing } = savedReport;
  deleteReportRows(database, reportId);

  const { logoUri } = report;
  const isLogoUnused =
    logoUri !== null && logoUri !== settings.logoUri && !isLogoInUse(database, logoUri);
  const paths = [
    getReportDirectory(reportId),
    getTemporaryReportDirectory(reportId),
    ...weighing.photos.map(({ fileUri }) => fileUri),
    ...(isLogoUnused ? [logoUri] : []),
  ];
  for (const path of paths) {
    try {
      services.files.deletePath(path);
    } catch {
      // The report is already deleted; the next start-up removes the orphaned file.
    }
  }
}
