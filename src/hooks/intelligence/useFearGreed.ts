import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { FearGreed } from '@/services/api/schema';
import { usePolledQuery } from './usePolledQuery';

export function useFearGreed(): UseQueryResult<FearGreed> {
  const { api } = useRuntime();
  return usePolledQuery({
    queryKey: ['fear-greed'],
    queryFn: () => api.request('GET /fear-greed'),
    isReady: ({ current }) => current !== null,
  });
}
