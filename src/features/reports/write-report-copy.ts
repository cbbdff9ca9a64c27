import type { Presentation, SavedReport } from '@/domain/report';
import { getUnitSymbol } from '@/domain/units';
import { getTranslator } from '@/i18n/translate';
import type { Services } from '@/services/services';

import { enqueueRenderJob } from './render-queue';
import { createPdfFileName, getTemporaryReportDirectory } from './report-paths';
import { writeReportPdf } from './write-report-pdf';

export type CopyPresentation = Pick<Presentation, 'language' | 'unitSystem'>;

/** Renders the saved record as a copy, and resolves with the path of the temporary file. */
export async function writeReportCopy(
  services: Services,
  savedReport: SavedReport,
  { language, unitSystem }: CopyPresentation,
): Promise<string> {
  const { report, weighing } = savedReport;
  const fileName = createPdfFileName([
    weighing.registration,
    report.number,
    `${getTranslator(language)('pdf.copy')} ${language} ${getUnitSymbol('weight', unitSystem)}`,
  ]);
  // Another app may still be reading an earlier copy, so each one has its own directory.
  const path = `${getTemporaryReportDirectory(report.id)}/${services.createId()}/${fileName}`;
  const copy = { language, unitSystem, issuedAt: Date.now() };
  await enqueueRenderJob(services, () => writeReportPdf(services, savedReport, path, copy));
  return path;
}
