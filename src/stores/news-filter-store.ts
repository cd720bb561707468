import { DEFAULT_NEWS_FILTER, type NewsFilter } from '@/domain/news-filter';
import { createPersistedStore } from './persisted-store';

export const useNewsFilterStore = createPersistedStore<NewsFilter>(DEFAULT_NEWS_FILTER, {
  name: 'news-filter',
  version: 1,
});

/** Replaces every filter of the Feed with this coin. */
export function showCoinStories(coinId: string): void {
  useNewsFilterStore.setState({ ...DEFAULT_NEWS_FILTER, coinIds: [coinId] });
}
