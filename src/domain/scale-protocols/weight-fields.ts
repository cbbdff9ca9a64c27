import { SCALE_UNITS } from '../units';
import type { ScaleFrame } from './scale-protocol';

const WEIGHT_PATTERN = /^ *([+-]?) *(\d{1,10}(?:[.,]\d{0,9})?|[.,]\d{1,9}) *$/;

interface WeightFields {
  weightField: string;
  unitField: string;
  isStable: boolean;
  mode: 'gross' | 'net' | null;
}

/** An unknown unit or a malformed number is an error: neither is ever guessed. */
export function parseWeightFields(fields: WeightFields): ScaleFrame {
  const unit = SCALE_UNITS.find((symbol) => symbol === fields.unitField.trim().toLowerCase());
  const [, sign, digits] = WEIGHT_PATTERN.exec(fields.weightField) ?? [];
  if (unit === undefined || digits === undefined) return { status: 'error' };
  const magnitude = Number(digits.replace(',', '.'));
  const weight = sign === '-' && magnitude > 0 ? -magnitude : magnitude;
  return { status: 'ok', weight, unit, isStable: fields.isStable, mode: fields.mode };
}
