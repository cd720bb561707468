import { subHours } from 'date-fns';
import { and, arrayOverlaps, gte, inArray, lte, type SQL, sql } from 'drizzle-orm';
import { matchAfterCursor } from '../../api/pagination.js';
import type { SentimentSide, StoryFilter, StoryPageQuery, Timeframe } from '../stories.schemas.js';
import {
  type ImpactMagnitude,
  impactMagnitudeEnum,
  sentimentLabelEnum,
  stories,
  type StoryRow,
} from '../stories.tables.js';
import { matchAnyLexeme, matchWords } from './search-vector.js';

const TIMEFRAME_HOURS: Record<Timeframe, number> = { '1h': 1, '24h': 24, '7d': 168 };

const SENTIMENT_LABELS: Record<SentimentSide, StoryRow['sentimentLabel'][]> = {
  bullish: ['bullish', 'somewhat_bullish'],
  neutral: ['neutral'],
  bearish: ['bearish', 'somewhat_bearish'],
};

/** The index costs more with each coin, while testing rows costs less because more of them match. */
const MAX_INDEXED_COIN_COUNT = { alone: 120, combined: 40 };

export function matchTimeRange({ timeframe, from, to, cursor }: StoryPageQuery): SQL {
  const condition = and(
    matchAfterCursor(stories.publishedAt, stories.id, cursor),
    timeframe && gte(stories.publishedAt, subHours(new Date(), TIMEFRAME_HOURS[timeframe])),
    from && gte(stories.publishedAt, from),
    to && lte(stories.publishedAt, to),
  );
  return condition ?? sql`true`;
}

/** Tests a story of `week` against every filter but time. */
export function matchContent(filter: StoryFilter, week: SQL): SQL {
  const { coinIds = [], sources = [], minImpact, q } = filter;
  const labels = getSentimentLabels(filter);
  const condition = and(
    labels.length > 0 ? inArray(stories.sentimentLabel, labels) : undefined,
    minImpact && matchMinImpact(minImpact),
    sources.length > 0 ? arrayOverlaps(stories.sourceNames, sources) : undefined,
    coinIds.length > 0 ? matchAnyCoin(coinIds) : undefined,
    // `IS TRUE` keeps this test out of the index scan.
    q ? sql`(${matchWords(q, week)}) IS TRUE` : undefined,
  );
  return condition ?? sql`true`;
}

/** Narrows the stories of `week` through the inverted index. `matchContent` decides on each. */
export function matchCandidates(filter: StoryFilter, week: SQL): SQL {
  const { coinIds = [], sources = [], q } = filter;
  const labels = getSentimentLabels(filter);
  const otherLexemes = and(
    // A label matches a third of all stories, so beside a word it costs more than it saves.
    labels.length > 0 && !q ? matchAnyLexeme('label', labels, week) : undefined,
    sources.length > 0 ? matchAnyLexeme('source', sources, week) : undefined,
    q ? matchWords(q, week) : undefined,
  );
  const maxCoinCount = otherLexemes
    ? MAX_INDEXED_COIN_COUNT.combined
    : MAX_INDEXED_COIN_COUNT.alone;
  const usesCoinLexemes = coinIds.length > 0 && coinIds.length <= maxCoinCount;
  const coinLexemes = usesCoinLexemes ? matchAnyLexeme('coin', coinIds, week) : undefined;
  // Some lexeme must select the week, and every story has a label.
  return (
    and(otherLexemes, coinLexemes) ?? matchAnyLexeme('label', sentimentLabelEnum.enumValues, week)
  );
}

function getSentimentLabels({ sentiment = [] }: StoryFilter): StoryRow['sentimentLabel'][] {
  return sentiment.flatMap((side) => SENTIMENT_LABELS[side]);
}

function matchMinImpact(minImpact: ImpactMagnitude): SQL {
  const { enumValues } = impactMagnitudeEnum;
  const magnitudes = enumValues.slice(enumValues.indexOf(minImpact));
  return sql`ARRAY[${stories.impactMagnitude}] && ${sql.param(magnitudes)}`;
}

/** `= ANY` hashes a long list, whereas `&&` compares every pair. */
function matchAnyCoin(coinIds: string[]): SQL {
  return sql`EXISTS (
    SELECT FROM unnest(${stories.coinIds}) AS coin_id WHERE coin_id = ANY (${sql.param(coinIds)})
  )`;
}
