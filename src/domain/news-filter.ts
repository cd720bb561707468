import type { ImpactMagnitude, StoryTimeframe } from '@/services/api/schema';
import type { SentimentSide } from './story';

export interface NewsFilter {
  searchText: string;
  coinIds: string[];
  isMyCoinsOnly: boolean;
  timeframe: StoryTimeframe;
  sentiments: SentimentSide[];
  sources: string[];
  minImpact: ImpactMagnitude | null;
}

export const DEFAULT_NEWS_FILTER: NewsFilter = {
  searchText: '',
  coinIds: [],
  isMyCoinsOnly: false,
  timeframe: '7d',
  sentiments: [],
  sources: [],
  minImpact: null,
};
