import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsPremium, usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { TrackRecord } from '@/services/api/schema';

/** Disabled without Premium. */
export function useTrackRecord(): UseQueryResult<TrackRecord> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: usePlanQueryKey('track-record'),
    queryFn: () => api.request('GET /impact/track-record'),
    enabled: useIsPremium(),
  });
}
