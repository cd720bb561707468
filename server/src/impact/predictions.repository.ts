import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNotNull, max, notInArray, type SQL, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { selectPriceAt } from '../prices/price-at.js';
import { priceBackfills } from '../prices/prices.tables.js';
import { type ImpactMagnitude, stories, storyCoins } from '../stories/stories.tables.js';
import {
  type ImpactFailureRow,
  impactFailures,
  impactPredictions,
  type NewImpactPrediction,
} from './impact.tables.js';
import { matchStoryCoin } from './match-story-coin.js';

const PRICE_TOLERANCE_MINUTES = 60;

interface StoryMagnitude {
  storyId: string;
  magnitude: ImpactMagnitude | null;
}

@Injectable()
export class PredictionsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Keeps the existing prediction, if there is one. */
  async insertPrediction(prediction: NewImpactPrediction): Promise<void> {
    await this.database.insert(impactPredictions).values(prediction).onConflictDoNothing();
  }

  async saveFailure(failure: ImpactFailureRow): Promise<void> {
    await this.database
      .insert(impactFailures)
      .values(failure)
      .onConflictDoUpdate({
        target: [impactFailures.storyId, impactFailures.coinId],
        set: failure,
      });
  }

  /** Lists the highest magnitude of each story whose `impactMagnitude` differs from it. */
  listChangedMagnitudes(publishedAfter: Date): Promise<StoryMagnitude[]> {
    const magnitude = max(impactPredictions.magnitude);
    return this.database
      .select({ storyId: stories.id, magnitude })
      .from(stories)
      .leftJoin(
        storyCoins,
        and(eq(storyCoins.storyId, stories.id), gt(storyCoins.publishedAt, publishedAfter)),
      )
      .leftJoin(impactPredictions, matchStoryCoin(impactPredictions))
      .where(gt(stories.publishedAt, publishedAfter))
      .groupBy(stories.id)
      .having(sql`${magnitude} IS DISTINCT FROM ${stories.impactMagnitude}`);
  }

  /**
   * Stores each missing observed change that the price history now covers. A change is never
   * revised, so it waits for its coin's backfill, unless that has failed.
   */
  async saveObservedChanges(publishedAfter: Date): Promise<void> {
    const { coinId, observedChange1hPct, observedChange24hPct, publishedAt } = impactPredictions;
    const change1hPct = selectObservedChange(1);
    const change24hPct = selectObservedChange(24);
    const hasNewChange = sql`(
      (${observedChange1hPct} IS NULL AND ${change1hPct} IS NOT NULL)
      OR (${observedChange24hPct} IS NULL AND ${change24hPct} IS NOT NULL)
    )`;
    const backfillingCoinIds = this.database
      .select({ coinId: priceBackfills.coinId })
      .from(priceBackfills)
      .where(and(isNotNull(priceBackfills.missingSince), eq(priceBackfills.failureCount, 0)));
    await this.database
      .update(impactPredictions)
      .set({
        observedChange1hPct: sql`coalesce(${observedChange1hPct}, ${change1hPct})`,
        observedChange24hPct: sql`coalesce(${observedChange24hPct}, ${change24hPct})`,
      })
      .where(
        and(gt(publishedAt, publishedAfter), notInArray(coinId, backfillingCoinIds), hasNewChange),
      );
  }
}

/** Yields null until a point at or just after the period's end shows that the history covers it. */
function selectObservedChange(hourCount: number): SQL<string | null> {
  const endMinutes = hourCount * 60;
  const startPrice = selectPriceAfterMinutes(0);
  const endPrice = selectPriceAfterMinutes(endMinutes);
  return sql`(
    CASE WHEN ${selectPriceAfterMinutes(endMinutes + PRICE_TOLERANCE_MINUTES)} IS NOT NULL
    THEN trim_scale(round((${endPrice} / ${startPrice} - 1) * 100, 4)) END
  )`;
}

function selectPriceAfterMinutes(minuteCount: number): SQL<string | null> {
  const time = sql`${impactPredictions.publishedAt} + make_interval(mins => ${minuteCount})`;
  return selectPriceAt(impactPredictions.coinId, time, PRICE_TOLERANCE_MINUTES);
}
