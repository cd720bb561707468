import { millisecondsInHour } from 'date-fns/constants';
import { isSevereEvent } from '../curation/event-type.js';
import { getSentimentLabel, scoreSentiment } from '../curation/sentiment.js';
import { buildSearchVector } from '../search/search-vector.js';
import type { NewStoryRow, StorySourceRow } from '../stories.tables.js';
import type { CoinCatalog } from './coin-catalog.js';
import { isRecentEnoughToPush } from './item-rules.js';

export const BREAKING_PUBLISHER_COUNT = 3;
const BREAKING_WINDOW_MS = millisecondsInHour;
const MAX_BREAKING_COIN_RANK = 20;
const SCORE_DECIMAL_PLACES = 3;

export type ComposedStory = NewStoryRow & { id: string; coinIds: string[] };

/** Derives a story from its `sources`, earliest first. The earliest gives its text, link and time. */
export function composeStory(
  sources: StorySourceRow[],
  catalog: CoinCatalog,
  now: Date,
): ComposedStory {
  const [firstSource] = sources;
  if (firstSource === undefined) {
    throw new Error('sources must not be empty');
  }
  const coins = [...new Set(sources.flatMap(({ title }) => catalog.findMentionedCoins(title)))];
  const sentimentScore = Number(scoreSentiment(firstSource.title).toFixed(SCORE_DECIMAL_PLACES));
  const breaking =
    isWidelyReported(sources) || sources.some(({ title }) => isSevereForTopCoin(title, catalog));
  const mayPush =
    firstSource.mayPush &&
    sources.some(({ publishedAt }) => isRecentEnoughToPush(publishedAt, now));
  const searchTexts = [
    ...sources.flatMap(({ title, summary }) => [title, summary]),
    ...coins.flatMap(({ symbol, name }) => [symbol, name]),
  ];
  const story = {
    id: firstSource.storyId,
    title: firstSource.title,
    summary: sources.find(({ summary }) => summary !== '')?.summary ?? '',
    url: firstSource.url,
    publishedAt: firstSource.publishedAt,
    sourceName: firstSource.publisherName,
    sourceNames: sources.map(({ publisherName }) => publisherName),
    sourceCount: sources.length,
    coinIds: coins.map(({ id }) => id),
    needsTagging: catalog.isEmpty,
    sentimentScore: String(sentimentScore),
    sentimentLabel: getSentimentLabel(sentimentScore),
    breaking,
    announceableAt: breaking && mayPush ? now : null,
  };
  return { ...story, searchVector: buildSearchVector(story, searchTexts) };
}

function isWidelyReported(sources: StorySourceRow[]): boolean {
  const timesMs = sources.map(({ publishedAt }) => publishedAt.getTime());
  return timesMs.some((startMs, index) => {
    const endMs = timesMs[index + BREAKING_PUBLISHER_COUNT - 1];
    return endMs !== undefined && endMs - startMs <= BREAKING_WINDOW_MS;
  });
}

function isSevereForTopCoin(title: string, catalog: CoinCatalog): boolean {
  if (!isSevereEvent(title)) {
    return false;
  }
  const coins = catalog.findMentionedCoins(title);
  return coins.some(({ rank }) => rank !== null && rank <= MAX_BREAKING_COIN_RANK);
}
