import type { UseMutationResult } from '@tanstack/react-query';

import { useDatabaseMutation } from '@/db/use-database-mutation';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/store/settings';

import { saveReport } from './save-report';

/** `mutate(weighingId)` saves a captured weighing; its result is the report's id. */
export function useSaveReport(): UseMutationResult<string, Error, string> {
  const services = useServices();
  return useDatabaseMutation(['reports', 'weighings'], (database, weighingId: string) =>
    saveReport({ database, services, settings: useSettings.getState() }, weighingId),
  );
}
