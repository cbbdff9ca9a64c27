import { calculateBalance } from './balance';
import { findOverdueScales } from './calibration';
import type { Scale } from './scale';
import type { PointPosition } from './template';
import { convertQuantity, type UnitSystem } from './units';
import type { Reading, Weighing } from './weighing';
import { getPointLoads, type PointLoad } from './weighing-result';

/** An empty scale drifts, so anything lighter counts as reading 0. */
const ZERO_BAND_KG = 0.5;
const MAX_LATERAL_DIFFERENCE_RATIO = 0.1;
const MAX_UNCONFIRMED_ZERO_LOAD_KG = 20;

export type CaptureWarning =
  | { type: 'zeroPoint'; reading: Reading; net: number }
  | { type: 'lateralImbalance'; left: number; right: number }
  | { type: 'aboveMaxWeight'; totalWeight: number; maxTakeoffWeight: number }
  | { type: 'doubleTare'; reading: Reading }
  | { type: 'calibrationOverdue'; scaleName: string; dueOn: string };

/**
 * What the user must confirm before `weighing`'s readings are kept. `netModeScaleIds` are the
 * scales whose indicator has already subtracted its own tare.
 */
export function findCaptureWarnings(
  weighing: Weighing,
  scales: readonly Scale[],
  netModeScaleIds: readonly string[],
): CaptureWarning[] {
  const pointLoads = getPointLoads(weighing) ?? [];
  return [
    ...findZeroPoints(pointLoads, weighing.templateSnapshot.unitSystem),
    ...findLateralImbalance(pointLoads),
    ...findExcessWeight(pointLoads, weighing.templateSnapshot.maxTakeoffWeight),
    ...findDoubleTares(weighing.readings, netModeScaleIds),
    ...findOverdueCalibrations(weighing, scales),
  ];
}

/** Zeroing or taring this much usually means that the aircraft is already on the scale. */
export function isLoadSignificant(gross: number, unitSystem: UnitSystem): boolean {
  return (
    convertQuantity(Math.abs(gross), 'weight', unitSystem, 'metric') > MAX_UNCONFIRMED_ZERO_LOAD_KG
  );
}

function findZeroPoints(
  pointLoads: readonly PointLoad[],
  unitSystem: UnitSystem,
): CaptureWarning[] {
  const zeroBand = convertQuantity(ZERO_BAND_KG, 'weight', 'metric', unitSystem);
  return pointLoads
    .filter(({ weight }) => weight < zeroBand)
    .map(({ reading, weight }) => ({ type: 'zeroPoint', reading, net: weight }));
}

/** The two sides may differ by a tenth of their mean. */
function findLateralImbalance(pointLoads: readonly PointLoad[]): CaptureWarning[] {
  const sumSide = (position: PointPosition): number | null => {
    const sideLoads = pointLoads.filter(({ reading }) => reading.position === position);
    return sideLoads.length > 0 ? sideLoads.reduce((sum, { weight }) => sum + weight, 0) : null;
  };
  const left = sumSide('left');
  const right = sumSide('right');
  if (left === null || right === null) return [];
  const maxDifference = (MAX_LATERAL_DIFFERENCE_RATIO * (left + right)) / 2;
  return Math.abs(left - right) > maxDifference ? [{ type: 'lateralImbalance', left, right }] : [];
}

/** Usually pounds typed as kilograms, which leaves the CG unchanged and its badge green. */
function findExcessWeight(
  pointLoads: readonly PointLoad[],
  maxTakeoffWeight: number | null,
): CaptureWarning[] {
  const totalWeight = calculateBalance(pointLoads)?.totalWeight ?? 0;
  if (maxTakeoffWeight === null || totalWeight <= maxTakeoffWeight) return [];
  return [{ type: 'aboveMaxWeight', totalWeight, maxTakeoffWeight }];
}

function findDoubleTares(
  readings: readonly Reading[],
  netModeScaleIds: readonly string[],
): CaptureWarning[] {
  return readings
    .filter(({ source, tare }) => source === 'scale' && tare !== 0)
    .filter(({ scaleId }) => scaleId !== null && netModeScaleIds.includes(scaleId))
    .map((reading) => ({ type: 'doubleTare', reading }));
}

function findOverdueCalibrations(weighing: Weighing, scales: readonly Scale[]): CaptureWarning[] {
  return findOverdueScales(weighing, scales).map(({ name, calibrationDueOn }) => ({
    type: 'calibrationOverdue',
    scaleName: name,
    dueOn: calibrationDueOn,
  }));
}
