import {
  type MutationState,
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { applyWatchChange, findWatchItem, type WatchChange } from '@/domain/watchlist';
import { useIsSignedIn, useUserQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { ApiClient } from '@/services/api/api-client';
import { getErrorMessage, ignoreErrorCodes } from '@/services/api/api-error';
import type { WatchItem, WatchItemInput } from '@/services/api/schema';
import { showSnackbar } from '@/stores/snackbar-store';

function useWatchlistOptions(): UseQueryOptions<WatchItem[]> {
  const { api } = useRuntime();
  return {
    queryKey: useUserQueryKey('watchlist'),
    queryFn: async () => (await api.request('GET /watch')).items,
    meta: { isEssential: true },
  };
}

/** The items that the server has confirmed. */
export function useWatchlist(): UseQueryResult<WatchItem[]> {
  return useQuery({ ...useWatchlistOptions(), enabled: useIsSignedIn() });
}

/**
 * Returns the confirmed items with the pending changes applied. A change that fails stops being
 * pending, which rolls it back and leaves the others in place.
 */
export function useOptimisticWatchItems(): WatchItemInput[] {
  const confirmedItems = useWatchlist().data;
  const pendingMutations = useMutationState<MutationState<void, Error, WatchChange>>({
    filters: { mutationKey: useWatchlistOptions().queryKey, status: 'pending' },
  });
  return useMemo(
    () =>
      pendingMutations
        .flatMap((mutation) => mutation.variables ?? [])
        .reduce<WatchItemInput[]>(applyWatchChange, confirmedItems ?? []),
    [confirmedItems, pendingMutations],
  );
}

export function useChangeWatchlist(): (change: WatchChange) => void {
  const { t } = useTranslation('market');
  const { api, queryClient } = useRuntime();
  const options = useWatchlistOptions();
  const { queryKey } = options;
  return useMutation({
    mutationKey: queryKey,
    // Mutations of one scope run in sequence, so the server ends in the state of the last tap.
    scope: { id: 'watchlist' },
    mutationFn: async (change: WatchChange) => {
      const confirmedItems = await queryClient.query({ ...options, staleTime: 'static' });
      const savedChange = await saveChange(api, change, confirmedItems);
      if (savedChange === null) {
        return;
      }
      // A refetch that started before the write would overwrite its result.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<WatchItem[]>(
        queryKey,
        (items) => items && applyWatchChange(items, savedChange),
      );
    },
    onError: (error) => {
      showSnackbar({ message: t('watchlist.changeFailed', { reason: getErrorMessage(error) }) });
      // The write may have succeeded with its response lost.
      void queryClient.invalidateQueries({ queryKey });
    },
  }).mutate;
}

/** Returns the change with the server's item, or null when there is no item to remove. */
async function saveChange(
  api: ApiClient,
  { item, isWatched }: WatchChange,
  confirmedItems: WatchItem[],
): Promise<WatchChange<WatchItem> | null> {
  if (isWatched) {
    const body = { coinId: item.coinId, quoteCurrency: item.quoteCurrency, addedAt: item.addedAt };
    return { item: await api.request('POST /watch', { body }), isWatched };
  }
  const confirmedItem = findWatchItem(confirmedItems, item);
  if (confirmedItem === undefined) {
    return null;
  }
  const deletion = api.request('DELETE /watch/{id}', { path: { id: confirmedItem.id } });
  // With not_found, another device has already removed the item.
  await ignoreErrorCodes(deletion, 'not_found');
  return { item: confirmedItem, isWatched };
}
