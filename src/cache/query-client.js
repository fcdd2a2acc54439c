import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Removing a query also removes its offline copy.
        gcTime: Infinity,
        // Automatic retries would multiply the request timeout. Screens offer Retry.
        retry: false,
      },
      mutations: {
        // A paused mutation would be lost on exit. Work that must survive goes through the outbox.
        networkMode: 'always',
        // The variables of a finished mutation can hold a password.
        gcTime: 0,
      },
    },
  });
}
