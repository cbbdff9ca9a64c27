export interface Load {
  weight: number;
  arm: number;
}

export interface Balance {
  totalWeight: number;
  totalMoment: number;
  cgLength: number;
}

/** Loads that cancel exactly in decimal can leave this much in binary floating point. */
export const WEIGHT_TOLERANCE = 1e-9;

export function calculateMoment(load: Load): number {
  return load.weight * load.arm;
}

/** Returns null unless the total weight is positive. */
export function calculateBalance(loads: readonly Load[]): Balance | null {
  const totalWeight = loads.reduce((sum, load) => sum + load.weight, 0);
  const totalMoment = loads.reduce((sum, load) => sum + calculateMoment(load), 0);
  const isDefined = totalWeight > WEIGHT_TOLERANCE && Number.isFinite(totalMoment);
  return isDefined ? { totalWeight, totalMoment, cgLength: totalMoment / totalWeight } : null;
}

export function calculatePercentMac(
  cgLength: number,
  chord: { lemac: number | null; macLength: number | null },
): number | null {
  const { lemac, macLength } = chord;
  if (lemac === null || macLength === null || macLength <= 0) return null;
  return ((cgLength - lemac) / macLength) * 100;
}
