import type { UseQueryResult } from '@tanstack/react-query';
import { useIsPremium, usePlanQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { CycleIndex } from '@/services/api/schema';
import { usePolledQuery } from './usePolledQuery';

/** Disabled without Premium. */
export function useCycleIndex(): UseQueryResult<CycleIndex> {
  const { api } = useRuntime();
  return usePolledQuery({
    queryKey: usePlanQueryKey('cycle-index'),
    queryFn: () => api.request('GET /cycle-index'),
    isReady: ({ current }) => current !== null,
    enabled: useIsPremium(),
  });
}
