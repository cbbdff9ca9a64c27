import { createScale, type Scale } from '@/domain/scale';
import type { Weighing } from '@/domain/weighing';

import { createFakeScale } from '../fake-scales';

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

/** A calibrated scale with no address. */
export function buildScale(overrides: Partial<Scale> = {}): Scale {
  return {
    ...createScale('24-0117'),
    name: 'Platform A',
    serialNumber: '24-0117',
    calibrationDueOn: '2027-06-14',

    ...overrides,
  };
}

/** Names `scales[index]` in the reading of the same index. */
export function nameScales(weighing: Weighing, scales: readonly Scale[]): Weighing {
  const readings = weighing.readings.map((reading, index) => ({
    ...reading,
    scaleId: scales[index]?.id ?? null,
  }));
  return { ...weighing, readings };
}
