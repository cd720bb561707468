import { Injectable } from '@nestjs/common';
import { and, count, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { stories, storyCoins } from '../stories/stories.tables.js';
import {
  type ImpactFailureRow,
  impactFailures,
  type ImpactPredictionRow,
  impactPredictions,
} from './impact.tables.js';
import { matchStoryCoin } from './match-story-coin.js';
import type { OutcomeGroup } from './track-record.js';

interface CoinImpactRow {
  coinId: string;
  prediction: ImpactPredictionRow | null;
  failure: ImpactFailureRow | null;
}

@Injectable()
export class ImpactRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findPublicationTime(storyId: string): Promise<Date | undefined> {
    const [story] = await this.database
      .select({ publishedAt: stories.publishedAt })
      .from(stories)
      .where(eq(stories.id, storyId));
    return story?.publishedAt;
  }

  /** Returns one row per coin of the story, in display order. */
  listCoinImpacts(storyId: string): Promise<CoinImpactRow[]> {
    return this.database
      .select({ coinId: storyCoins.coinId, prediction: impactPredictions, failure: impactFailures })
      .from(storyCoins)
      .innerJoin(stories, eq(stories.id, storyCoins.storyId))
      .leftJoin(impactPredictions, matchStoryCoin(impactPredictions))
      .leftJoin(impactFailures, matchStoryCoin(impactFailures))
      .where(eq(storyCoins.storyId, storyId))
      .orderBy(sql`array_position(${stories.coinIds}, ${storyCoins.coinId})`);
  }

  listOutcomeGroups(publishedAfter: Date): Promise<OutcomeGroup[]> {
    const { direction, magnitude, observedChange24hPct, publishedAt } = impactPredictions;
    // Band limits are whole percents, so truncation keeps each change in its band.
    const observedChangePct = sql`trunc(${observedChange24hPct})`.mapWith(Number);
    return this.database
      .select({ direction, magnitude, observedChangePct, sampleCount: count() })
      .from(impactPredictions)
      .where(and(gt(publishedAt, publishedAfter), isNotNull(observedChange24hPct)))
      .groupBy(direction, magnitude, observedChangePct);
  }
}
