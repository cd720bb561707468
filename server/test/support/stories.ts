import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../src/database/rows.js';
import { buildSearchVector } from '../../src/stories/search-terms.js';
import { stories, storyCoins, storySources } from '../../src/stories/stories.tables.js';
import type { TestApp } from './test-app.js';

export type StoryOverrides = Partial<typeof stories.$inferInsert>;

/** Inserts a neutral story with one source, published now. The coins in `coinIds` must exist. */
export async function insertStory(app: TestApp, overrides: StoryOverrides = {}) {
  const values = {
    title: 'Exchange publishes its quarterly report',
    summary: 'The report covers trading volume.',
    sourceName: 'Ledger Post',
    url: `https://ledgerpost.example/${randomUUID()}`,
    publishedAt: new Date(),
    sentimentScore: '0',
    sentimentLabel: 'neutral' as const,
    ...overrides,
  };
  const searchVector = buildSearchVector([values.title, values.summary]);
  const story = getOnlyRow(
    await app.database
      .insert(stories)
      .values({ sourceNames: [values.sourceName], searchVector, ...values })
      .returning(),
  );
  const { id: storyId, title, summary, sourceName, url, publishedAt } = story;
  await app.database.insert(storySources).values({
    storyId,
    publisherId: sourceName,
    publisherName: sourceName,
    url,
    canonicalUrl: url,
    title,
    summary,
    publishedAt,
    mayPush: true,
  });
  for (const coinId of story.coinIds) {
    await app.database.insert(storyCoins).values({ storyId, coinId, publishedAt });
  }
  return story;
}
