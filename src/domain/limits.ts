export const LIMIT_STATUSES = ['within', 'forward', 'aft', 'unknown'] as const;
export type LimitStatus = (typeof LIMIT_STATUSES)[number];

export interface Limits {
  fwdLimit: number | null;
  aftLimit: number | null;
}

/** The distance from the CG to the nearer limit. */
export interface LimitMargin {
  limit: 'forward' | 'aft';
  side: 'inside' | 'on' | 'outside';
  distance: number;
}

/** Floating-point error only, in length units: a CG exactly on a limit is within it. */
const LENGTH_TOLERANCE = 1e-9;

export function getLimitMargin(cgLength: number, limits: Limits): LimitMargin | null {
  const { fwdLimit, aftLimit } = limits;
  if (fwdLimit === null || aftLimit === null || !Number.isFinite(cgLength)) return null;

  const forwardMargin = cgLength - fwdLimit;
  const aftMargin = aftLimit - cgLength;
  const limit = forwardMargin <= aftMargin ? 'forward' : 'aft';
  const margin = Math.min(forwardMargin, aftMargin);
  if (Math.abs(margin) <= LENGTH_TOLERANCE) return { limit, side: 'on', distance: 0 };
  return { limit, side: margin > 0 ? 'inside' : 'outside', distance: Math.abs(margin) };
}

export function getLimitStatus(cgLength: number, limits: Limits): LimitStatus {
  const margin = getLimitMargin(cgLength, limits);
  if (margin === null) return 'unknown';
  return margin.side === 'outside' ? margin.limit : 'within';
}
