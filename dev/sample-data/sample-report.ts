import { toLocalDate, toLocalDateTime } from '@/domain/local-date';
import type { SavedReport } from '@/domain/report';
import type { Scale } from '@/domain/scale';
import { calculateResultChange } from '@/domain/supersession';
import type { Weighing } from '@/domain/weighing';
import { calculateResult } from '@/domain/weighing-result';
import { markSaved } from '@/domain/weighing-transitions';
import { STORAGE_DIRECTORIES } from '@/services/storage-directories';

const SAVE_DELAY_MS = 25 * 60_000;

interface SampleReportContext {
  id: string;
  number: string;
  scales: readonly Scale[];
  previous: SavedReport | null;
}

/** The record that saving a captured `weighing` leaves. Its PDF is not written. */
export function createSampleReport(weighing: Weighing, context: SampleReportContext): SavedReport {
  const { id, number, scales, previous } = context;
  const result = calculateResult(weighing);
  if (result === null) throw new Error(`Weighing ${weighing.id} has no result`);
  const { performedAt, armsMeasuredAt, readings, registration, templateSnapshot } = weighing;
  return {
    weighing: markSaved(weighing),
    result,
    report: {
      id,
      number,
      pdfUri: `${STORAGE_DIRECTORIES.reports}/${id}/${registration}_${number}.pdf`,
      logoUri: null,
      supersedesReportId: previous?.report.id ?? null,
      createdAt: performedAt + SAVE_DELAY_MS,
      printedDetails: {
        presentation: { language: 'en', unitSystem: 'metric', decimals: 1, paperSize: 'a4' },
        performedAtLocal: toLocalDateTime(performedAt),
        armsMeasuredOn: armsMeasuredAt === null ? null : toLocalDate(armsMeasuredAt),
        companyName: 'Sample Maintenance',
        signerName: 'Certifying staff',
        signerLicenceNumber: 'SAMPLE-0001',
        scales: readings.map(({ scaleId }) => {
          const scale = scales.find((candidate) => candidate.id === scaleId);
          if (scale === undefined) return null;
          const { name, serialNumber, calibrationDueOn } = scale;
          return { name, serialNumber, calibrationDueOn };
        }),
        superseded: previous && {
          number: previous.report.number,
          performedOn: toLocalDate(previous.weighing.performedAt),
          change: calculateResultChange(result, templateSnapshot, previous),
        },
      },
    },
  };
}
