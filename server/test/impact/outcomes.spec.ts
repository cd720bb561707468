import { describe, expect, it, vi } from 'vitest';
import { priceBackfills } from '../../src/prices/prices.tables.js';
import { getImpact, insertPredictedStory, setUpImpactTestApp } from '../support/impact.js';
import { insertHourlyPrices } from '../support/prices.js';
import { insertStory } from '../support/stories.js';
import { getPremiumBody } from '../support/users.js';

const { app } = setUpImpactTestApp();

/** Stores `priceUsd` for the `pointCount` hours up to `endTime`, and runs the job at that time. */
async function observePrices(endTime: string, pointCount: number, priceUsd: string) {
  vi.setSystemTime(endTime);
  await insertHourlyPrices(app, { endTime, pointCount, priceUsd });
  await app.runJob('observe-impact');
}

async function insertPredictedStories(storyCount: number) {
  await Promise.all(
    Array.from({ length: storyCount }, () => insertStory(app, { coinIds: ['bitcoin'] })),
  );
  await app.runJob('predict-impact');
}

describe('the observe-impact job', () => {
  it('records nothing before the first hour has passed', async () => {
    const storyId = await insertPredictedStory(app);

    await observePrices('2026-03-31T13:00:00Z', 1, '101.5');

    expect(await getImpact(app, storyId)).toMatchObject({
      items: [{ observedChange1hPct: null, observedChange24hPct: null }],
    });
  });

  it('measures each change from the price at publication', async () => {
    const storyId = await insertPredictedStory(app);

    await observePrices('2026-03-31T14:00:00Z', 2, '101.5');
    await observePrices('2026-04-01T13:00:00Z', 2, '94');

    expect(await getImpact(app, storyId)).toMatchObject({
      items: [{ observedChange1hPct: '1.5', observedChange24hPct: '-6' }],
    });
  });

  it('leaves a change null when its period ends in a gap', async () => {
    const storyId = await insertPredictedStory(app);

    await observePrices('2026-04-01T13:00:00Z', 2, '94');

    expect(await getImpact(app, storyId)).toMatchObject({
      items: [{ observedChange1hPct: null, observedChange24hPct: '-6' }],
    });
  });

  it.each([
    { failureCount: 0, expected: null },
    { failureCount: 1, expected: '1.5' },
  ])(
    'records $expected while a backfill is pending after $failureCount failures',
    async ({ failureCount, expected }) => {
      const storyId = await insertPredictedStory(app);
      const missingSince = new Date('2026-03-31T13:00:00Z');
      await app.database
        .insert(priceBackfills)
        .values({ coinId: 'bitcoin', missingSince, failureCount });

      await observePrices('2026-03-31T14:00:00Z', 2, '101.5');

      expect(await getImpact(app, storyId)).toMatchObject({
        items: [{ observedChange1hPct: expected }],
      });
    },
  );
});

describe('GET /impact/track-record', () => {
  it('counts no estimate without a 24-hour outcome', async () => {
    await insertPredictedStory(app);

    expect(await getPremiumBody(app, '/impact/track-record')).toMatchObject({ sampleCount: 0 });
  });

  it('withholds the rates of 29 samples', async () => {
    await insertPredictedStories(29);
    await observePrices('2026-04-01T13:00:00Z', 25, '103');

    expect(await getPremiumBody(app, '/impact/track-record')).toEqual({
      windowDays: 90,
      sampleCount: 29,
      minSampleCount: 30,
      direction: null,
      magnitude: null,
    });
  });

  it.each([
    ['101.99', '1', '0'],
    ['102', '1', '1'],
    ['95.01', '0', '1'],
  ])(
    'rates 30 medium rises from 100 against a price of %s',
    async (priceUsd, directionHitRate, magnitudeHitRate) => {
      await insertPredictedStories(30);
      await observePrices('2026-04-01T13:00:00Z', 25, priceUsd);

      expect(await getPremiumBody(app, '/impact/track-record')).toMatchObject({
        sampleCount: 30,
        direction: { hitRate: directionHitRate },
        magnitude: { hitRate: magnitudeHitRate },
      });
    },
  );
});
