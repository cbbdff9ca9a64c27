import { listScales } from '@/db/repositories/scales';
import { useDatabaseQuery } from '@/db/use-database-query';
import type { Scale } from '@/domain/scale';

export function useRememberedScales(): Scale[] {
  return useDatabaseQuery(['scales'], listScales);
}
