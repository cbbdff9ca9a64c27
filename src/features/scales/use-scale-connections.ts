import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';

import { getScaleMonitor } from './scale-monitor';

/** Keeps `scaleIds` in the live store while the screen is focused and the app is in front. */
export function useScaleConnections(scaleIds: readonly string[]): void {
  const { scaleLink } = useServices();
  const isFocused = useIsFocused();

  // The monitor delays each release, so a new `scaleIds` array does not reconnect anything.
  useEffect(() => {
    if (!isFocused) return;
    const monitor = getScaleMonitor(scaleLink);
    const releases = scaleIds.map((scaleId) => monitor.retainScale(scaleId));
    return () => releases.forEach((release) => release());
  }, [isFocused, scaleIds, scaleLink]);
}
