import { beforeEach, describe, expect, it, vi } from 'vitest';
import { FEAR_GREED_COMPUTED } from '../../src/indices/indices.events.js';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { spyOnEvent } from '../support/events.js';
import { insertDailyPrices } from '../support/prices.js';
import { insertStory } from '../support/stories.js';
import { setUpTestApp } from '../support/test-app.js';

const app = setUpTestApp();

beforeEach(async () => {
  freezeClock('2026-03-31T09:00:00Z');
  await insertCoins(app, BITCOIN);
});

async function computeFearGreed() {
  await app.runJob('compute-fear-greed');
  const response = await app.request().get('/fear-greed');
  return response.body;
}

async function insertBullishStories(storyCount: number, publishedAt: string) {
  for (let index = 0; index < storyCount; index += 1) {
    await insertStory(app, { sentimentScore: '0.35', publishedAt: new Date(publishedAt) });
  }
}

describe('Fear & Greed with complete price history', () => {
  beforeEach(() => insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 320 }));

  it('backfills today and the 30 days before it', async () => {
    const { history } = await computeFearGreed();

    expect(history).toHaveLength(31);
  });

  it('starts the history with the oldest reading', async () => {
    const { history } = await computeFearGreed();

    expect(history[0]).toEqual({ date: '2026-03-01', value: 49, label: 'neutral' });
  });

  it("gives a guest today's three components", async () => {
    await insertBullishStories(3, '2026-03-30T12:00:00Z');

    const { current } = await computeFearGreed();

    expect(current).toEqual({
      date: '2026-03-31',
      value: 57,
      label: 'greed',
      components: { momentum: 42, volatility: 100, sentiment: 100 },
    });
  });

  it.each([
    ['two stories', 2, '2026-03-30T12:00:00Z'],
    ['stories of the same UTC day', 3, '2026-03-31T00:00:00Z'],
    ['stories older than the previous UTC day', 3, '2026-03-29T23:59:59Z'],
  ])('derives no sentiment from %s', async (_title, storyCount, publishedAt) => {
    await insertBullishStories(storyCount, publishedAt);

    const { current } = await computeFearGreed();

    expect(current.components.sentiment).toBeNull();
  });

  it('never revises a stored reading', async () => {
    await computeFearGreed();
    await insertBullishStories(3, '2026-03-30T12:00:00Z');

    const { current } = await computeFearGreed();

    expect(current.value).toBe(49);
  });

  it('fills the days that were missed', async () => {
    await computeFearGreed();
    vi.setSystemTime('2026-04-03T00:00:05Z');
    await insertDailyPrices(app, { endTime: '2026-04-03', pointCount: 3 });

    const { history } = await computeFearGreed();

    expect(history.slice(-3)).toMatchObject([
      { date: '2026-04-01' },
      { date: '2026-04-02' },
      { date: '2026-04-03' },
    ]);
  });

  it("serves yesterday's reading until the last close is stored", async () => {
    vi.setSystemTime('2026-04-01T00:00:05Z');

    const { current } = await computeFearGreed();

    expect(current.date).toBe('2026-03-31');
  });

  it('emits FEAR_GREED_COMPUTED once a day', async () => {
    const listener = spyOnEvent(app, FEAR_GREED_COMPUTED);

    await computeFearGreed();
    await computeFearGreed();

    expect(listener).toHaveBeenCalledOnce();
  });
});

describe('Fear & Greed with incomplete price history', () => {
  it('stores no reading from 269 closes', async () => {
    await insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 269 });

    expect(await computeFearGreed()).toEqual({ current: null, history: [] });
  });

  it('stores a reading from a window with three consecutive closes missing', async () => {
    await insertDailyPrices(app, { endTime: '2025-12-28', pointCount: 300 });
    await insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 90 });

    expect(await computeFearGreed()).toMatchObject({ current: { date: '2026-03-31' } });
  });

  it('stores no reading from a window with four consecutive closes missing', async () => {
    await insertDailyPrices(app, { endTime: '2025-12-27', pointCount: 300 });
    await insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 90 });

    expect(await computeFearGreed()).toEqual({ current: null, history: [] });
  });

  it('adds earlier days when older closes arrive', async () => {
    await insertDailyPrices(app, { endTime: '2026-03-31', pointCount: 270 });
    await computeFearGreed();
    await insertDailyPrices(app, { endTime: '2025-07-04', pointCount: 30 });

    const { history } = await computeFearGreed();

    expect(history).toHaveLength(31);
  });
});
