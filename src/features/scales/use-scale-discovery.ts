import { useIsFocused } from 'expo-router';
import { useEffect, useReducer } from 'react';

import { formatScaleAddress } from '@/domain/scale';
import type { DiscoveryEvent, FoundScale } from '@/services/scale-link';
import { useServices } from '@/services/services-context';

import { runWhileAppActive } from './app-activity';

interface Discovery {
  /** A scale that has left the network stays listed, so that it shows as lost. */
  foundScales: FoundScale[];
  announcedIds: string[];
  isPermissionDenied: boolean;
}

const INITIAL_DISCOVERY: Discovery = {
  foundScales: [],
  announcedIds: [],
  isPermissionDenied: false,
};

function reduceDiscovery(discovery: Discovery, event: DiscoveryEvent): Discovery {
  switch (event.type) {
    case 'permission':
      return { ...discovery, isPermissionDenied: event.state === 'denied' };
    case 'removed':
      return {
        ...discovery,
        announcedIds: discovery.announcedIds.filter((id) => id !== event.scaleId),
      };
    case 'found': {
      const { scale } = event;
      const otherScales = discovery.foundScales.filter(
        (other) => other.id !== scale.id && formatScaleAddress(other) !== formatScaleAddress(scale),
      );
      return {
        ...discovery,
        foundScales: [...otherScales, scale],
        announcedIds: [...new Set([...discovery.announcedIds, scale.id])],
      };
    }
  }
}

/**
 * Scans while the screen is focused. Each return to the foreground scans and checks the permission
 * again: Android's scan stops silently, and iOS can deny while its prompt is still open.
 */
export function useScaleDiscovery(): Discovery {
  const { scaleLink } = useServices();
  const isFocused = useIsFocused();
  const [discovery, dispatch] = useReducer(reduceDiscovery, INITIAL_DISCOVERY);

  useEffect(() => {
    if (isFocused) return runWhileAppActive(() => scaleLink.discover(dispatch));
  }, [isFocused, scaleLink]);

  return discovery;
}
