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
