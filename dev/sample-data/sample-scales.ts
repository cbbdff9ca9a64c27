import { addMonths } from 'date-fns/addMonths';

import { toLocalDate } from '@/domain/local-date';
import type { Scale } from '@/domain/scale';
import { MAX_POINT_COUNT } from '@/domain/template';

import { buildRememberedScale, NO_ADDRESS } from '../testing/scale-builders';

const PLATFORM_COUNT = 3;

/** The preview's three platforms on their usual points, and three jack cells read by eye. */
export function createSampleScales(now: number): Scale[] {
  return Array.from({ length: MAX_POINT_COUNT }, (_, index) => {
    const dates = { calibrationDueOn: toLocalDate(addMonths(now, 5 + index)), updatedAt: now };
    if (index < PLATFORM_COUNT) return buildRememberedScale(index, { ...dates, lastSeen: now });

    const name = `Jack cell ${index - PLATFORM_COUNT + 1}`;
    const noPoint = { lastPosition: null, lastPointIndex: null };
    return buildRememberedScale(index, { ...dates, ...NO_ADDRESS, ...noPoint, name });
  });
}
