import { formatQuantity, type Figure, type FigureFormat } from '@/domain/format-quantity';
import type { LiveScale } from '@/domain/live-scale';
import { convertScaleWeight } from '@/domain/units';

/** The scale's own weight, before any tare; null unless the scale is live. */
export function formatLiveWeight(liveScale: LiveScale, format: FigureFormat): Figure | null {
  if (liveScale.status !== 'live') return null;
  const weight = convertScaleWeight(liveScale.weight, liveScale.unit, format.storedUnitSystem);
  return formatQuantity(weight, 'weight', format);
}
