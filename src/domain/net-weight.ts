import { z } from 'zod';

import { WEIGHT_TOLERANCE } from './balance';
import { convertQuantity, type UnitSystem } from './units';

const MAX_POINT_WEIGHT_KG = 20_000;

export type NetWeightError = 'negativeNet' | 'tooHeavy';

export function getMaxPointWeight(unitSystem: UnitSystem): number {
  return convertQuantity(MAX_POINT_WEIGHT_KG, 'weight', 'metric', unitSystem);
}

export function calculateNetWeight(gross: number, tare: number): number {
  return gross - tare;
}

export function validateNetWeight(net: number, unitSystem: UnitSystem): NetWeightError | null {
  if (net < -WEIGHT_TOLERANCE) return 'negativeNet';
  return net <= getMaxPointWeight(unitSystem) + WEIGHT_TOLERANCE ? null : 'tooHeavy';
}

/** Validates a typed tare. Messages are translation keys. */
export function createTareSchema(unitSystem: UnitSystem): z.ZodObject<{ tare: z.ZodNumber }> {
  return z.object({
    tare: z
      .number('weighing.errors.tareRequired')
      .min(0, 'weighing.errors.tareNegative')
      .max(getMaxPointWeight(unitSystem), 'weighing.errors.tooHeavy'),
  });
}
