import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

const POLL_INTERVAL_MS = { ready: 60_000, notReady: 5000 };

interface PolledQueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  /** False for the empty response of a server that is still loading prices or stories. */
  isReady: (data: Data) => boolean;
  enabled?: boolean;
}

/** Polls while its screen is focused, and more often until the response `isReady`. */
export function usePolledQuery<Data>({
  isReady,
  ...options
}: PolledQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({
    ...options,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data === undefined || isReady(state.data)
        ? POLL_INTERVAL_MS.ready
        : POLL_INTERVAL_MS.notReady,
    meta: { isEssential: true },
  });
}
