import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Database } from './database';
import { useDatabase } from './database-context';
import type { QueryScope } from './use-database-query';

/** Refreshes the queries of `scopes` after `write`. A failure is a toast unless `onError` is set. */
export function useDatabaseMutation<Variables = void, Data = void>(
  scopes: readonly QueryScope[],
  write: (database: Database, variables: Variables) => Data | Promise<Data>,
  options: { onError?: (error: Error) => void } = {},
): UseMutationResult<Data, Error, Variables> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: async (variables: Variables) => write(database, variables),
    onSuccess: () =>
      Promise.all(scopes.map((scope) => queryClient.invalidateQueries({ queryKey: [scope] }))),
  });
}
