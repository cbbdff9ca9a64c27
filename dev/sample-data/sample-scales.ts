import { addMonths } from 'date-fns/addMonths';

import { toLocalDate } from '@/domain/local-date';
import type { Scale } from '@/domain/scale';
import { MAX_POINT_COUNT } from '@/domain/template';

import { createFakeScale } from '../fake-scales';

const USUAL_POSITIONS = ['nose', 'left', 'right'] as const;

/** The preview's three platforms on their usual points, and three jack cells read by eye. */
export function createSampleScales(now: number): Scale[] {
  return Array.from({ length: MAX_POINT_COUNT }, (_, index) => {
    const { id, name, host, port, protocol } = createFakeScale(index);
    const lastPosition = USUAL_POSITIONS[index] ?? null;
    const isPlatform = lastPosition !== null;
    return {
      id,
      name: isPlatform ? name : `Jack cell ${index - USUAL_POSITIONS.length + 1}`,
      serialNumber: id,
      calibrationDueOn: toLocalDate(addMonths(now, 5 + index)),
      lastHost: isPlatform ? host : null,
      lastPort: isPlatform ? port : null,
      protocol: isPlatform ? protocol : null,
      lastSeen: isPlatform ? now : null,
      lastPosition,
      lastPointIndex: isPlatform ? index : null,
      updatedAt: now,
    };
  });
}
