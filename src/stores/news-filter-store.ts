import { DEFAULT_NEWS_FILTER, type NewsFilter } from '@/domain/news-filter';
import { createPersistedStore } from './persisted-store';

export const useNewsFilterStore = createPersistedStore<NewsFilter>(DEFAULT_NEWS_FILTER, {
  name: 'news-filter',
  version: 1,
});

export function changeNewsFilter(changes: Partial<NewsFilter>): void {
  useNewsFilterStore.setState(changes);
}

export function resetNewsFilter(): void {
  changeNewsFilter(DEFAULT_NEWS_FILTER);
}

/** Replaces every filter of the Feed with this coin. */
export function showCoinStories(coinId: string): void {
  changeNewsFilter({ ...DEFAULT_NEWS_FILTER, coinIds: [coinId] });
}
