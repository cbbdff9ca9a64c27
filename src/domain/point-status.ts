import { calculateBalance, type Balance } from './balance';
import type { LiveScale } from './live-scale';
import { calculateNetWeight, validateNetWeight, type NetWeightError } from './net-weight';
import { convertScaleWeight, type UnitSystem } from './units';
import type { Reading, Weighing } from './weighing';

type WeightlessStatus = 'unassigned' | 'empty' | 'connecting' | 'lost' | 'overload' | 'underload';

/** What a weighing point shows now. Weights are in template units. */
export type PointState =
  | { status: WeightlessStatus }
  | { status: 'stable' | 'unstable' | 'typed' | NetWeightError; gross: number; net: number };

export type BlockingStatus = Exclude<PointState['status'], 'stable' | 'typed'>;

export function getTypedPointState(reading: Reading, unitSystem: UnitSystem): PointState {
  if (reading.gross === null) return { status: 'empty' };
  return createWeightState('typed', reading.gross, reading.tare, unitSystem);
}

/** A scale point takes its weight from `liveScale` alone, never from an earlier capture. */
export function getPointState(
  reading: Reading,
  liveScale: LiveScale | undefined,
  unitSystem: UnitSystem,
): PointState {
  if (reading.source === 'manual') return getTypedPointState(reading, unitSystem);
  if (reading.scaleId === null) return { status: 'unassigned' };
  if (liveScale?.status !== 'live') return { status: liveScale?.status ?? 'connecting' };

  const gross = convertScaleWeight(liveScale.weight, liveScale.unit, unitSystem);
  return createWeightState(
    liveScale.isStable ? 'stable' : 'unstable',
    gross,
    reading.tare,
    unitSystem,
  );
}

export function getPointStates(
  weighing: Weighing,
  liveScales: Readonly<Record<string, LiveScale | undefined>>,
): PointState[] {
  const { unitSystem } = weighing.templateSnapshot;
  return weighing.readings.map((reading) =>
    getPointState(reading, liveScales[reading.scaleId ?? ''], unitSystem),
  );
}

function createWeightState(
  status: 'stable' | 'unstable' | 'typed',
  gross: number,
  tare: number,
  unitSystem: UnitSystem,
): PointState {
  const net = calculateNetWeight(gross, tare);
  return { status: validateNetWeight(net, unitSystem) ?? status, gross, net };
}

/** The running total. Null unless every point has an arm and a valid weight. */
export function calculateLiveBalance(
  readings: readonly Reading[],
  states: readonly PointState[],
): Balance | null {
  const loads = readings.flatMap(({ arm }, index) => {
    const state = states[index];
    const hasValidWeight =
      state?.status === 'stable' || state?.status === 'unstable' || state?.status === 'typed';
    return hasValidWeight && arm !== null ? [{ weight: state.net, arm }] : [];
  });
  return loads.length === readings.length ? calculateBalance(loads) : null;
}

/** The point that prevents Capture. One that needs action comes before one that is settling. */
export function findBlockingPoint(
  states: readonly PointState[],
): { index: number; status: BlockingStatus } | null {
  const blockingPoints = states.flatMap(({ status }, index) =>
    status === 'stable' || status === 'typed' ? [] : [{ index, status }],
  );
  return blockingPoints.find(({ status }) => status !== 'unstable') ?? blockingPoints[0] ?? null;
}

/** The gross weights to capture, or null while any point prevents Capture. */
export function getCapturableWeights(states: readonly PointState[]): number[] | null {
  if (findBlockingPoint(states) !== null) return null;
  return states.flatMap((state) => ('gross' in state ? [state.gross] : []));
}
