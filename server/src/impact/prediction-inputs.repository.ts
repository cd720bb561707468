import { Injectable } from '@nestjs/common';
import { subMilliseconds } from 'date-fns';
import { and, desc, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';
import { coins } from '../coins/coins.tables.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { selectPriceAt } from '../prices/price-at.js';
import { stories, storyCoins, storySources } from '../stories/stories.tables.js';
import { HOURLY_PRICE_COUNT, type ImpactInput } from './impact-predictor.js';
import { impactFailures, impactPredictions } from './impact.tables.js';
import { matchStoryCoin } from './match-story-coin.js';
import { MAX_STORY_AGE_MS } from './retry-policy.js';

/** The catalog's hourly points drift a few minutes from the hour. */
const HOURLY_PRICE_TOLERANCE_MINUTES = 75;

/** A coin of a story that has no prediction yet. */
export interface PredictionCandidate extends Omit<ImpactInput, 'hourlyPrices'> {
  storyId: string;
  coinId: string;
  firstFailedAt: Date | null;
}

@Injectable()
export class PredictionInputsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Lists the newest candidates that never failed or whose retry is due at `now`. */
  listCandidates(now: Date, limit: number): Promise<PredictionCandidate[]> {
    const publishedAfter = subMilliseconds(now, MAX_STORY_AGE_MS);
    // A later report may be a reaction to the price move, so counting it would be look-ahead.
    const sourceCount = this.database.$count(
      storySources,
      and(eq(storySources.storyId, stories.id), lte(storySources.publishedAt, stories.publishedAt)),
    );
    return this.database
      .select({
        storyId: storyCoins.storyId,
        coinId: storyCoins.coinId,
        firstFailedAt: impactFailures.firstFailedAt,
        title: stories.title,
        sentimentScore: sql`${stories.sentimentScore}`.mapWith(Number),
        sourceCount: sql`greatest(${sourceCount}, 1)`.mapWith(Number),
        publishedAt: stories.publishedAt,
        coinSymbol: coins.symbol,
      })
      .from(storyCoins)
      .innerJoin(stories, eq(stories.id, storyCoins.storyId))
      .innerJoin(coins, eq(coins.id, storyCoins.coinId))
      .leftJoin(impactPredictions, matchStoryCoin(impactPredictions))
      .leftJoin(impactFailures, matchStoryCoin(impactFailures))
      .where(
        and(
          gt(stories.publishedAt, publishedAfter),
          gt(storyCoins.publishedAt, publishedAfter),
          isNull(impactPredictions.storyId),
          or(isNull(impactFailures.retryAt), lte(impactFailures.retryAt, now)),
        ),
      )
      .orderBy(desc(stories.publishedAt))
      .limit(limit);
  }

  /** Returns `ImpactInput.hourlyPrices` for a story published at `time`, or null if one is missing. */
  async findHourlyPrices(coinId: string, time: Date): Promise<number[] | null> {
    const hour = sql`date_trunc('hour', ${time}::timestamptz, 'UTC') - make_interval(hours => hour_offset)`;
    const { rows } = await this.database.execute<{ price: string | null }>(sql`
      SELECT ${selectPriceAt(coinId, hour, HOURLY_PRICE_TOLERANCE_MINUTES)} AS price
      FROM generate_series(0, ${HOURLY_PRICE_COUNT - 1}::integer) AS hour_offset
      ORDER BY hour_offset DESC
    `);
    const isComplete = rows.every((row) => row.price !== null);
    return isComplete ? rows.map((row) => Number(row.price)) : null;
  }
}
