import { Injectable } from '@nestjs/common';
import { desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { selectPriceAt } from '../prices/price-at.js';
import type { StoryCoinPrices } from './price-changes.js';
import type { Story } from './stories.schemas.js';
import { publishers, stories, type StorySourceRow, storySources } from './stories.tables.js';

/** Older price history has one point an hour. */
const PRICE_TOLERANCE_MINUTES = 60;

export type PricedStoryRow = Omit<Story, 'publishedAt'> & { publishedAt: Date };

const coinTags = sql`unnest(${stories.coinIds}) WITH ORDINALITY AS tag (coin_id, position)`;
const taggedCoinId = sql<string>`tag.coin_id`;
const priceAtPublication = selectPriceAt(
  taggedCoinId,
  stories.publishedAt,
  PRICE_TOLERANCE_MINUTES,
);

@Injectable()
export class StoriesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the stories newest first. */
  listStories(ids: string[]): Promise<PricedStoryRow[]> {
    return this.database
      .select({
        id: stories.id,
        title: stories.title,
        summary: stories.summary,
        sourceName: stories.sourceName,
        sourceCount: stories.sourceCount,
        url: stories.url,
        publishedAt: stories.publishedAt,
        sentimentScore: stories.sentimentScore,
        sentimentLabel: stories.sentimentLabel,
        breaking: stories.breaking,
        impactMagnitude: stories.impactMagnitude,
        coinIds: stories.coinIds,
        coins: sql<Story['coins']>`to_json(ARRAY(
          SELECT json_build_object(
            'coinId', ${taggedCoinId}, 'priceAtPublicationUsd', ${priceAtPublication}::text
          )
          FROM ${coinTags} ORDER BY tag.position
        ))`,
      })
      .from(stories)
      .where(inArray(stories.id, ids))
      .orderBy(desc(stories.publishedAt), desc(stories.id));
  }

  listCoinPrices(storyId: string): Promise<StoryCoinPrices[]> {
    return this.database
      .select({
        coinId: taggedCoinId,
        priceAtPublicationUsd: priceAtPublication,
        priceAfter1hUsd: selectPriceAfterHours(1),
        priceAfter24hUsd: selectPriceAfterHours(24),
      })
      .from(stories)
      .crossJoin(coinTags)
      .where(eq(stories.id, storyId))
      .orderBy(sql`tag.position`);
  }

  listSources(storyId: string): Promise<StorySourceRow[]> {
    return this.database
      .select()
      .from(storySources)
      .where(eq(storySources.storyId, storyId))
      .orderBy(storySources.publishedAt, storySources.publisherId);
  }

  async listPublisherNames(): Promise<string[]> {
    const rows = await this.database
      .selectDistinct({ name: publishers.name })
      .from(publishers)
      .orderBy(publishers.name);
    return rows.map((row) => row.name);
  }
}

/** The extra millisecond keeps a point at the publication time from also being the 1 h price. */
function selectPriceAfterHours(hours: number): SQL<string | null> {
  const time = sql`${stories.publishedAt} + make_interval(hours => ${hours}, secs => 0.001)`;
  return selectPriceAt(taggedCoinId, time, PRICE_TOLERANCE_MINUTES);
}
