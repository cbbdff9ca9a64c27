import type { ZeroResult } from '@/services/scale-link';

import { useScaleMonitor } from './scale-monitor-context';

interface ScaleCommands {
  /** Also restarts the scale's stability window. */
  zeroScale: (scaleId: string) => Promise<ZeroResult>;
  /** Connects again now, without waiting for the link's backoff. */
  reconnectScale: (scaleId: string) => void;
}

export function useScaleCommands(): ScaleCommands {
  const monitor = useScaleMonitor();
  return {
    zeroScale: (scaleId) => monitor.zeroScale(scaleId),
    reconnectScale: (scaleId) => monitor.reconnectScale(scaleId),
  };
}
