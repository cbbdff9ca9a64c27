import { getScaleAddress, type Scale } from './scale';
import type { Reading, Weighing } from './weighing';
import {
  assignScale,
  hasCapturedValues,
  nameTypedScale,
  setReadingSource,
} from './weighing-transitions';

/** A position identifies a point across templates unless several points share it. */
function wasScaleLastAt(scale: Scale, readings: readonly Reading[], index: number): boolean {
  const position = readings[index]?.position;
  const isUnique = readings.filter((reading) => reading.position === position).length === 1;
  const isSamePoint = scale.lastPointIndex === index || (isUnique && position !== 'other');
  return scale.lastPosition === position && isSamePoint;
}

/** Undefined when the reading has no scale, or its scale was forgotten. */
export function findReadingScale(reading: Reading, scales: readonly Scale[]): Scale | undefined {
  return scales.find(({ id }) => id === reading.scaleId);
}

export function findUnassignedReadings(weighing: Weighing, scales: readonly Scale[]): Reading[] {
  return weighing.readings.filter(
    (reading) => reading.source === 'scale' && !findReadingScale(reading, scales),
  );
}

/** Returns each free scale to the point that it served last, if that point has none. */
export function proposeAssignments(weighing: Weighing, scales: readonly Scale[]): Weighing {
  if (hasCapturedValues(weighing)) return weighing;
  return findUnassignedReadings(weighing, scales).reduce((proposal, reading) => {
    const index = weighing.readings.indexOf(reading);
    const scale = scales.find(
      (candidate) =>
        wasScaleLastAt(candidate, weighing.readings, index) &&
        !proposal.readings.some(({ scaleId }) => scaleId === candidate.id),
    );
    if (!scale) return proposal;
    const attachScale = getScaleAddress(scale) ? assignScale : nameTypedScale;
    return attachScale(proposal, reading.id, scale.id);
  }, weighing);
}

/** Makes every point typed. A scale that was only proposed must not end up on the report. */
export function enableManualEntry(weighing: Weighing): Weighing {
  return weighing.readings
    .filter(({ source }) => source === 'scale')
    .reduce((updated, { id }) => nameTypedScale(updated, id, null), weighing);
}

/** Returns every point to the wifi scales, with no scale named. */
export function disableManualEntry(weighing: Weighing): Weighing {
  return weighing.readings.reduce(
    (updated, { id }) => setReadingSource(nameTypedScale(updated, id, null), id, 'scale'),
    weighing,
  );
}

/**
 * The records to store so that the next weighing proposes this assignment: the scales in use, and
 * those that they displaced.
 */
export function recordAssignments({ readings }: Weighing, scales: readonly Scale[]): Scale[] {
  return scales.flatMap((scale) => {
    const index = readings.findIndex(({ scaleId }) => scaleId === scale.id);
    const reading = readings[index];
    if (reading) return { ...scale, lastPosition: reading.position, lastPointIndex: index };
    // A scale that is read by eye also loses a point that has returned to the wifi scales.
    const isDisplaced = readings.some(
      ({ scaleId, source }, otherIndex) =>
        (scaleId !== null || (source === 'scale' && getScaleAddress(scale) === null)) &&
        wasScaleLastAt(scale, readings, otherIndex),
    );
    return isDisplaced ? { ...scale, lastPosition: null, lastPointIndex: null } : [];
  });
}
