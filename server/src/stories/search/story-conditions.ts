import { subHours } from 'date-fns';
import { and, arrayOverlaps, gte, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SentimentSide, StoryFilter, StoryPageQuery, Timeframe } from '../stories.schemas.js';
import { impactMagnitudeEnum, stories, type StoryRow } from '../stories.tables.js';
import { buildSearchQuery } from './search-vector.js';

const TIMEFRAME_HOURS: Record<Timeframe, number> = { '1h': 1, '24h': 24, '7d': 168 };

const SENTIMENT_LABELS: Record<SentimentSide, StoryRow['sentimentLabel'][]> = {
  bullish: ['bullish', 'somewhat_bullish'],
  neutral: ['neutral'],
  bearish: ['bearish', 'somewhat_bearish'],
};

/** The index costs more with each coin, while testing rows costs less because more of them match. */
const MAX_INDEXED_COIN_COUNT = 40;

export function matchTimeRange({ timeframe, from, to, cursor }: StoryPageQuery): SQL {
  const condition = and(
    cursor && sql`(${stories.publishedAt}, ${stories.id}) < (${cursor.time}, ${cursor.id})`,
    timeframe && gte(stories.publishedAt, subHours(new Date(), TIMEFRAME_HOURS[timeframe])),
    from && gte(stories.publishedAt, from),
    to && lte(stories.publishedAt, to),
  );
  return condition ?? sql`true`;
}

/** Tests a story of `week` against every filter but time, in the terms of `stories_filter_index`. */
export function matchContent(filter: StoryFilter, week: SQL): SQL {
  const { coinIds, sources, sentiment, minImpact, q } = filter;
  const labels = sentiment?.flatMap((side) => SENTIMENT_LABELS[side]);
  const magnitudes = impactMagnitudeEnum.enumValues;
  const condition = and(
    labels?.length ? matchAnyValue(stories.sentimentLabel, labels) : undefined,
    minImpact &&
      matchAnyValue(stories.impactMagnitude, magnitudes.slice(magnitudes.indexOf(minImpact))),
    sources?.length ? arrayOverlaps(stories.sourceNames, sources) : undefined,
    coinIds?.length ? matchAnyCoin(coinIds) : undefined,
    q ? sql`${stories.searchVector} @@ ${buildSearchQuery(q, week)}` : undefined,
  );
  return condition ?? sql`true`;
}

function matchAnyValue(column: SQLWrapper, values: string[]): SQL {
  return sql`ARRAY[${column}] && ${sql.param(values)}`;
}

function matchAnyCoin(coinIds: string[]): SQL {
  if (coinIds.length <= MAX_INDEXED_COIN_COUNT) {
    return arrayOverlaps(stories.coinIds, coinIds);
  }
  return sql`EXISTS (
    SELECT FROM unnest(${stories.coinIds}) AS coin_id WHERE coin_id = ANY (${sql.param(coinIds)})
  )`;
}
