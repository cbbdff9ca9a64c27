import {
  convertFormToCorrection,
  createCorrectionForm,
  putCorrection,
  validateCorrectionForm,
  type CorrectionForm,
} from './correction-form';
import { findFluidMismatches, getStandardDensity, type CorrectionProposal } from './corrections';
import { FUEL_TYPES, type Correction, type Weighing } from './weighing';

/**
 * The valid corrections that need no typing: one per fuel type for a volume, since the fuel type
 * has no default, one for a weight, and none when the template lacks a figure.
 */
export function completeProposal(
  proposal: CorrectionProposal,
  weighing: Weighing,
): Omit<Correction, 'id'>[] {
  const form = createCorrectionForm('', weighing, proposal);
  const forms: CorrectionForm[] =
    form.amountType === 'weight'
      ? [form]
      : FUEL_TYPES.map((fuelType) => ({
          ...form,
          fuelType,
          density: getStandardDensity(fuelType, weighing),
        }));
  return forms
    .filter((candidate) => Object.keys(validateCorrectionForm(candidate, weighing)).length === 0)
    .flatMap((candidate) => convertFormToCorrection(candidate) ?? []);
}

/** Does nothing once that correction exists, so that a double tap cannot apply it twice. */
export function applyProposal(weighing: Weighing, correction: Correction): Weighing {
  const isMissing = findFluidMismatches(weighing).missing.some(
    ({ kind }) => kind === correction.kind,
  );
  return isMissing ? putCorrection(weighing, correction) : weighing;
}
