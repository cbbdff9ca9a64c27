import { saveScale } from '@/db/repositories/scales';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import type { Scale } from '@/domain/scale';

export function useSaveScale(): (scale: Scale) => Promise<void> {
  return useDatabaseMutation(['scales'], (database, scale: Scale) =>
    saveScale(database, { ...scale, updatedAt: Date.now() }),
  ).mutateAsync;
}
