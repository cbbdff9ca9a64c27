import { z } from 'zod';

import { POINT_POSITIONS } from './template';

export const SCALE_PROTOCOLS = ['sma', 'mtSics', 'stGs'] as const;
export type ScaleProtocolId = (typeof SCALE_PROTOCOLS)[number];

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
export function formatScaleAddress({ host, port }: { host: string; port: number }): string {
  return `${host}:${port}`;
}
