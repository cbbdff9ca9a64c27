import type { UseMutationResult } from '@tanstack/react-query';

import type { Weighing } from '@/domain/weighing';

import { findWeighing, updateWeighing } from './repositories/weighings';
import { useDatabaseMutation } from './use-database-mutation';
import { useDatabaseQuery } from './use-database-query';

export type WeighingUpdate = (weighing: Weighing) => Weighing;

export function useWeighing(weighingId: string): Weighing | null {
  return useDatabaseQuery(['weighings', weighingId], (database) =>
    findWeighing(database, weighingId),
  );
}

/** `mutate(update)` applies a pure transition to the stored weighing, never to a rendered copy. */
export function useUpdateWeighing(
  weighingId: string,
): UseMutationResult<Weighing, Error, WeighingUpdate> {
  return useDatabaseMutation(['weighings'], (database, update: WeighingUpdate) =>
    updateWeighing(database, weighingId, update),
  );
}
