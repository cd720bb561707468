import { partialMatchKey, type Query, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsPremium } from '@/hooks/account/useSession';

/** Removes the cached Premium responses, such as whale amounts, when Premium ends. Mount it once. */
export function usePremiumCacheEviction(): void {
  const queryClient = useQueryClient();
  const isPremium = useIsPremium();
  useEffect(() => {
    if (!isPremium) {
      queryClient.removeQueries({ predicate: hasPremiumKey });
    }
  }, [queryClient, isPremium]);
}

/** Matches the keys that `usePlanQueryKey` returns to a Premium user. */
function hasPremiumKey({ queryKey }: Query): boolean {
  return queryKey.some((part) => partialMatchKey([part], [{ isPremium: true }]));
}
