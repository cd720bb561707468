import { useEffect, useState } from 'react';
import { type NewsFilter, removePremiumFilters } from '@/domain/news-filter';
import { useIsPremium } from '@/hooks/account/useSession';
import { useNewsFilterStore } from '@/stores/news-filter-store';

const SEARCH_DEBOUNCE_MS = 300;

/** The stored filter, as far as the user's plan allows it. */
export function useNewsFilter(): NewsFilter {
  const filter = useNewsFilterStore();
  return useIsPremium() ? filter : removePremiumFilters(filter);
}

/** The same filter, whose `searchText` changes only after a pause in typing. */
export function useDebouncedNewsFilter(): NewsFilter {
  const filter = useNewsFilter();
  const [searchText, setSearchText] = useState(filter.searchText);

  useEffect(() => {
    const delayMs = filter.searchText === '' ? 0 : SEARCH_DEBOUNCE_MS;
    const timer = setTimeout(() => setSearchText(filter.searchText), delayMs);
    return () => clearTimeout(timer);
  }, [filter.searchText]);

  return { ...filter, searchText };
}
