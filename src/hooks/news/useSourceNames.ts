import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';

export function useSourceNames(): UseQueryResult<string[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['story-sources'],
    queryFn: async () => (await api.request('GET /stories/sources')).items,
  });
}
