import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { pricePoints } from '../../src/prices/prices.tables.js';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { insertStories, insertStory, listStories, listStoryTitles } from '../support/stories.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser } from '../support/users.js';

const app = setUpTestApp();

beforeEach(async () => {
  freezeClock('2026-06-15T12:00:00Z');
  await insertCoins(app, BITCOIN, ETHEREUM);
});

async function insertBitcoinPrice(time: string, priceUsd: string) {
  await app.database
    .insert(pricePoints)
    .values({ coinId: 'bitcoin', ts: new Date(time), priceUsd });
}

describe('GET /stories', () => {
  it('continues after the cursor when a newer story arrives', async () => {
    await insertStory(app, { title: 'Oldest', publishedAt: new Date('2026-06-15T09:00:00Z') });
    await insertStory(app, { title: 'Middle', publishedAt: new Date('2026-06-15T10:00:00Z') });
    const firstPage = await app.request().get('/stories?limit=1');
    await insertStory(app, { title: 'Newest' });

    const titles = await listStoryTitles(app, { cursor: firstPage.body.nextCursor });

    expect(titles).toEqual(['Oldest']);
  });

  it('lists each story once across pages when they share a time', async () => {
    await insertStories(app, 5);

    const firstPage = await app.request().get('/stories?limit=2');
    const laterStories = await listStories(app, { cursor: firstPage.body.nextCursor });

    expect([...firstPage.body.items, ...laterStories]).toEqual(await listStories(app));
  });

  it('fills a page of a rare filter with its newest matches', async () => {
    await insertStories(app, 100);
    for (const date of ['2026-01-02', '2026-01-05', '2026-01-03', '2026-01-04', '2025-12-01']) {
      await insertStory(app, { title: date, coinIds: ['bitcoin'], publishedAt: new Date(date) });
    }

    const titles = await listStoryTitles(app, { coinIds: 'bitcoin', limit: 2 });

    expect(titles).toEqual(['2026-01-05', '2026-01-04']);
  });

  it('gives each coin its price at publication', async () => {
    await insertStory(app, { coinIds: ['ethereum', 'bitcoin'] });
    await insertBitcoinPrice('2026-06-15T11:59:00Z', '60000.5');

    const [story] = await listStories(app);

    expect(story?.coins).toEqual([
      { coinId: 'ethereum', priceAtPublicationUsd: null },
      { coinId: 'bitcoin', priceAtPublicationUsd: '60000.5' },
    ]);
  });

  it.each([
    [true, 'high'],
    [false, null],
  ])('sends a user whose isPremium is %s the impact magnitude %s', async (isPremium, expected) => {
    await insertStory(app, { impactMagnitude: 'high' });
    const user = await createUser(app, { isPremium });

    expect(await listStories(app, {}, user)).toMatchObject([{ impactMagnitude: expected }]);
  });
});

describe('GET /stories/:id', () => {
  async function getCoinAt(time: string) {
    const story = await insertStory(app, { coinIds: ['bitcoin'] });
    vi.setSystemTime(time);
    const response = await app.request().get(`/stories/${story.id}`);
    return response.body.coins[0];
  }

  it('measures the price change from publication to 1 h and 24 h later', async () => {
    await insertBitcoinPrice('2026-06-15T12:00:00Z', '60000');
    await insertBitcoinPrice('2026-06-15T13:00:00Z', '61500');
    await insertBitcoinPrice('2026-06-16T12:00:00Z', '57000');

    expect(await getCoinAt('2026-06-16T12:00:00Z')).toEqual({
      coinId: 'bitcoin',
      priceAtPublicationUsd: '60000',
      priceAfter1hUsd: '61500',
      priceAfter24hUsd: '57000',
      change1hPct: '2.5',
      change24hPct: '-5',
    });
  });

  it('withholds a change until its period ends', async () => {
    await insertBitcoinPrice('2026-06-15T12:00:00Z', '60000');
    await insertBitcoinPrice('2026-06-15T12:59:00Z', '61500');

    expect(await getCoinAt('2026-06-15T12:59:59Z')).toMatchObject({ change1hPct: null });
  });

  it('reports missing history as null instead of 0%', async () => {
    await insertBitcoinPrice('2026-06-15T12:00:00Z', '60000');

    expect(await getCoinAt('2026-06-17T00:00:00Z')).toMatchObject({
      change1hPct: null,
      change24hPct: null,
    });
  });

  it('answers 404 for an unknown id', async () => {
    const response = await app.request().get(`/stories/${randomUUID()}`);

    expect(response.body).toMatchObject({ statusCode: 404, code: 'not_found' });
  });
});
