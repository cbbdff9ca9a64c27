import { getArmsMeasurementTime } from '@/domain/arms';
import { toLocalDate, toLocalDateTime } from '@/domain/local-date';
import {
  getPerformedOn,
  type PrintedDetails,
  type Result,
  type SavedReport,
} from '@/domain/report';
import type { Scale } from '@/domain/scale';
import { findReadingScale } from '@/domain/scale-assignment';
import type { Settings } from '@/domain/settings';
import { calculateResultChange } from '@/domain/supersession';
import type { Reading, Weighing } from '@/domain/weighing';
import { calculateResult } from '@/domain/weighing-result';
import { markSaved } from '@/domain/weighing-transitions';

import { createPdfFileName, getReportDirectory } from './report-paths';

export interface ReportInputs {
  id: string;
  number: string;
  createdAt: number;
  settings: Settings;
  /** The remembered scales; only those that a reading names are kept. */
  scales: readonly Scale[];
  /** The aircraft's previous report. It is superseded unless the user unlinked it. */
  previousReport: SavedReport | null;
}

/** Freezes a captured weighing with everything that its report prints. */
export function createSavedReport(capturedWeighing: Weighing, inputs: ReportInputs): SavedReport {
  const { id, number, createdAt, settings, scales } = inputs;
  const weighing = markSaved(capturedWeighing);
  const result = calculateResult(weighing);
  if (result === null) throw new Error(`Weighing ${weighing.id} has no result`);

  const armsMeasuredAt = getArmsMeasurementTime(weighing);
  const { language, decimals, paperSize, companyName, signerName, signerLicenceNumber } = settings;
  const supersededReport = weighing.supersedesPrevious ? inputs.previousReport : null;
  const printedDetails: PrintedDetails = {
    presentation: { language, unitSystem: weighing.unitSystem, decimals, paperSize },
    performedAtLocal: toLocalDateTime(weighing.performedAt),
    armsMeasuredOn: armsMeasuredAt === null ? null : toLocalDate(armsMeasuredAt),
    companyName,
    signerName,
    signerLicenceNumber,
    scales: weighing.readings.map((reading) => getScaleDetails(reading, scales)),
    superseded: supersededReport && getSupersededDetails(supersededReport, weighing, result),
  };
  const report = {
    id,
    number,
    pdfUri: `${getReportDirectory(id)}/${createPdfFileName([weighing.registration, number])}`,
    logoUri: settings.logoUri,
    supersedesReportId: supersededReport?.report.id ?? null,
    printedDetails,
    createdAt,
  };
  return { report, weighing, result };
}

function getScaleDetails(
  reading: Reading,
  scales: readonly Scale[],
): PrintedDetails['scales'][number] {
  const scale = findReadingScale(reading, scales);
  if (scale === undefined) return null;
  const { name, serialNumber, calibrationDueOn } = scale;
  return { name, serialNumber, calibrationDueOn };
}

function getSupersededDetails(
  supersededReport: SavedReport,
  weighing: Weighing,
  result: Result,
): PrintedDetails['superseded'] {
  return {
    number: supersededReport.report.number,
    performedOn: getPerformedOn(supersededReport.report),
    change: calculateResultChange(result, weighing.templateSnapshot, supersededReport),
  };
}
