import type { Reading, Weighing } from './weighing';
import { hasCompleteDetails } from './weighing-details';
import { calculateAsWeighedBalance, calculateResult } from './weighing-result';

type WeighingState = Weighing['state'];

export type ReadingChange = Partial<Pick<Reading, 'gross' | 'tare'>>;

function assertState(weighing: Weighing, ...expectedStates: WeighingState[]): void {
  if (!expectedStates.includes(weighing.state)) {
    throw new Error(
      `Weighing ${weighing.id} has state "${weighing.state}", expected ${expectedStates.join(' or ')}`,
    );
  }
}

function patchReading(weighing: Weighing, readingId: string, patch: Partial<Reading>): Weighing {
  const readings = weighing.readings.map((reading) =>
    reading.id === readingId ? { ...reading, ...patch } : reading,
  );
  return { ...weighing, readings };
}

function markCaptured(weighing: Weighing): Weighing {
  if (calculateAsWeighedBalance(weighing) === null) {
    throw new Error(`Weighing ${weighing.id} has an incomplete reading or no total weight`);
  }
  return { ...weighing, state: 'captured', step: 'result' };
}

/** True from Capture until Recapture, including while the captured values are being edited. */
export function hasCapturedValues(weighing: Weighing): boolean {
  return weighing.state === 'captured' || weighing.step === 'edit';
}

/** Recapture: scale points go live again; typed weights and tares stay. */
export function reopenWeighing(weighing: Weighing): Weighing {
  assertState(weighing, 'draft', 'captured');
  if (!hasCapturedValues(weighing)) return weighing;
  const readings = weighing.readings.map((reading) =>
    reading.source === 'scale' ? { ...reading, gross: null } : reading,
  );
  return { ...weighing, state: 'draft', step: 'live', readings };
}

/** Records the step to resume on. Revisiting an earlier step leaves captured values alone. */
export function setStep(weighing: Weighing, step: 'scales' | 'live'): Weighing {
  return hasCapturedValues(weighing) ? weighing : { ...weighing, step };
}

/** True while the weighing holds a weight that only weighing the aircraft again can replace. */
export function hasCapturedScaleWeights({ readings }: Weighing): boolean {
  return readings.some(({ source, gross }) => source === 'scale' && gross !== null);
}

/**
 * A change to a reading on Live weighing. It reopens a weighing that was already captured, except
 * that a change to a typed point is an edit when reopening would clear other points.
 */
export function updateReading(
  weighing: Weighing,
  readingId: string,
  patch: ReadingChange,
): Weighing {
  const isTyped = weighing.readings.some(
    ({ id, source }) => id === readingId && source === 'manual',
  );
  if (isTyped && hasCapturedScaleWeights(weighing)) {
    const draft = weighing.step === 'edit' ? weighing : beginEditing(weighing);
    return editReading(draft, readingId, patch);
  }
  return patchReading(reopenWeighing(weighing), readingId, patch);
}

/** Switches a point between its scale and a typed weight. A scale's value is never carried over. */
export function setReadingSource(
  weighing: Weighing,
  readingId: string,
  source: Reading['source'],
): Weighing {
  const reading = weighing.readings.find(({ id }) => id === readingId);
  if (reading?.source === source) return weighing;
  return patchReading(reopenWeighing(weighing), readingId, { source, gross: null });
}

/** One scale serves one live point, so it leaves any other. A change of scale resets the tare. */
export function assignScale(weighing: Weighing, readingId: string, scaleId: string): Weighing {
  const target = weighing.readings.find(({ id }) => id === readingId);
  if (target?.source === 'scale' && target.scaleId === scaleId) return weighing;

  const draft = reopenWeighing(weighing);
  const readings = draft.readings.map((reading): Reading => {
    if (reading.id === readingId) {
      const tare = reading.scaleId === scaleId ? reading.tare : 0;
      return { ...reading, source: 'scale', scaleId, gross: null, tare };
    }
    if (reading.scaleId !== scaleId) return reading;
    return { ...reading, scaleId: null, tare: reading.source === 'scale' ? 0 : reading.tare };
  });
  return { ...draft, readings };
}

/** Names the scale that a typed weight is read from. A live point that changes scale loses its tare. */
export function nameTypedScale(
  weighing: Weighing,
  readingId: string,
  scaleId: string | null,
): Weighing {
  const isScaleChanged = weighing.readings.some(
    (reading) =>
      reading.id === readingId &&
      reading.source === 'scale' &&
      scaleId !== null &&
      reading.scaleId !== scaleId,
  );
  const patch = isScaleChanged ? { scaleId, tare: 0 } : { scaleId };
  return patchReading(setReadingSource(weighing, readingId, 'manual'), readingId, patch);
}

/** `grossWeights` has one entry per reading, unrounded, in template units. */
export function captureWeighing(weighing: Weighing, grossWeights: readonly number[]): Weighing {
  assertState(weighing, 'draft', 'captured');
  const readings = weighing.readings.map((reading, index) => ({
    ...reading,
    gross: grossWeights[index] ?? null,
  }));
  const hasTypedReading = readings.some(({ source }) => source === 'manual');
  const manuallyEdited = weighing.manuallyEdited && hasTypedReading;
  return markCaptured({ ...weighing, readings, manuallyEdited });
}

export function beginEditing(weighing: Weighing): Weighing {
  assertState(weighing, 'captured');
  return { ...weighing, state: 'draft', step: 'edit' };
}

/** A manual correction of a captured value, which the report flags. */
export function editReading(weighing: Weighing, readingId: string, patch: ReadingChange): Weighing {
  assertState(weighing, 'draft');
  const edited = patchReading(weighing, readingId, patch);
  const hasChanged = edited.readings.some(
    ({ gross, tare }, index) =>
      gross !== weighing.readings[index]?.gross || tare !== weighing.readings[index]?.tare,
  );
  return hasChanged ? { ...edited, manuallyEdited: true } : weighing;
}

export function finishEditing(weighing: Weighing): Weighing {
  assertState(weighing, 'draft');
  return markCaptured(weighing);
}

export function markSaved(weighing: Weighing): Weighing {
  assertState(weighing, 'captured');
  if (!hasCompleteDetails(weighing)) {
    throw new Error(`Weighing ${weighing.id} has a missing or invalid detail`);
  }
  if (calculateResult(weighing) === null) {
    throw new Error(`Weighing ${weighing.id} has no result: its corrections leave no weight`);
  }
  return { ...weighing, state: 'saved' };
}

export function hasManualValues(weighing: Weighing): boolean {
  return weighing.manuallyEdited || weighing.readings.some(({ source }) => source === 'manual');
}
