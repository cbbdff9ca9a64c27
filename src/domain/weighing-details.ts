import { z } from 'zod';

import { MAX_LINE_LENGTH, MAX_NOTE_LENGTH, normalizeLine, normalizeRegistration } from './text';
import type { Weighing } from './weighing';

// Messages are translation keys.
const lineSchema = z.string().max(MAX_LINE_LENGTH, 'common.tooLong');

export const detailsSchema = z.object({
  registration: lineSchema.refine(
    (text) => normalizeLine(text) !== '',
    'weighing.details.registrationRequired',
  ),
  serial: lineSchema,
  operator: lineSchema,
  location: lineSchema,
  equipmentRef: lineSchema,
  remarks: z.string().max(MAX_NOTE_LENGTH, 'common.tooLong'),
});
export type Details = z.infer<typeof detailsSchema>;

/** Stores the text even when it is invalid, so that a restart loses nothing typed. */
export function setDetails(weighing: Weighing, details: Details): Weighing {
  return {
    ...weighing,
    registration: normalizeRegistration(details.registration),
    serial: normalizeLine(details.serial),
    operator: normalizeLine(details.operator),
    location: normalizeLine(details.location),
    equipmentRef: normalizeLine(details.equipmentRef),
    remarks: details.remarks.trim(),
  };
}

export function getDetails(weighing: Weighing): Details {
  const { registration, serial, operator, location, equipmentRef, remarks } = weighing;
  return { registration, serial, operator, location, equipmentRef, remarks };
}

export function hasCompleteDetails(weighing: Weighing): boolean {
  const hasAllArms = weighing.readings.every(({ arm }) => arm !== null);
  return hasAllArms && detailsSchema.safeParse(weighing).success;
}

/** True once the weighing has measured arms, or has left the first step. */
export function hasEnteredFigures(weighing: Weighing): boolean {
  return weighing.step !== 'details' || weighing.armsMeasuredAt !== null;
}

/** True when the user has chosen a template and typed nothing. */
export function isWeighingBlank(weighing: Weighing): boolean {
  const hasText = Object.values(getDetails(weighing)).some((text) => text !== '');

  return !hasText && !hasEnteredFigures(weighing) && weighing.photos.length === 0;
}
