import { z } from 'zod';

import { getCorrectionLoad, getStandardDensity, type CorrectionProposal } from './corrections';
import { getMaxPointWeight } from './net-weight';
import { isFiniteNumber } from './parse-decimal';
import { MAX_LINE_LENGTH, normalizeLine } from './text';
import { convertQuantity } from './units';
import type { Correction, CorrectionKind, Weighing } from './weighing';
import { calculateResult } from './weighing-result';

/** Wider than any fuel or oil, and narrow enough to catch a density typed in the other units. */
export const DENSITY_RANGE_KG_PER_LITRE = { min: 0.5, max: 1.5 };

/** Figures are in template units. A blank is null, and unparseable text is NaN. */
export interface CorrectionForm extends Pick<
  Correction,
  'id' | 'kind' | 'action' | 'label' | 'fuelType'
> {
  amountType: Correction['amount']['type'];
  weight: number | null;
  volume: number | null;
  density: number | null;
  arm: number | null;
}

/** Translation keys by field. */
type FormErrors = Partial<Record<keyof CorrectionForm, string>>;

export function isFuelKind(kind: CorrectionKind): boolean {
  return kind === 'usableFuel' || kind === 'unusableFuel';
}

/** With no `proposal`, the form starts as the removal of an item. */
export function createCorrectionForm(
  id: string,
  weighing: Weighing,
  proposal?: CorrectionProposal,
): CorrectionForm {
  const form: CorrectionForm = {
    id,
    kind: 'item',
    action: 'remove',
    label: '',
    amountType: 'weight',
    weight: null,
    volume: null,
    fuelType: null,
    density: null,
    arm: null,
  };
  if (proposal === undefined) return form;
  const amountType = proposal.weight === null ? 'volume' : 'weight';
  return { ...changeCorrectionKind(form, proposal.kind, weighing), ...proposal, amountType };
}

/** A density belongs to its fluid, so it is never carried from one kind to another. */
export function changeCorrectionKind(
  form: CorrectionForm,
  kind: CorrectionKind,
  weighing: Weighing,
): CorrectionForm {
  if (isFuelKind(kind) && isFuelKind(form.kind)) return { ...form, kind };
  const density = kind === 'oil' ? getStandardDensity('oil', weighing) : null;
  return {
    ...form,
    kind,
    density,
    fuelType: null,
    amountType: kind === 'item' ? 'weight' : form.amountType,
  };
}

export function convertCorrectionToForm({ amount, ...correction }: Correction): CorrectionForm {
  const { type: amountType, ...figures } = amount;
  return { ...correction, weight: null, volume: null, density: null, amountType, ...figures };
}

/** Returns null while the arm or a figure of the amount is missing. */
export function convertFormToCorrection(form: CorrectionForm): Correction | null {
  const { id, kind, action, arm, weight, volume, density } = form;
  if (!isFiniteNumber(arm)) return null;
  const correction = { id, kind, action, arm, label: normalizeLine(form.label) };
  if (form.amountType === 'weight') {
    return isFiniteNumber(weight)
      ? { ...correction, amount: { type: 'weight', weight }, fuelType: null }
      : null;
  }
  if (!isFiniteNumber(volume) || !isFiniteNumber(density)) return null;
  const fuelType = isFuelKind(kind) ? form.fuelType : null;
  return { ...correction, amount: { type: 'volume', volume, density }, fuelType };
}

/** Replaces the correction with the same id, or appends it. */
export function putCorrection(weighing: Weighing, correction: Correction): Weighing {
  const isNew = weighing.corrections.every(({ id }) => id !== correction.id);
  const corrections = isNew
    ? [...weighing.corrections, correction]
    : weighing.corrections.map((other) => (other.id === correction.id ? correction : other));
  return { ...weighing, corrections };
}

export function removeCorrection(weighing: Weighing, correctionId: string): Weighing {
  return { ...weighing, corrections: weighing.corrections.filter(({ id }) => id !== correctionId) };
}

export function createCorrectionSchema(
  weighing: Weighing,
): z.ZodType<CorrectionForm, CorrectionForm> {
  return z.custom<CorrectionForm>().superRefine((form, context) => {
    for (const [field, message] of Object.entries(validateCorrectionForm(form, weighing))) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

export function validateCorrectionForm(form: CorrectionForm, weighing: Weighing): FormErrors {
  const errors: FormErrors = {};
  const label = normalizeLine(form.label);
  if (form.kind === 'item' && label === '') errors.label = 'corrections.errors.labelRequired';
  if (label.length > MAX_LINE_LENGTH) errors.label = 'common.tooLong';
  if (!isFiniteNumber(form.arm)) errors.arm = 'common.required';

  if (form.amountType === 'volume') {
    if (isFuelKind(form.kind) && form.fuelType === null)
      errors.fuelType = 'corrections.errors.fuelTypeRequired';
    if (!isDensityPlausible(form.density, weighing)) errors.density = 'corrections.errors.density';
  }
  // A wrong density makes the weight meaningless, so only its own error is shown.
  const amountError = findAmountError(errors.density ? { ...form, density: null } : form, weighing);
  return amountError === null ? errors : { ...errors, [form.amountType]: amountError };
}

function findAmountError(form: CorrectionForm, weighing: Weighing): string | null {
  const amount = form[form.amountType];
  if (!isFiniteNumber(amount)) return 'common.required';
  if (amount <= 0) return 'corrections.errors.notPositive';

  const correction = convertFormToCorrection(form);
  if (correction === null) return null;
  if (calculateResult(putCorrection(weighing, correction)) === null)
    return 'corrections.errors.leavesNoWeight';
  const maxWeight = getMaxPointWeight(weighing.templateSnapshot.unitSystem);
  return Math.abs(getCorrectionLoad(correction).weight) > maxWeight
    ? 'corrections.errors.tooHeavy'
    : null;
}

function isDensityPlausible(density: number | null, weighing: Weighing): boolean {
  if (!isFiniteNumber(density)) return false;
  const { min, max } = DENSITY_RANGE_KG_PER_LITRE;
  const metricDensity = convertQuantity(
    density,
    'density',
    weighing.templateSnapshot.unitSystem,
    'metric',
  );
  return metricDensity >= min && metricDensity <= max;
}
