import { beforeEach, describe, expect, it } from 'vitest';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { insertStories, insertStory, listStoryTitles } from '../support/stories.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, type TestUser } from '../support/users.js';

const UNKNOWN_COIN_IDS = Array.from({ length: 499 }, (_, index) => `unlisted-long-coin-${index}`);

const app = setUpTestApp();
let premiumUser: TestUser;

beforeEach(async () => {
  freezeClock('2026-06-15T12:00:00Z');
  await insertCoins(app, BITCOIN, ETHEREUM);
  premiumUser = await createUser(app, { isPremium: true });
});

// With a limit of 4, a match behind 100 newer stories is found through the inverted index.
describe.each([0, 100])('GET /stories behind %i newer stories', (newerStoryCount) => {
  beforeEach(async () => {
    await insertStories(app, newerStoryCount);
    await insertStory(app, {
      title: 'Rally',
      summary: 'Fund approved',
      coinIds: ['bitcoin'],
      sentimentLabel: 'bullish',
      impactMagnitude: 'high',
      sourceNames: ['Alpha', 'Beta'],
      publishedAt: new Date('2026-06-15T09:00:00Z'),
    });
    await insertStory(app, {
      title: 'Uptick',
      summary: 'Fund grows',
      coinIds: ['bitcoin', 'ethereum'],
      sentimentLabel: 'somewhat_bullish',
      impactMagnitude: 'medium',
      sourceName: 'Beta',
      publishedAt: new Date('2026-06-12T00:00:00Z'),
    });
    await insertStory(app, {
      title: 'Dip',
      summary: 'Funding falls',
      coinIds: ['ethereum'],
      sentimentLabel: 'somewhat_bearish',
      impactMagnitude: 'low',
      sourceName: 'Gamma',
      publishedAt: new Date('2025-09-01T00:00:00Z'),
    });
  });

  it.each([
    [{ coinIds: 'ethereum' }, ['Uptick', 'Dip']],
    [{ coinIds: 'bitcoin,ethereum' }, ['Rally', 'Uptick', 'Dip']],
    [{ coinIds: 'unlisted' }, []],
    [{ sentiment: 'bullish' }, ['Rally', 'Uptick']],
    [{ sentiment: 'bullish,bearish' }, ['Rally', 'Uptick', 'Dip']],
    [{ sources: 'Beta' }, ['Rally', 'Uptick']],
    [{ sources: 'Alpha,Gamma' }, ['Rally', 'Dip']],
    [{ minImpact: 'low' }, ['Rally', 'Uptick', 'Dip']],
    [{ minImpact: 'medium' }, ['Rally', 'Uptick']],
    [{ minImpact: 'high' }, ['Rally']],
    [{ q: 'f' }, ['Rally', 'Uptick', 'Dip']],
    [{ q: 'FUND' }, ['Rally', 'Uptick', 'Dip']],
    [{ q: 'fund appro' }, ['Rally']],
    [{ q: 'fun approved' }, []],
    [{ q: "!dip:* & (falls'\\" }, ['Dip']],
    [{ q: '%' }, []],
    [{ coinIds: 'ethereum', sentiment: 'bullish' }, ['Uptick']],
    [{ coinIds: 'bitcoin', sentiment: 'neutral' }, []],
    [{ q: 'fund', sentiment: 'bearish' }, ['Dip']],
    [{ coinIds: 'bitcoin', timeframe: '24h' }, ['Rally']],
    [
      { coinIds: 'ethereum', timeframe: '7d', q: 'fund', sources: 'Beta', minImpact: 'low' },
      ['Uptick'],
    ],
    [{ from: '2026-06-12T00:00:00Z', to: '2026-06-15T11:00:00+02:00' }, ['Rally', 'Uptick']],
    [{ from: '2026-06-12T00:00:00.001Z', to: '2026-06-15T08:59:59.999Z' }, []],
  ])('filters by %j', async (filter, expectedTitles) => {
    const titles = await listStoryTitles(app, { ...filter, limit: 4 }, premiumUser);

    expect(titles).toEqual(expectedTitles);
  });

  it('filters by 500 coins', async () => {
    const coinIds = [...UNKNOWN_COIN_IDS, 'ethereum'].join(',');

    expect(await listStoryTitles(app, { coinIds, limit: 4 })).toEqual(['Uptick', 'Dip']);
  });
});

