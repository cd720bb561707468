import type { Story } from '@/services/api/schema';

const STORIES_PER_AD = 8;

export interface StoryPage {
  items: Story[];
  nextCursor: string | null;
}

export type FeedItem = { type: 'story'; key: string; story: Story } | { type: 'ad'; key: string };

export function buildFeedItems(stories: Story[], { hasAds }: { hasAds: boolean }): FeedItem[] {
  // A story moves to a later page when an earlier report is merged into it, and so can load twice.
  const storiesById = new Map(stories.map((story) => [story.id, story]));
  return [...storiesById.values()].flatMap((story, index): FeedItem[] => {
    const storyItem: FeedItem = { type: 'story', key: story.id, story };
    const precedesAd = hasAds && (index + 1) % STORIES_PER_AD === 0;
    return precedesAd ? [storyItem, { type: 'ad', key: `ad-${index}` }] : [storyItem];
  });
}

/** A story that only moved up from the second page is not new. */
export function countNewStories(shownPage: StoryPage, latestPage: StoryPage): number {
  const shownIds = new Set(shownPage.items.map((story) => story.id));
  const pageEnd = shownPage.nextCursor === null ? undefined : shownPage.items.at(-1)?.publishedAt;
  return latestPage.items.filter(
    (story) => !shownIds.has(story.id) && (pageEnd === undefined || story.publishedAt > pageEnd),
  ).length;
}
