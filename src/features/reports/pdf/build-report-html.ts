import type { SavedReport } from '@/domain/report';

import { BLOCKS_STYLE } from './blocks';
import { CG_DRAWING_STYLE, renderCgDrawing } from './cg-drawing';
import { renderConditions } from './conditions';
import { HEADER_STYLE, renderHeader } from './header';
import { html } from './html';
import { renderPageStyle } from './page-style';
import { PHOTOS_STYLE, renderPhotos } from './photos';
import { READINGS_STYLE, renderReadings } from './readings';
import { renderRemarks } from './remarks';
import { createReportDocument, type CopyOptions, type ReportImages } from './report-document';
import { renderScales } from './scales';
import { SIGNATURE_STYLE, renderSignature } from './signature';
import { SUMMARY_STYLE, renderSummary } from './summary';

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

const SECTION_STYLES = [
  BLOCKS_STYLE,
  HEADER_STYLE,
  SUMMARY_STYLE,
  READINGS_STYLE,
  CG_DRAWING_STYLE,
  PHOTOS_STYLE,
  SIGNATURE_STYLE,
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
        ${renderPageStyle(report.printedDetails.presentation.paperSize)} ${SECTION_STYLES}
      </head>
      <body>
        ${SECTION_RENDERERS.map((renderSection) => renderSection(document))}
      </body>
    </html>`.source;
}
