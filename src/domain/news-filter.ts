import type { ImpactMagnitude, operations, StoryTimeframe } from '@/services/api/schema';
import type { SentimentSide } from './story';

/** The API's limits. */
export const MAX_SEARCH_TEXT_LENGTH = 200;
export const MAX_SOURCE_COUNT = 50;
const MAX_COIN_COUNT = 500;

export interface NewsFilter {
  searchText: string;
  coinIds: string[];
  isMyCoinsOnly: boolean;
  timeframe: StoryTimeframe;
  sentiments: SentimentSide[];
  sources: string[];
  minImpact: ImpactMagnitude | null;
}

export type StoryFilterParams = NonNullable<operations['countStories']['parameters']['query']>;

export type EmptyFeedCause = 'noOwnCoins' | 'timeframe' | 'filters' | 'search' | 'noStories';

export const DEFAULT_NEWS_FILTER: NewsFilter = {
  searchText: '',
  coinIds: [],
  isMyCoinsOnly: false,
  timeframe: '7d',
  sentiments: [],
  sources: [],
  minImpact: null,
};

export function removePremiumFilters(filter: NewsFilter): NewsFilter {
  return { ...filter, sentiments: [], sources: [], minImpact: null };
}

export function keepSearchOnly({ searchText }: NewsFilter): NewsFilter {
  return { ...DEFAULT_NEWS_FILTER, searchText };
}

export function hasSearchText(filter: NewsFilter): boolean {
  return filter.searchText.trim() !== '';
}

/** True when `filter` has a value that only the filter sheet can select. */
export function hasSheetSelections(filter: NewsFilter): boolean {
  const lists = [filter.coinIds, filter.sentiments, filter.sources];
  return filter.minImpact !== null || lists.some((values) => values.length > 0);
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Returns null when no coin can match, which the API cannot express: it ignores an empty list. */
export function toStoryFilterParams(
  filter: NewsFilter,
  myCoinIds: string[],
): StoryFilterParams | null {
  const coinIds = filter.isMyCoinsOnly ? narrowCoinIds(myCoinIds, filter.coinIds) : filter.coinIds;
  if (filter.isMyCoinsOnly && coinIds.length === 0) {
    return null;
  }
  const scope = hasSearchText(filter)
    ? { q: filter.searchText.trim() }
    : { timeframe: filter.timeframe };
  return {
    ...scope,
    coinIds: joinValues(coinIds.slice(0, MAX_COIN_COUNT)),
    sentiment: joinValues(filter.sentiments),
    sources: joinValues(filter.sources),
    minImpact: filter.minImpact ?? undefined,
  };
}

/** Names the restriction to lift first when `filter` matches no story. */
export function findEmptyFeedCause(filter: NewsFilter, myCoinIds: string[]): EmptyFeedCause {
  if (filter.isMyCoinsOnly && myCoinIds.length === 0) {
    return 'noOwnCoins';
  }
  const timeframe = toStoryFilterParams(filter, myCoinIds)?.timeframe;
  if (timeframe !== undefined && timeframe !== DEFAULT_NEWS_FILTER.timeframe) {
    return 'timeframe';
  }
  if (filter.isMyCoinsOnly || hasSheetSelections(filter)) {
    return 'filters';
  }
  return hasSearchText(filter) ? 'search' : 'noStories';
}

function narrowCoinIds(myCoinIds: string[], selectedIds: string[]): string[] {
  return selectedIds.length === 0 ? myCoinIds : myCoinIds.filter((id) => selectedIds.includes(id));
}

/** Sorts, so that the order of selection does not change the cache key. */
function joinValues(values: string[]): string | undefined {
  return values.length === 0 ? undefined : [...values].sort().join(',');
}
