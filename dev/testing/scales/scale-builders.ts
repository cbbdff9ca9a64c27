import { createScale, type Scale } from '@/domain/scale';

import { createFakeScale } from '../../fake-scales';

const LAST_POSITIONS = ['nose', 'left', 'right'] as const;

/** The record of the fake scale at `index`, which last served the point at `index`. */
export function buildRememberedScale(index: number, overrides: Partial<Scale> = {}): Scale {
  const { id, name, host, port, protocol } = createFakeScale(index);
  return {
    ...createScale(id),
    name,
    serialNumber: id,
    lastHost: host,
    lastPort: port,
    protocol,
    lastPosition: LAST_POSITIONS[index] ?? 'other',
    lastPointIndex: index,
    ...overrides,
  };
}

export const NO_ADDRESS = { lastHost: null, lastPort: null, protocol: null };
