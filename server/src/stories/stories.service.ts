import { Injectable } from '@nestjs/common';
import { ApiError, createNotFoundError } from '../api/api-error.js';
import { type Page, toPage } from '../api/pagination.js';
import type { Principal } from '../auth/access.decorators.js';
import { calculatePriceChanges } from './price-changes.js';
import { type PricedStoryRow, StoriesRepository } from './stories.repository.js';
import type {
  Story,
  StoryCount,
  StoryDetail,
  StoryFilter,
  StoryPageQuery,
} from './stories.schemas.js';
import { StorySearchRepository } from './search/story-search.repository.js';

const MAX_STORY_COUNT = 200;
const PREMIUM_FILTER_NAMES = ['sentiment', 'sources', 'minImpact'] as const;

@Injectable()
export class StoriesService {
  constructor(
    private readonly repository: StoriesRepository,
    private readonly search: StorySearchRepository,
  ) {}

  async listStories(query: StoryPageQuery, principal: Principal | null): Promise<Page<Story>> {
    validateFilter(query, principal);
    const storyIds = await this.search.findStoryIds({ ...query, limit: query.limit + 1 });
    const rows = await this.repository.listStories(storyIds);
    const { items, nextCursor } = toPage(rows, query.limit, ({ id, publishedAt }) => ({
      id,
      time: publishedAt,
    }));
    return { items: items.map((row) => toStory(row, principal)), nextCursor };
  }

  async countStories(filter: StoryFilter, principal: Principal | null): Promise<StoryCount> {
    validateFilter(filter, principal);
    const { length } = await this.search.findStoryIds({ ...filter, limit: MAX_STORY_COUNT + 1 });
    return { count: Math.min(length, MAX_STORY_COUNT), isCapped: length > MAX_STORY_COUNT };
  }

  listPublisherNames(): Promise<string[]> {
    return this.repository.listPublisherNames();
  }

  async getStory(id: string, principal: Principal | null): Promise<StoryDetail> {
    const [[row], sources, coinPrices] = await Promise.all([
      this.repository.listStories([id]),
      this.repository.listSources(id),
      this.repository.listCoinPrices(id),
    ]);
    if (row === undefined) {
      throw createNotFoundError('story', id);
    }
    const storyAgeMs = Date.now() - row.publishedAt.getTime();
    return {
      ...toStory(row, principal),
      coins: coinPrices.map((prices) => calculatePriceChanges(prices, storyAgeMs)),
      sources: sources.map(({ publisherName, title, url, publishedAt }) => ({
        name: publisherName,
        title,
        url,
        publishedAt: publishedAt.toISOString(),
      })),
    };
  }
}

function validateFilter(filter: StoryFilter, principal: Principal | null): void {
  if (filter.from && filter.to && filter.from > filter.to) {
    throw new ApiError('invalid_request', 'from: must not be later than to', { field: 'from' });
  }
  const field = PREMIUM_FILTER_NAMES.find((name) => filter[name]?.length);
  if (field !== undefined && !principal?.isPremium) {
    throw new ApiError('premium_required', `${field}: needs a premium subscription`, { field });
  }
}

function toStory(row: PricedStoryRow, principal: Principal | null): Story {
  return {
    ...row,
    publishedAt: row.publishedAt.toISOString(),
    impactMagnitude: principal?.isPremium ? row.impactMagnitude : null,
  };
}