describe('GET /stories', () => {
  it.each([
    ['1h', '2026-06-15T11:00:00Z'],
    ['24h', '2026-06-14T12:00:00Z'],
    ['7d', '2026-06-08T12:00:00Z'],
  ])('starts the timeframe %s at %s', async (timeframe, start) => {
    await insertStory(app, { title: 'Inside', publishedAt: new Date(start) });
    await insertStory(app, { title: 'Outside', publishedAt: new Date(Date.parse(start) - 1) });

    expect(await listStoryTitles(app, { timeframe })).toEqual(['Inside']);
  });

  it.each([
    ['the same day', '2026-06-15T00:00:00Z'],
    ['the day before', '2026-06-14T23:59:59.999Z'],
    ['an earlier week of the index', '2026-06-10T23:59:59.999Z'],
    ['the eighth day', '2026-06-08T00:00:00.001Z'],
    ['the ninth day', '2026-06-07T23:59:59.999Z'],
  ])('continues from a new match to one on %s', async (_, time) => {
    const timeMs = Date.parse(time);
    await insertStory(app, { title: 'Monero first' });
    await insertStories(app, 100, { publishedAt: new Date('2026-06-15T11:00:00Z') });
    await insertStory(app, { title: 'Monero second', publishedAt: new Date(timeMs) });
    await insertStory(app, { title: 'Monero third', publishedAt: new Date(timeMs - 1) });

    const titles = await listStoryTitles(app, { q: 'monero', limit: 2 });

    expect(titles).toEqual(['Monero first', 'Monero second']);
  });

  it('needs all of a common last word after a rare one', async () => {
    const publishedAt = new Date('2026-01-01T00:00:00Z');
    await insertStories(app, 100, { title: 'Exchange news' });
    await insertStory(app, { title: 'Monero exchanges', publishedAt });
    await insertStory(app, { title: 'Monero exploit', publishedAt });

    const titles = await listStoryTitles(app, { q: 'monero exchange', limit: 4 });

    expect(titles).toEqual(['Monero exchanges']);
  });

  it('ignores empty lists and blank search text', async () => {
    await insertStory(app, { title: 'Rally' });

    expect(await listStoryTitles(app, { coinIds: '', sentiment: '', q: ' ' })).toEqual(['Rally']);
  });

  it.each([
    ['timeframe', { timeframe: '2h' }],
    ['sentiment', { sentiment: 'bullish,happy' }],
    ['minImpact', { minImpact: 'huge' }],
    ['coinIds', { coinIds: [...UNKNOWN_COIN_IDS, 'bitcoin', 'ethereum'].join(',') }],
    ['sources', { sources: 'a\0b' }],
    ['q', { q: 'a'.repeat(201) }],
    ['to', { to: 'yesterday' }],
    ['to', { to: '0000-01-01T00:00:00Z' }],
    ['from', { from: '2026-06-15T00:00:00Z', to: '2026-06-14T00:00:00Z' }],
    ['cursor', { cursor: 'abc' }],
    ['limit', { limit: 101 }],
  ])('names the invalid parameter %s', async (field, query) => {
    const response = await app.request(premiumUser).get('/stories').query(query);

    expect(response.body).toMatchObject({ statusCode: 400, field });
  });
});

describe.each(['/stories', '/stories/count'])('premium filters of GET %s', (path) => {
  it.each(['sentiment=bullish', 'sources=Alpha', 'minImpact=low'])(
    'refuses %s to a free user',
    async (query) => {
      const freeUser = await createUser(app);

      const response = await app.request(freeUser).get(path).query(query);

      expect(response.body).toMatchObject({ statusCode: 403, code: 'premium_required' });
    },
  );

  it('refuses a guest', async () => {
    const response = await app.request().get(path).query({ sentiment: 'bullish' });

    expect(response.body).toMatchObject({ statusCode: 403, code: 'premium_required' });
  });
});

describe('GET /stories/count', () => {
  it('counts only the stories that match', async () => {
    await insertStory(app, { coinIds: ['bitcoin'] });
    await insertStory(app, { coinIds: ['ethereum'] });

    const response = await app.request().get('/stories/count?coinIds=bitcoin');

    expect(response.body).toEqual({ count: 1, isCapped: false });
  });

  it.each([
    [200, { count: 200, isCapped: false }],
    [201, { count: 200, isCapped: true }],
  ])('reports %i stories as %j', async (storyCount, expected) => {
    await insertStories(app, storyCount);

    const response = await app.request().get('/stories/count');

    expect(response.body).toEqual(expected);
  });
});
