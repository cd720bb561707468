import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsSignedIn, useUserQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import { getErrorMessage } from '@/services/api/api-error';
import type { WatchItem, WatchItemInput } from '@/services/api/schema';
import { showSnackbar } from '@/stores/snackbar-store';

export function useWatchlist(): UseQueryResult<WatchItem[]> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: useUserQueryKey('watchlist'),
    queryFn: async () => (await api.request('GET /watch')).items,
    enabled: useIsSignedIn(),
    meta: { isEssential: true },
  });
}

export function useAddWatchItem(): (input: WatchItemInput) => void {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const queryKey = useUserQueryKey('watchlist');
  return useMutation({
    mutationFn: (body: WatchItemInput) => api.request('POST /watch', { body }),
    onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}
