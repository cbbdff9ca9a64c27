import { z } from 'zod';

import { LIMIT_STATUSES } from './limits';
import { scaleSchema } from './scale';
import { settingsSchema } from './settings';
import { weighingSchema } from './weighing';

export const RESULT_KINDS = ['asWeighed', 'correctedWeight', 'emptyWeight'] as const;
export type ResultKind = (typeof RESULT_KINDS)[number];

/** The headline figures after corrections, unrounded, in the template's units. */
const resultSchema = z.object({
  kind: z.enum(RESULT_KINDS),
  totalWeight: z.number(),
  totalMoment: z.number(),
  cgLength: z.number(),
  cgPercentMac: z.number().nullable(),
  limitStatus: z.enum(LIMIT_STATUSES),
});
export type Result = z.infer<typeof resultSchema>;

const presentationSchema = settingsSchema.pick({
  language: true,
  unitSystem: true,
  decimals: true,
  paperSize: true,
});
export type Presentation = z.infer<typeof presentationSchema>;

const changeSchema = z.object({ weight: z.number(), cgLength: z.number() });
/** This result minus the superseded one, in this weighing's template units. */
export type ResultChange = z.infer<typeof changeSchema>;

/**
 * What a report prints beyond its weighing, frozen when it is saved. Dates are wall-clock text,
 * so that a copy issued in another time zone prints the same day.
 */
const printedDetailsSchema = z.object({
  presentation: presentationSchema,

  performedAtLocal: z.iso.datetime({ local: true }),
  armsMeasuredOn: z.iso.date().nullable(),
  companyName: z.string(),
  signerName: z.string(),
  signerLicenceNumber: z.string(),
  /** One entry per reading, in the same order; null when the reading names no scale. */
  scales: z.array(
    scaleSchema.pick({ name: true, serialNumber: true, calibrationDueOn: true }).nullable(),
  ),
  superseded: z
    .object({ number: z.string(), performedOn: z.iso.date(), change: changeSchema.nullable() })
    .nullable(),
});
export type PrintedDetails = z.infer<typeof printedDetailsSchema>;

const reportSchema = z.object({
  id: z.string(),
  /** A label such as `2027-003`, not a key: a restore can bring in a second report with it. */
  number: z.string(),
  /** `pdfUri` and `logoUri` are relative to the document directory. */
  pdfUri: z.string(),
  logoUri: z.string().nullable(),
  supersedesReportId: z.string().nullable(),
  printedDetails: printedDetailsSchema,
  createdAt: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

export const savedReportSchema = z.object({
  report: reportSchema,
  weighing: weighingSchema,
  result: resultSchema,
});
export type SavedReport = z.infer<typeof savedReportSchema>;

export function formatReportNumber(year: number, sequence: number): string {
  return `${year}-${String(sequence).padStart(3, '0')}`;
}

/** The day of the weighing as the report prints it, `yyyy-MM-dd`. */
export function getPerformedOn({ printedDetails }: Report): string {
  return printedDetails.performedAtLocal.slice(0, 'yyyy-MM-dd'.length);
}
