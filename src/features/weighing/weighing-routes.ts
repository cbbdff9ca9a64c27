import type { Href } from 'expo-router';

import type { Weighing, WeighingStep } from '@/domain/weighing';

export function getStepRoute(weighingId: string, step: WeighingStep): Href {
  return `/weighing/${weighingId}/${step}`;
}

export function getResumeRoute(weighing: Weighing): Href {
  return getStepRoute(weighing.id, weighing.step);
}
