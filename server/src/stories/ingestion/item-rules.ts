import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FeedItem } from '../feeds/clean-feed.js';
import type { StorySourceRow } from '../stories.tables.js';

const NEW_EDITION_INTERVAL_MS = 12 * millisecondsInHour;
const MAX_CLOCK_SKEW_MS = millisecondsInMinute;
const MAX_PUSH_AGE_MS = millisecondsInHour;

export function isRecentEnoughToPush(publishedAt: Date, now: Date): boolean {
  return now.getTime() - publishedAt.getTime() <= MAX_PUSH_AGE_MS;
}

/** Returns null for an item that counts as undated: its date is missing, unreadable or future. */
export function getPublicationTime({ declaredAt }: FeedItem, now: Date): Date | null {
  if (declaredAt === null || declaredAt.getTime() - now.getTime() > MAX_CLOCK_SKEW_MS) {
    return null;
  }
  return declaredAt > now ? now : declaredAt;
}

/**
 * Picks the stored edition of `item`, or none when it is new. `editions` share its guid or URL,
 * newest first. There are several when a publisher reuses one guid for a daily roundup.
 */
export function findStoredEdition(
  item: FeedItem,
  editions: StorySourceRow[],
  now: Date,
): StorySourceRow | undefined {
  const identicalEdition = editions.find((edition) => hasSameText(item, edition));
  if (identicalEdition) {
    return identicalEdition;
  }
  const publishedAt = getPublicationTime(item, now);
  if (publishedAt === null) {
    return editions[0];
  }
  return editions.find((edition) => {
    const intervalMs = Math.abs(publishedAt.getTime() - edition.publishedAt.getTime());
    return intervalMs < NEW_EDITION_INTERVAL_MS;
  });
}

export function isRevision(item: FeedItem, edition: StorySourceRow): boolean {
  return !hasSameText(item, edition) || item.content.canonicalUrl !== edition.canonicalUrl;
}

function hasSameText({ content }: FeedItem, edition: StorySourceRow): boolean {
  return content.title === edition.title && content.summary === edition.summary;
}
