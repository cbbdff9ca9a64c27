export interface TimedWeight {
  /** Epoch milliseconds. */
  time: number;
  weight: number;
}

const MAX_VARIATION_RATIO = 0.002;
const FLOATING_POINT_TOLERANCE = 1e-9;
/** Long enough for an indicator that sends one frame a second. */
const MAX_SAMPLE_GAP_MS = 1200;

/**
 * Keeps the samples of the last `durationMs` and the one before them, which proves that the window
 * is full. A gap, or a clock that moved backwards, restarts the window.
 */
export function appendToWindow(
  window: readonly TimedWeight[],
  sample: TimedWeight,
  durationMs: number,
): TimedWeight[] {
  const gapMs = sample.time - (window.at(-1)?.time ?? sample.time);
  if (gapMs < 0 || gapMs > MAX_SAMPLE_GAP_MS) return [sample];
  const samples = [...window, sample];
  const firstInsideIndex = samples.findIndex(({ time }) => time > sample.time - durationMs);
  return samples.slice(Math.max(firstInsideIndex - 1, 0));
}

/** True when the window spans `durationMs` and (max − min) ≤ 0.2 % of its mean. */
export function isWindowStable(window: readonly TimedWeight[], durationMs: number): boolean {
  const first = window[0];
  const last = window.at(-1);
  if (!first || !last || last.time - first.time < durationMs) return false;
  const weights = window.map(({ weight }) => weight);
  const mean = weights.reduce((sum, weight) => sum + weight, 0) / weights.length;
  const variation = Math.max(...weights) - Math.min(...weights);
  return variation <= Math.abs(mean) * MAX_VARIATION_RATIO + FLOATING_POINT_TOLERANCE;
}
