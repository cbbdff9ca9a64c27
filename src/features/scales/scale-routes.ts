import type { Href } from 'expo-router';

import type { ScaleAddress } from '@/domain/scale';

/** `address` fills in the form. */
export function getAddScaleRoute(address?: ScaleAddress | null): Href {
  const params = address ? { host: address.host, port: address.port } : {};
  return { pathname: '/settings/scales/add', params };
}

/** Without `scaleId`, the form lists a new scale that has no address. */
export function getScaleDetailsRoute(scaleId?: string): Href {
  return { pathname: '/settings/scales/details', params: scaleId ? { scaleId } : {} };
}
