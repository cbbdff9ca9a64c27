import { z } from 'zod';

import { LANGUAGES, localizedTextSchema, resolveText, type Language } from './language';
import { createSearchKey } from './text';
import { UNIT_SYSTEMS, type Quantity } from './units';

export const MIN_POINT_COUNT = 2;
export const MAX_POINT_COUNT = 6;

export const GEAR_TYPES = ['tricycle', 'tailwheel'] as const;
export type GearType = (typeof GEAR_TYPES)[number];

export const POINT_POSITIONS = ['nose', 'tail', 'left', 'right', 'other'] as const;
export type PointPosition = (typeof POINT_POSITIONS)[number];

export const LIMIT_BASES = ['emptyWeight', 'flight'] as const;
export type LimitBasis = (typeof LIMIT_BASES)[number];

export const ARM_BASES = ['published', 'nominal'] as const;

/** The optional numeric fields of a template. */
export const FIGURE_QUANTITIES = {
  lemac: 'length',
  macLength: 'length',
  fwdLimit: 'length',
  aftLimit: 'length',
  maxTakeoffWeight: 'weight',
  usableFuelArm: 'length',
  usableFuelVolume: 'volume',
  unusableFuelWeight: 'weight',
  unusableFuelArm: 'length',
} as const satisfies Record<string, Quantity>;
export type FigureName = keyof typeof FIGURE_QUANTITIES;
export const FIGURE_NAMES = Object.keys(FIGURE_QUANTITIES) as FigureName[];

export const brandSchema = z.object({
  id: z.string(),
  name: z.string(),
  isPredefined: z.boolean(),
  updatedAt: z.number(),
});
export type Brand = z.infer<typeof brandSchema>;

const weighingPointSchema = z.object({
  id: z.string(),
  label: localizedTextSchema,
  position: z.enum(POINT_POSITIONS),
  /** Null only in a predefined template whose maker requires the arm to be measured. */
  arm: z.number().nullable(),
});
export type WeighingPoint = z.infer<typeof weighingPointSchema>;

const templateSourceSchema = z.object({
  title: localizedTextSchema,
  url: z.string().nullable(),
  sourceType: z.enum(['primary', 'quoted', 'secondary']),
});
export type TemplateSource = z.infer<typeof templateSourceSchema>;

/** Figures are in `unitSystem`; timestamps are epoch milliseconds. */
export const templateSchema = z.object({
  id: z.string(),
  brandId: z.string(),
  /** The catalogue key of a predefined template. */
  key: z.string().nullable(),
  model: localizedTextSchema,
  isPredefined: z.boolean(),
  isHidden: z.boolean(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  gearType: z.enum(GEAR_TYPES),
  datumNote: localizedTextSchema,
  levellingNote: localizedTextSchema,
  points: z.array(weighingPointSchema).min(MIN_POINT_COUNT).max(MAX_POINT_COUNT),
  /** Null when the arms are the user's own or missing. */
  armBasis: z.enum(ARM_BASES).nullable(),
  lemac: z.number().nullable(),
  macLength: z.number().nullable(),
  fwdLimit: z.number().nullable(),
  aftLimit: z.number().nullable(),
  limitBasis: z.enum(LIMIT_BASES),
  limitNote: localizedTextSchema,
  maxTakeoffWeight: z.number().nullable(),
  usableFuelArm: z.number().nullable(),
  usableFuelVolume: z.number().nullable(),
  unusableFuelWeight: z.number().nullable(),
  unusableFuelArm: z.number().nullable(),
  sources: z.array(templateSourceSchema),
  createdAt: z.number(),
  updatedAt: z.number(),
});
export type Template = z.infer<typeof templateSchema>;

/** A template with its brand's name, as a weighing stores it. */
export const templateSnapshotSchema = templateSchema.extend({ brandName: z.string() });
export type TemplateSnapshot = z.infer<typeof templateSnapshotSchema>;

export function getAircraftName(template: TemplateSnapshot, language: Language): string {
  return `${template.brandName} ${resolveText(template.model, language)}`;
}

/**
 * Whether arms and CG positions carry over between two templates. With no datum description,
 * only the same template counts.
 */
export function hasSameDatum(first: Template, second: Template): boolean {
  return LANGUAGES.some((language) => {
    const firstKey = createSearchKey(resolveText(first.datumNote, language));
    const secondKey = createSearchKey(resolveText(second.datumNote, language));
    return firstKey === secondKey && (firstKey !== '' || first.id === second.id);
  });
}

/** What a list shows of a template. */
export type TemplateSummary = Pick<
  Template,
  'id' | 'brandId' | 'model' | 'isPredefined' | 'isHidden' | 'unitSystem' | 'gearType'
> & { pointCount: number };
