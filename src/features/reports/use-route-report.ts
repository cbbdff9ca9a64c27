import { useLocalSearchParams } from 'expo-router';

import { findReport } from '@/db/repositories/reports';
import { useDatabaseQuery } from '@/db/use-database-query';
import type { SavedReport } from '@/domain/report';

/** The report that the route's `id` names, or null when it does not exist. */
export function useRouteReport(): SavedReport | null {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useDatabaseQuery(['reports', 'record', id], (database) => findReport(database, id));
}
