import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { and, arrayOverlaps, desc, gte, inArray, lte, sql } from 'drizzle-orm';
import type { Cursor } from '../api/pagination.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { buildSearchQuery } from './search-terms.js';
import type { SentimentSide, StoryPageQuery, Timeframe } from './stories.schemas.js';
import { stories, type StoryRow } from './stories.tables.js';

const TIMEFRAME_HOURS: Record<Timeframe, number> = { '1h': 1, '24h': 24, '7d': 168 };

const SENTIMENT_LABELS: Record<SentimentSide, StoryRow['sentimentLabel'][]> = {
  bullish: ['bullish', 'somewhat_bullish'],
  neutral: ['neutral'],
  bearish: ['bearish', 'somewhat_bearish'],
};

@Injectable()
export class StorySearchRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the id and publication time of each matching story, newest first. */
  findMatches(query: StoryPageQuery): Promise<Cursor[]> {
    const { coinIds, timeframe, from, to, q, sentiment, sources, minImpact, cursor } = query;
    const labels = sentiment?.flatMap((side) => SENTIMENT_LABELS[side]);
    return this.database
      .select({ id: stories.id, time: stories.publishedAt })
      .from(stories)
      .where(
        and(
          cursor && sql`(${stories.publishedAt}, ${stories.id}) < (${cursor.time}, ${cursor.id})`,
          timeframe && gte(stories.publishedAt, subHours(new Date(), TIMEFRAME_HOURS[timeframe])),
          from && gte(stories.publishedAt, from),
          to && lte(stories.publishedAt, to),
          minImpact && gte(stories.impactMagnitude, minImpact),
          coinIds?.length ? arrayOverlaps(stories.coinIds, coinIds) : undefined,
          sources?.length ? arrayOverlaps(stories.sourceNames, sources) : undefined,
          labels?.length ? inArray(stories.sentimentLabel, labels) : undefined,
          q ? sql`${stories.searchVector} @@ ${buildSearchQuery(q)}::tsquery` : undefined,
        ),
      )
      .orderBy(desc(stories.publishedAt), desc(stories.id))
      .limit(query.limit);
  }
}
