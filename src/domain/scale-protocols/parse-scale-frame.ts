import { PROTOCOLS_BY_ID } from './protocols';
import type { ScaleFrame } from './scale-protocol';

/** Decodes a frame of any supported protocol. `line` has no CR or LF. */
export function parseScaleFrame(line: string): ScaleFrame {
  for (const protocol of Object.values(PROTOCOLS_BY_ID)) {
    const frame = protocol.parseFrame(line);
    if (frame) return frame;
  }
  return { status: 'error' };
}
