import { z } from 'zod';

import { POINT_POSITIONS } from './template';

export const SCALE_PROTOCOLS = ['sma', 'mtSics', 'stGs'] as const;
export type ScaleProtocolId = (typeof SCALE_PROTOCOLS)[number];

export interface ScaleAddress {
  host: string;
  port: number;
  /** Null when unknown; the link then only listens. */
  protocol: ScaleProtocolId | null;
}

/** A remembered scale. One that is only read by eye has no address or protocol. */
export const scaleSchema = z.object({
  /** The device's serial number where it reports one, else `host:port`, else a uuid. */
  id: z.string(),
  name: z.string(),
  /** The serial number that a report prints; empty when unknown. */
  serialNumber: z.string(),
  /** The last valid day of the calibration, as a local `yyyy-MM-dd` date. */
  calibrationDueOn: z.iso.date().nullable(),
  lastHost: z.string().nullable(),
  lastPort: z.number().int().nullable(),
  protocol: z.enum(SCALE_PROTOCOLS).nullable(),
  lastSeen: z.number().nullable(),
  /** The point that the scale served last, proposed again in the next weighing. */
  lastPosition: z.enum(POINT_POSITIONS).nullable(),
  lastPointIndex: z.number().int().nullable(),
  updatedAt: z.number(),
});
export type Scale = z.infer<typeof scaleSchema>;

/** The id of a scale that reports no serial number. */
export function formatScaleAddress({ host, port }: Omit<ScaleAddress, 'protocol'>): string {
  return `${host}:${port}`;
}

export function createScale(id: string): Scale {
  return {
    id,
    name: '',
    serialNumber: '',
    calibrationDueOn: null,
    lastHost: null,
    lastPort: null,
    protocol: null,
    lastSeen: null,
    lastPosition: null,
    lastPointIndex: null,
    updatedAt: 0,
  };
}

/** Null for a scale that is only read by eye. */
export function getScaleAddress(scale: Scale): ScaleAddress | null {
  const { lastHost: host, lastPort: port, protocol } = scale;
  return host === null || port === null ? null : { host, port, protocol };
}
