import { LANGUAGES } from '@/domain/language';
import type { SavedReport } from '@/domain/report';
import { PAPER_SIZES, type PaperSize } from '@/domain/settings';
import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH } from '@/domain/text';
import { MAX_CORRECTION_COUNT } from '@/domain/weighing';
import { buildReportHtml } from '@/features/reports/pdf/build-report-html';
import type { CopyOptions, ReportImages } from '@/features/reports/pdf/report-document';

import { buildSavedReport } from '../testing/report-builders';
import { buildScale } from '../testing/scale-builders';
import {
  buildCapturedWeighing,
  buildCorrection,
  buildTemplate,
} from '../testing/weighing-builders';
import { createBitmap } from './create-bitmap';
import { buildCessnaReport, buildCustomReport } from './sample-reports';

/** The arguments of the PDF renderer for one layout that must print well. */
export interface PdfCase {
  name: string;
  html: string;
  paperSize: PaperSize;
}

const NO_IMAGES: ReportImages = { logo: null, photos: [] };
const ALL_IMAGES: ReportImages = {
  logo: createBitmap(96, 96, 120),
  photos: [createBitmap(240, 180, 170), createBitmap(240, 180, 190), createBitmap(180, 240, 210)],
};
const UNBROKEN_LINE = 'W'.repeat(MAX_LINE_LENGTH);
const LONG_REMARKS = 'Weighed after repaint, with the hangar doors closed. '
  .repeat(40)
  .slice(0, MAX_NOTE_LENGTH);

function createCase(
  name: string,
  savedReport: SavedReport,
  images = NO_IMAGES,
  copy: CopyOptions | null = null,
): PdfCase {
  const { paperSize } = savedReport.report.printedDetails.presentation;
  return { name, html: buildReportHtml(savedReport, images, copy), paperSize };
}

/** A three-point report with a logo, three photos, a correction and typed values. */
export const USUAL_PDF_CASES = PAPER_SIZES.flatMap((paperSize) =>
  LANGUAGES.map((language) => {
    const savedReport = buildCessnaReport({ paperSize, language }, { manuallyEdited: true });
    return createCase(`usual-${paperSize}-${language}`, savedReport, ALL_IMAGES);
  }),
);

const DRAWING_CASES = [
  createCase('no-extras', buildSavedReport()),
  createCase(
    'barely-forward',
    buildSavedReport(
      buildCapturedWeighing(
        buildTemplate({ lemac: 700, macLength: 1200, fwdLimit: 850, aftLimit: 1000 }),
        [166.7, 416.6, 416.7],
      ),
    ),
  ),
  createCase(
    'two-points',
    buildCustomReport(
      [
        { label: 'Main wheel', arm: 120, gross: 246 },
        { label: 'Tail wheel', arm: 3768, gross: 33 },
      ],
      { fwdLimit: 530, aftLimit: 600 },
    ),
  ),
  createCase(
    'negative-arms',
    buildCustomReport(
      [
        { label: 'Nose jack', arm: -2400, gross: 40 },
        { label: 'Left jack', arm: -95, gross: 600 },
        { label: 'Right jack', arm: -90, gross: 610 },
      ],
      { aftLimit: -120 },
    ),
  ),
  createCase(
    'six-points',
    buildCustomReport(
      [
        { label: 'Nose jack', arm: -1200, gross: 8000 },
        { label: 'Left forward wing jack', arm: 5200, gross: 19000 },
        { label: 'Right forward wing jack', arm: 5210, gross: 19050 },
        { label: 'Left aft wing jack', arm: 5900, gross: 17000 },
        { label: 'Right aft wing jack', arm: 5900, gross: 17100 },
        { label: 'Tail steady', arm: 14000, gross: 900 },
      ],
      { lemac: 4100, macLength: 2300, fwdLimit: 4500, aftLimit: 4900 },
    ),
  ),
];

const OVERFLOW_CASES = [
  ...PAPER_SIZES.map((paperSize) =>
    createCase(
      `long-remarks-${paperSize}`,
      buildCessnaReport({ paperSize }, { remarks: LONG_REMARKS }),
      ALL_IMAGES,
    ),
  ),
  createCase(
    'thirty-corrections',
    buildCessnaReport(
      {},
      {
        corrections: Array.from({ length: MAX_CORRECTION_COUNT }, (_, index) =>
          buildCorrection({ action: 'add', label: `Item ${index + 1}`, arm: 10 + index }),
        ),
      },
    ),
    ALL_IMAGES,
  ),
  createCase(
    'unbroken-text',
    buildCessnaReport(
      { companyName: UNBROKEN_LINE, signerName: UNBROKEN_LINE, language: 'fr' },
      {
        unitSystem: 'metric',
        registration: UNBROKEN_LINE,
        operator: UNBROKEN_LINE,
        remarks: 'W'.repeat(MAX_NOTE_LENGTH),
        corrections: [buildCorrection({ label: UNBROKEN_LINE })],
      },
    ),
    { logo: createBitmap(400, 40, 120), photos: [createBitmap(400, 60, 170)] },
  ),
  createCase(
    'unbroken-point-labels',
    buildCustomReport(
      [0, 500, 1000].map((arm) => ({ label: UNBROKEN_LINE, arm, gross: 100 })),
      { datumNote: 'W'.repeat(MAX_NOTE_LENGTH), levellingNote: 'Spirit level on the sill' },
    ),
  ),
];

const RECORD_CASES = [
  createCase(
    'markup-as-text',
    buildCessnaReport(
      {},
      { registration: 'TC/İ%_1', operator: 'A & B "Air"', remarks: '<img src=x>' },
    ),
  ),
  createCase(
    'warnings',
    buildCessnaReport({}, { fuelState: 'unusableOnly', oilState: 'drained' }, [
      buildScale({ calibrationDueOn: '2026-12-31' }),
      buildScale({ id: 'b', name: 'Platform B', serialNumber: '', calibrationDueOn: null }),
    ]),
    { logo: null, photos: [null, createBitmap(240, 180, 170)] },
  ),
  createCase('copy', buildCessnaReport({ paperSize: 'letter', decimals: 2 }), ALL_IMAGES, {
    language: 'fr',
    unitSystem: 'metric',
    issuedAt: new Date(2027, 8, 20).getTime(),
  }),
];

export const PDF_CASES = [...USUAL_PDF_CASES, ...DRAWING_CASES, ...OVERFLOW_CASES, ...RECORD_CASES];
