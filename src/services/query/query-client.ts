import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { isSessionUser } from '@/stores/session-store';
import { ApiError, hasErrorCode } from '../api/api-error';
import { StoreUnavailableError } from '../billing/billing';
import type { CrashReporter } from '../crash-reporter/crash-reporter';

const STALE_TIME_MS = 30_000;
const UNUSED_QUERY_LIFETIME_MS = millisecondsInDay;

/** The prefix of the queries that sync the account. Invalidating it reruns them. */
export const ACCOUNT_SYNC_KEY = ['account-sync'];

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  const handleError = (error: unknown): void => {
    if (hasErrorCode(error, 'premium_required')) {
      // The plan may have lapsed since the last sync.
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_SYNC_KEY }, { cancelRefetch: false });
    }
    if (!(error instanceof ApiError || error instanceof StoreUnavailableError)) {
      crashReporter.recordError(error);
    }
  };

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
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
  return queryClient;
}

/** The prefix of every query whose result depends on who is signed in. */
export function getUserQueryPrefix(userId: string | null): readonly unknown[] {
  return ['user', userId];
}

/** A mutation that settles after a sign-out can put such a query back in the cache. */
export function belongsToFormerUser([scope, userId]: QueryKey): boolean {
  return scope === 'user' && typeof userId === 'string' && !isSessionUser(userId);
}
