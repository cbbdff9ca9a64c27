import { z } from 'zod';

import { savedReportSchema } from '@/domain/report';
import { scaleSchema } from '@/domain/scale';
import { settingsSchema } from '@/domain/settings';
import { brandSchema, templateSchema } from '@/domain/template';
import { weighingSchema, type Weighing } from '@/domain/weighing';
import { calculateResult } from '@/domain/weighing-result';

export const FORMAT_NAME = 'aplomb-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY = 'aplomb-manifest.json';
export const LIBRARY_ENTRY = 'records/library.json';

export function getBatchEntryName(batchIndex: number): string {
  return `records/weighings-${String(batchIndex + 1).padStart(4, '0')}.json`;
}

function isValidTimestamp(timestamp: number): boolean {
  return !Number.isNaN(new Date(timestamp).getTime());
}

function hasValidTimestamps(weighing: Weighing): boolean {
  const { performedAt, createdAt, updatedAt, armsMeasuredAt } = weighing;
  return [performedAt, createdAt, updatedAt, armsMeasuredAt ?? 0].every(isValidTimestamp);
}

/** The fields that every format version has. */
export const manifestHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int() });

export const manifestSchema = manifestHeaderSchema.extend({
  version: z.literal(FORMAT_VERSION),
  createdAt: z.number().refine(isValidTimestamp),
  partNumber: z.int().positive(),
  partCount: z.int().positive(),
  batchCount: z.int().nonnegative(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The records that weighings depend on. Every part repeats them. */
export const librarySchema = z
  .object({
    settings: settingsSchema,
    brands: z.array(brandSchema),
    templates: z.array(templateSchema),
    scales: z.array(scaleSchema),
    reportCounters: z.array(z.object({ year: z.int(), lastSequence: z.int().nonnegative() })),
  })
  .refine(({ brands, templates }) => {
    const brandIds = new Set(brands.map(({ id }) => id));
    return templates.every(({ brandId }) => brandIds.has(brandId));
  }, 'A template has an unknown brandId');
export type Library = z.infer<typeof librarySchema>;

export const batchSchema = z.object({
  reports: z.array(
    savedReportSchema.refine(
      ({ report, weighing }) =>
        weighing.state === 'saved' &&
        hasValidTimestamps(weighing) &&
        isValidTimestamp(report.createdAt) &&
        calculateResult(weighing) !== null,
    ),
  ),
  unfinishedWeighings: z.array(
    weighingSchema.refine((weighing) => weighing.state !== 'saved' && hasValidTimestamps(weighing)),
  ),
});
