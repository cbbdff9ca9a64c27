import { findReport } from '@/db/repositories/reports';

import { enqueueRenderJob } from './render-queue';
import type { ReportContext } from './report-context';
import { getTemporaryReportDirectory } from './report-paths';
import { writeReportPdf } from './write-report-pdf';

/** Renders a report's PDF again from its record. An existing file stays until the new one is whole. */
export function rebuildPdf(
  { database, services }: Omit<ReportContext, 'settings'>,
  reportId: string,
): Promise<void> {
  const { files } = services;
  return enqueueRenderJob(services, async () => {
    const savedReport = findReport(database, reportId);
    if (savedReport === null) return;

    const temporaryPath = `${getTemporaryReportDirectory(reportId)}/${services.createId()}.pdf`;
    try {
      await writeReportPdf(services, savedReport, temporaryPath);
      // The report can be deleted during the render.
      if (findReport(database, reportId) === null) return;
      files.deletePath(savedReport.report.pdfUri);
      await files.moveFile(temporaryPath, savedReport.report.pdfUri);
    } finally {
      files.deletePath(temporaryPath);
    }
  });
}
