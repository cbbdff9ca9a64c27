import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

import { getScaleMonitor } from './scale-monitor';
import { useRememberedScales } from './use-remembered-scales';

/** Keeps `scaleIds` in the live store while the screen is focused and the app is in front. */
export function useScaleConnections(scaleIds: readonly string[]): void {
  const { scaleLink } = useServices();
  const rememberedScales = useRememberedScales();
  const isFocused = useIsFocused();

  // The monitor delays each release, so a new `scaleIds` array does not reconnect anything.
  useEffect(() => {
    if (!isFocused) return;
    const monitor = getScaleMonitor(scaleLink);
    const releases = scaleIds.map((id) => {
      const scale = rememberedScales.find((remembered) => remembered.id === id);
      if (scale && scale.lastHost !== null && scale.lastPort !== null) {
        const { lastHost: host, lastPort: port, protocol } = scale;
        scaleLink.addScale({ id, host, port, protocol });
      }
      return monitor.retainScale(id);
    });
    return () => releases.forEach((release) => release());
  }, [isFocused, rememberedScales, scaleIds, scaleLink]);
}
