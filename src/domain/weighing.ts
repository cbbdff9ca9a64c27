import { z } from 'zod';

import { localizedTextSchema } from './language';
import {
  MAX_POINT_COUNT,
  MIN_POINT_COUNT,
  POINT_POSITIONS,
  templateSnapshotSchema,
} from './template';
import { UNIT_SYSTEMS } from './units';

export const MAX_PHOTO_COUNT = 3;
export const MAX_CORRECTION_COUNT = 30;

export const WEIGHING_STATES = ['draft', 'captured', 'saved'] as const;

/** The screen on which an unfinished weighing resumes. */
export const WEIGHING_STEPS = ['details', 'scales', 'live', 'edit', 'result'] as const;
export type WeighingStep = (typeof WEIGHING_STEPS)[number];

export const FUEL_STATES = ['unusableOnly', 'drained', 'full', 'partial'] as const;
export type FuelState = (typeof FUEL_STATES)[number];

export const OIL_STATES = ['full', 'drained'] as const;

export const READING_SOURCES = ['scale', 'manual'] as const;

export const CORRECTION_KINDS = ['usableFuel', 'unusableFuel', 'oil', 'item'] as const;
export type CorrectionKind = (typeof CORRECTION_KINDS)[number];

export const CORRECTION_ACTIONS = ['remove', 'add'] as const;
export type CorrectionAction = (typeof CORRECTION_ACTIONS)[number];

export const FUEL_TYPES = ['avgas', 'jetA1'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

/** One per weighing point, from the start of the weighing. */
const readingSchema = z.object({
  id: z.string(),
  pointLabel: localizedTextSchema,
  position: z.enum(POINT_POSITIONS),
  arm: z.number().nullable(),
  /** For a manual reading, the scale whose display it was read from. */
  scaleId: z.string().nullable(),
  source: z.enum(READING_SOURCES),
  /** Null until the weight is typed or captured. */
  gross: z.number().nullable(),
  tare: z.number(),
});
export type Reading = z.infer<typeof readingSchema>;

const correctionAmountSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('weight'), weight: z.number() }),
  z.object({ type: z.literal('volume'), volume: z.number(), density: z.number() }),
]);
export type CorrectionAmount = z.infer<typeof correctionAmountSchema>;

const correctionSchema = z.object({
  id: z.string(),
  kind: z.enum(CORRECTION_KINDS),
  action: z.enum(CORRECTION_ACTIONS),
  /** May be empty for a fluid, which is then named by its kind. */
  label: z.string(),
  arm: z.number(),
  /** Always positive; `action` carries the sign. */
  amount: correctionAmountSchema,
  fuelType: z.enum(FUEL_TYPES).nullable(),
});
export type Correction = z.infer<typeof correctionSchema>;

const photoSchema = z.object({
  id: z.string(),
  /** Relative to the document directory. */
  fileUri: z.string(),
  takenAt: z.number(),
});
export type Photo = z.infer<typeof photoSchema>;

/** Figures are in `templateSnapshot.unitSystem`; timestamps are epoch milliseconds. */
export const weighingSchema = z.object({
  id: z.string(),
  templateId: z.string(),
  templateSnapshot: templateSnapshotSchema,
  state: z.enum(WEIGHING_STATES),
  step: z.enum(WEIGHING_STEPS),
  /** The display units. */
  unitSystem: z.enum(UNIT_SYSTEMS),
  registration: z.string(),
  serial: z.string(),
  operator: z.string(),
  location: z.string(),
  performedAt: z.number(),
  equipmentRef: z.string(),
  fuelState: z.enum(FUEL_STATES).nullable(),
  oilState: z.enum(OIL_STATES).nullable(),
  remarks: z.string(),
  /** Null while the arms are the template's. */
  armsMeasuredAt: z.number().nullable(),
  manuallyEdited: z.boolean(),
  /** False once the user unlinks the report that this one would supersede. */
  supersedesPrevious: z.boolean(),
  readings: z.array(readingSchema).min(MIN_POINT_COUNT).max(MAX_POINT_COUNT),
  corrections: z.array(correctionSchema).max(MAX_CORRECTION_COUNT),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Weighing = z.infer<typeof weighingSchema>;
