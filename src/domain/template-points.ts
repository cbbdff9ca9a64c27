import type { GearType, PointPosition } from './template';
import type { PointFormValues } from './template-validation';

/** The usual label of each position, in the user's language. */
export type StandardLabels = Record<PointPosition, string>;

const GEAR_POSITIONS: Record<GearType, readonly PointPosition[]> = {
  tricycle: ['nose', 'left', 'right'],
  tailwheel: ['left', 'right', 'tail'],
};

function createPoint(position: PointPosition, labels: StandardLabels): PointFormValues {
  return { label: labels[position], position, arm: null };
}

export function createGearPoints(gearType: GearType, labels: StandardLabels): PointFormValues[] {
  return GEAR_POSITIONS[gearType].map((position) => createPoint(position, labels));
}

/** The wheel that the gear still lacks, or else a point in no standard position. */
export function createNextPoint(
  points: readonly PointFormValues[],
  gearType: GearType,
  labels: StandardLabels,
): PointFormValues {
  const missingPosition = GEAR_POSITIONS[gearType].find(
    (position) => !points.some((point) => point.position === position),
  );
  return createPoint(missingPosition ?? 'other', labels);
}

/** A label that the user typed is kept; a standard or blank one follows the position. */
export function changePosition(
  point: PointFormValues,
  position: PointPosition,
  labels: StandardLabels,
): PointFormValues {
  const hasOwnLabel = point.label !== '' && point.label !== labels[point.position];
  return { ...point, position, label: hasOwnLabel ? point.label : labels[position] };
}

/** Turns the nose point into the tail point or the reverse, and loses nothing that was typed. */
export function adaptPointsToGear(
  points: readonly PointFormValues[],
  gearType: GearType,
  labels: StandardLabels,
): PointFormValues[] {
  const isTricycle = gearType === 'tricycle';
  const [from, to] = isTricycle ? (['tail', 'nose'] as const) : (['nose', 'tail'] as const);
  const point = points.find(({ position }) => position === from);
  if (point === undefined || points.some(({ position }) => position === to)) return [...points];

  const otherPoints = points.filter((candidate) => candidate !== point);
  const movedPoint = changePosition(point, to, labels);
  return isTricycle ? [movedPoint, ...otherPoints] : [...otherPoints, movedPoint];
}
