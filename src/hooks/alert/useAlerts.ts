import { useIsFocused } from '@react-navigation/native';
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useIsPremium, useIsSignedIn, useUserQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { AlertList } from '@/services/api/schema';

const POLL_INTERVAL_MS = 10_000;

function useAlertListOptions(): UseQueryOptions<AlertList> {
  const { api } = useRuntime();
  return {
    // The key omits the plan, so that an alert stays loaded in its form through a purchase.
    queryKey: useUserQueryKey('alerts'),
    queryFn: () => api.request('GET /alerts'),
    enabled: useIsSignedIn(),
    meta: { isEssential: true },
  };
}

export function useAlerts(): UseQueryResult<AlertList> {
  return useQuery(useAlertListOptions());
}

/** Returns a function that reloads the alerts and their history. */
export function useRefreshAlerts(): () => void {
  const queryClient = useQueryClient();
  const queryKeys = [useUserQueryKey('alerts'), useUserQueryKey('alert-events')];
  return () => queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

/**
 * Keeps alerts and history current without pushes while the calling screen is focused. Only the
 * list is polled: history reloads when the list shows a new firing.
 */
export function useAlertPolling(): void {
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  const isPremium = useIsPremium();
  const refreshAlerts = useEffectEvent(useRefreshAlerts());
  const { data: latestFiringTime } = useQuery({
    ...useAlertListOptions(),
    select: findLatestFiringTime,
    enabled: isSignedIn && isFocused,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });

  useEffect(() => refreshAlerts(), [latestFiringTime, isPremium]);
}

/** Returns undefined, as while loading, when no alert has fired. */
function findLatestFiringTime({ items }: AlertList): string | undefined {
  return items
    .flatMap((alert) => alert.lastFiredAt ?? [])
    .sort()
    .at(-1);
}
