import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError } from '../api/api-error';
import { StoreUnavailableError } from '../billing/billing';
import type { CrashReporter } from '../crash-reporter/crash-reporter';

const STALE_TIME_MS = 30_000;
const UNUSED_QUERY_LIFETIME_MS = 24 * 60 * 60 * 1000;

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const reportUnexpectedError = (error: unknown): void => {
    if (!(error instanceof ApiError || error instanceof StoreUnavailableError)) {
      crashReporter.recordError(error);
    }
  };

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    // A paused or retrying call would look like loading, so calls fail at once and refetch later.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The prefix of every query whose result depends on who is signed in. */
export function getUserQueryPrefix(userId: string | null): readonly unknown[] {
  return ['user', userId];
}
