import type { ZeroResult } from '@/services/scale-link';
import { useServices } from '@/services/services-context';

import { getScaleMonitor } from './scale-monitor';

interface ScaleCommands {
  /** Also restarts the scale's stability window. */
  zeroScale: (scaleId: string) => Promise<ZeroResult>;
  /** Connects again now, without waiting for the link's backoff. */
  reconnectScale: (scaleId: string) => void;
}

export function useScaleCommands(): ScaleCommands {
  const { scaleLink } = useServices();
  return {
    zeroScale: (scaleId) => getScaleMonitor(scaleLink).zeroScale(scaleId),
    reconnectScale: (scaleId) => getScaleMonitor(scaleLink).reconnectScale(scaleId),
  };
}
