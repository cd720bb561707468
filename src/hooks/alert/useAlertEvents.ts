import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsSignedIn, useUserQueryKey } from '@/hooks/account/useSession';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { AlertEvent } from '@/services/api/schema';

/** With `enabled: false` it only reads the pages that are already cached. */
export function useAlertEvents({ enabled = true } = {}): PagedQuery<AlertEvent> {
  const { api } = useRuntime();
  return usePagedQuery({
    queryKey: useUserQueryKey('alert-events'),
    fetchPage: (cursor) => api.request('GET /alert-events', { query: { cursor } }),
    enabled: useIsSignedIn() && enabled,
  });
}

/** An event never changes, so one that History has loaded needs no request. */
export function useAlertEvent(eventId: string): UseQueryResult<AlertEvent> {
  const { api } = useRuntime();
  const cachedEvents = useAlertEvents({ enabled: false }).data;
  return useQuery({
    queryKey: useUserQueryKey('alert-event', eventId),
    queryFn: () => api.request('GET /alert-events/{id}', { path: { id: eventId } }),
    initialData: () => cachedEvents?.find((event) => event.id === eventId),
    enabled: useIsSignedIn(),
    staleTime: Infinity,
  });
}
