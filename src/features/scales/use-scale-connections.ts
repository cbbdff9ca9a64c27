import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { getScaleAddress } from '@/domain/scale';
import { useServices } from '@/services/services-context';

import { useScaleMonitor } from './scale-monitor-context';
import { useRememberedScales } from './use-remembered-scales';

/** Keeps `scaleIds` in the live store while the screen is focused and the app is in front. */
export function useScaleConnections(scaleIds: readonly string[]): void {
  const { scaleLink } = useServices();
  const monitor = useScaleMonitor();
  const rememberedScales = useRememberedScales();
  const isFocused = useIsFocused();

  // The monitor delays each release, so a new `scaleIds` array does not reconnect anything.
  useEffect(() => {
    if (!isFocused) return;
    const releases = scaleIds.map((id) => {
      const scale = rememberedScales.find((remembered) => remembered.id === id);
      const address = scale && getScaleAddress(scale);
      if (address) scaleLink.addScale({ id, ...address });
      return monitor.retainScale(id);
    });
    return () => releases.forEach((release) => release());
  }, [isFocused, monitor, rememberedScales, scaleIds, scaleLink]);
}
