import { randomUUID } from 'node:crypto';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { BroadcastService } from '../../src/database/broadcast.service.js';
import { STORIES_STORED } from '../../src/stories/stories.events.js';
import { storyCoins, storySources } from '../../src/stories/stories.tables.js';
import {
  ESTIMATE,
  getImpact,
  insertPredictedStory,
  insertTrailingWeek,
  setUpImpactTestApp,
} from '../support/impact.js';
import { insertHourlyPrices } from '../support/prices.js';
import { insertStory } from '../support/stories.js';
import { getPremiumBody } from '../support/users.js';

const { app, predictImpact } = setUpImpactTestApp();

describe('GET /stories/:id/impact', () => {
  it("returns the predictor's estimate for the story's coin", async () => {
    const storyId = await insertPredictedStory(app);

    expect(await getImpact(app, storyId)).toMatchObject({
      status: 'ready',
      items: [{ coinId: 'bitcoin', direction: 'up', magnitude: 'medium', confidence: '0.43' }],
    });
  });

  it('gives the limits of the magnitude bands', async () => {
    const { magnitudeBands } = await getImpact(app, await insertPredictedStory(app));

    expect(magnitudeBands).toEqual({
      low: { minPct: 0, maxPct: 2 },
      medium: { minPct: 2, maxPct: 5 },
      high: { minPct: 5, maxPct: null },
    });
  });

  it('is pending before the job has run', async () => {
    const story = await insertStory(app, { coinIds: ['bitcoin'] });

    expect(await getImpact(app, story.id)).toMatchObject({ status: 'pending', items: [] });
  });

  it('has no items for a story without coins', async () => {
    const storyId = await insertPredictedStory(app, []);

    expect(await getImpact(app, storyId)).toMatchObject({ status: 'ready', items: [] });
  });

  it('answers 404 for an unknown story', async () => {
    expect(await getImpact(app, randomUUID())).toMatchObject({ statusCode: 404 });
  });
});

describe('the predict-impact job', () => {
  it('is queued by STORIES_STORED', async () => {
    await app.get(EventEmitter2).emitAsync(STORIES_STORED);

    const { rows } = await app.database.execute(
      sql`SELECT task_identifier FROM graphile_worker.jobs`,
    );
    expect(rows).toContainEqual({ task_identifier: 'predict-impact' });
  });

  it('never revises an estimate', async () => {
    const storyId = await insertPredictedStory(app);
    predictImpact.mockResolvedValue({ ...ESTIMATE, direction: 'down' });

    await app.runJob('predict-impact');

    expect(await getImpact(app, storyId)).toMatchObject({ items: [{ direction: 'up' }] });
  });

  it('passes no price from after the publication to the predictor', async () => {
    vi.setSystemTime('2026-03-31T18:00:00Z');
    await insertHourlyPrices(app, { endTime: '2026-03-31T18:00Z', pointCount: 6, priceUsd: '50' });

    await insertPredictedStory(app);

    expect(predictImpact.mock.lastCall?.[0].hourlyPrices).toEqual(Array(169).fill(100));
  });

  it('counts no source dated after the publication', async () => {
    await insertStory(app, { coinIds: ['bitcoin'], sourceCount: 3 });
    const [source] = await app.database.select().from(storySources);
    await app.database.insert(storySources).values([
      { ...source!, publisherId: 'simultaneous' },
      { ...source!, publisherId: 'later', publishedAt: new Date('2026-03-31T12:31:00Z') },
    ]);

    await app.runJob('predict-impact');

    expect(predictImpact.mock.lastCall?.[0].sourceCount).toBe(2);
  });
});

describe("a story's impactMagnitude", () => {
  it('is the highest magnitude among its coins', async () => {
    await insertTrailingWeek(app, 'ethereum');
    predictImpact.mockResolvedValueOnce({ ...ESTIMATE, magnitude: 'high' });

    const storyId = await insertPredictedStory(app, ['bitcoin', 'ethereum']);

    const story = await getPremiumBody(app, `/stories/${storyId}`);
    expect(story.impactMagnitude).toBe('high');
  });

  it('is cleared when the story loses its coins', async () => {
    const storyId = await insertPredictedStory(app);
    await app.database.delete(storyCoins);

    await app.runJob('update-story-magnitudes');

    const story = await getPremiumBody(app, `/stories/${storyId}`);
    expect(story.impactMagnitude).toBeNull();
  });

  it('is broadcast only when it changes', async () => {
    const publish = vi.spyOn(app.get(BroadcastService), 'publish');

    await insertPredictedStory(app);
    await app.runJob('update-story-magnitudes');

    expect(publish).toHaveBeenCalledExactlyOnceWith('stories');
  });
});
