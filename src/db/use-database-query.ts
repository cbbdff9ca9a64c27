import { useQuery } from '@tanstack/react-query';

import type { Database } from './database';
import { useDatabase } from './database-context';

/** The first element of every query key. A write invalidates whole scopes. */
export type QueryScope = 'templates' | 'weighings' | 'reports' | 'scales';

/**
 * Reads are synchronous, so the first render already has its data and no screen flashes a loading
 * or empty state. A failed read reaches the route's error boundary.
 */
export function useDatabaseQuery<Data extends object | number | boolean | null>(
  queryKey: readonly [QueryScope, ...unknown[]],
  read: (database: Database) => Data,
): Data {
  const database = useDatabase();
  const readData = (): Data => read(database);
  return useQuery({ queryKey, queryFn: readData, initialData: readData }).data as Data;
}
