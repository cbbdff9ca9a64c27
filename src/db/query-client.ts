import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(onMutationError: (error: Error) => void): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Data changes only through this app's mutations, and an unobserved query is read afresh.
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        throwOnError: true,
      },
      mutations: { networkMode: 'always', gcTime: 0, onError: onMutationError },
    },
  });
}
