import type { SavedReport } from '@/domain/report';

import { renderCgDrawing } from './cg-drawing';
import { renderConditions } from './conditions';
import { renderHeader } from './header';
import { html } from './html';
import { renderPhotos } from './photos';
import { renderReadings } from './readings';
import { renderRemarks } from './remarks';
import { createReportDocument, type CopyOptions, type ReportImages } from './report-document';
import { renderScales } from './scales';
import { renderSignature } from './signature';
import { renderStyleSheet } from './style-sheet';
import { renderSummary } from './summary';

const SECTION_RENDERERS = [
  renderHeader,
  renderSummary,
  renderConditions,
  renderReadings,
  renderCgDrawing,
  renderScales,
  renderPhotos,
  renderRemarks,
  renderSignature,
];

/** The page that the renderer prints. It reads nothing but its arguments. */
export function buildReportHtml(
  savedReport: SavedReport,
  images: ReportImages,
  copy: CopyOptions | null = null,
): string {
  const document = createReportDocument(savedReport, images, copy);
  const { report, weighing, format, t } = document;
  return html`<!DOCTYPE html>
    <html lang="${format.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no, date=no, address=no" />
        <title>${weighing.registration} · ${t('pdf.title')} ${report.number}</title>
        ${renderStyleSheet(report.printedDetails.presentation.paperSize)}
      </head>
      <body>
        ${SECTION_RENDERERS.map((renderSection) => renderSection(document))}
      </body>
    </html>`.source;
}
