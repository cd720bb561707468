import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../../src/database/rows.js';
import { buildSearchVector } from '../../src/stories/search/search-vector.js';
import type { Story } from '../../src/stories/stories.schemas.js';
import { stories, storyCoins, storySources } from '../../src/stories/stories.tables.js';
import type { TestApp } from './test-app.js';
import type { TestUser } from './users.js';

type StoryOverrides = Partial<typeof stories.$inferInsert>;

function buildStory(overrides: StoryOverrides = {}) {
  const { sourceName = 'Ledger Post' } = overrides;
  const values = {
    title: 'Exchange publishes its quarterly report',
    summary: 'The report covers trading volume.',
    sourceName,
    sourceNames: [sourceName],
    coinIds: [],
    url: `https://ledgerpost.example/${randomUUID()}`,
    publishedAt: new Date(),
    sentimentScore: '0',
    sentimentLabel: 'neutral' as const,
    ...overrides,
  };
  const searchVector = buildSearchVector(values, [values.title, values.summary]);
  return { ...values, searchVector };
}

/** Inserts a neutral story with one source, published now. The coins in `coinIds` must exist. */
export async function insertStory(app: TestApp, overrides: StoryOverrides = {}) {
  const story = getOnlyRow(
    await app.database.insert(stories).values(buildStory(overrides)).returning(),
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

/** Inserts copies of one story, without rows for its sources or coins. */
export async function insertStories(app: TestApp, storyCount: number, overrides?: StoryOverrides) {
  if (storyCount > 0) {
    await app.database
      .insert(stories)
      .values(Array.from({ length: storyCount }, () => buildStory(overrides)));
  }
}

export async function listStories(app: TestApp, query = {}, user?: TestUser): Promise<Story[]> {
  const response = await app.request(user).get('/stories').query(query).expect(200);
  return response.body.items;
}

export async function listStoryTitles(app: TestApp, query = {}, user?: TestUser) {
  const items = await listStories(app, query, user);
  return items.map(({ title }) => title);
}
