import type { Href } from 'expo-router';

import type { CorrectionKind, Weighing, WeighingStep } from '@/domain/weighing';

export function getStepRoute(weighingId: string, step: WeighingStep): Href {
  return `/weighing/${weighingId}/${step}`;
}

export function getResumeRoute(weighing: Weighing): Href {
  return getStepRoute(weighing.id, weighing.step);
}

export function getCorrectionsRoute(weighingId: string): Href {
  return `/weighing/${weighingId}/corrections`;
}

/** The form for an existing correction, for a proposed one of `kind`, or else for a new item. */
export function getCorrectionFormRoute(
  weighingId: string,
  target: { correctionId?: string; kind?: CorrectionKind } = {},
): Href {
  return { pathname: '/weighing/[id]/correction', params: { id: weighingId, ...target } };
}
