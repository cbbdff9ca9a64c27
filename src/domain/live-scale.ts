import type { ScaleUnit } from './units';

/** Only a scale that is delivering valid samples has a weight, so a stale one cannot be read. */
export type LiveScale =
  | { status: 'connecting' | 'lost' | 'overload' | 'underload' }
  | { status: 'live'; weight: number; unit: ScaleUnit; isStable: boolean; isNet: boolean };

export const LOSS_TIMEOUT_MS = 2000;

/** True while the scale sends frames, even if they are out of range. */
export function isScaleResponding(liveScale: LiveScale | undefined): boolean {
  return liveScale !== undefined && !['connecting', 'lost'].includes(liveScale.status);
}
