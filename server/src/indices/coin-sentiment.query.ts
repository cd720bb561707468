import { subHours } from 'date-fns';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';
import type { SubqueryWithSelection } from 'drizzle-orm/pg-core';
import type { Database } from '../database/database.js';
import { stories, storyCoins } from '../stories/stories.tables.js';

export const SENTIMENT_WINDOW_HOURS = 24;

/** A mean over fewer stories than this is "low data". */
export const MIN_SENTIMENT_STORY_COUNT = 3;

type CoinSentimentSubquery = SubqueryWithSelection<
  {
    coinId: typeof storyCoins.coinId;
    meanScore: SQL.Aliased<string>;
    storyCount: SQL.Aliased<number>;
  },
  'coin_sentiment'
>;

/** Builds a subquery with one row per coin that has a story in the 24 hours up to `time`. */
export function selectCoinSentiment(database: Database, time: Date): CoinSentimentSubquery {
  const windowStart = subHours(time, SENTIMENT_WINDOW_HOURS);
  return database
    .select({
      coinId: storyCoins.coinId,
      meanScore: sql<string>`trim_scale(round(avg(${stories.sentimentScore}), 4))`.as('mean_score'),
      storyCount: sql<number>`count(*)::integer`.as('story_count'),
    })
    .from(storyCoins)
    .innerJoin(stories, eq(stories.id, storyCoins.storyId))
    .where(
      and(
        gt(storyCoins.publishedAt, windowStart),
        gt(stories.publishedAt, windowStart),
        lte(stories.publishedAt, time),
      ),
    )
    .groupBy(storyCoins.coinId)
    .as('coin_sentiment');
}
