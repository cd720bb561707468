import { describe, expect, it, vi } from 'vitest';
import {
  ESTIMATE,
  getImpact,
  insertPredictedStory,
  insertTrailingWeek,
  setUpImpactTestApp,
} from '../support/impact.js';
import { insertHourlyPrices } from '../support/prices.js';

const UNAVAILABLE_BODY = { statusCode: 503, code: 'impact_unavailable' };

const { app, predictImpact } = setUpImpactTestApp();

describe('a failing predictor', () => {
  it.each([
    ['rejects', () => Promise.reject(new Error('Model error'))],
    ['never settles', () => new Promise<never>(() => {})],
    [
      'returns a 281-character rationale',
      async () => ({ ...ESTIMATE, rationale: 'x'.repeat(281) }),
    ],
    ['returns a confidence of NaN', async () => ({ ...ESTIMATE, confidence: NaN })],
  ])('makes the impact unavailable when it %s', async (_title, implementation) => {
    predictImpact.mockImplementation(implementation);

    const storyId = await insertPredictedStory(app);

    expect(await getImpact(app, storyId)).toMatchObject(UNAVAILABLE_BODY);
  });

  it('leaves the story readable', async () => {
    predictImpact.mockRejectedValue(new Error('Model error'));
    const storyId = await insertPredictedStory(app);

    const response = await app.request().get(`/stories/${storyId}`);

    expect(response.status).toBe(200);
  });

  it('is not called again before the retry time', async () => {
    predictImpact.mockRejectedValue(new Error('Model error'));
    await insertPredictedStory(app);

    await app.runJob('predict-impact');

    expect(predictImpact).toHaveBeenCalledOnce();
  });

  it('is retried at the retry time', async () => {
    predictImpact.mockRejectedValueOnce(new Error('Model error'));
    const storyId = await insertPredictedStory(app);
    vi.setSystemTime('2026-03-31T12:30:02Z');

    await app.runJob('predict-impact');

    expect(await getImpact(app, storyId)).toMatchObject({ items: [{ coinId: 'bitcoin' }] });
  });
});

describe('incomplete price history', () => {
  it('keeps the impact pending', async () => {
    const endTime = '2026-03-31T12:00:00Z';
    await insertHourlyPrices(app, { coinId: 'ethereum', endTime, pointCount: 168 });

    const storyId = await insertPredictedStory(app, ['ethereum']);

    expect(await getImpact(app, storyId)).toMatchObject({ status: 'pending', items: [] });
  });

  it('makes the impact unavailable after two minutes', async () => {
    const storyId = await insertPredictedStory(app, ['ethereum']);
    vi.setSystemTime('2026-03-31T12:32:00Z');

    await app.runJob('predict-impact');

    expect(await getImpact(app, storyId)).toMatchObject(UNAVAILABLE_BODY);
  });

  it("leaves the estimates of the story's other coins available", async () => {
    const storyId = await insertPredictedStory(app, ['ethereum', 'bitcoin']);

    vi.setSystemTime('2026-03-31T12:32:00Z');

    expect(await getImpact(app, storyId)).toMatchObject({
      status: 'ready',
      items: [{ coinId: 'bitcoin' }],
      unavailableCoinIds: ['ethereum'],
    });
  });

  it('yields an estimate once it is backfilled', async () => {
    const storyId = await insertPredictedStory(app, ['ethereum']);
    await insertTrailingWeek(app, 'ethereum');
    vi.setSystemTime('2026-03-31T12:30:05Z');

    await app.runJob('predict-impact');

    expect(await getImpact(app, storyId)).toMatchObject({ items: [{ coinId: 'ethereum' }] });
  });
});

describe('a story that arrives eight days after its publication', () => {
  it('has an unavailable impact', async () => {
    vi.setSystemTime('2026-04-08T12:30:00Z');

    const storyId = await insertPredictedStory(app);

    expect(await getImpact(app, storyId)).toMatchObject(UNAVAILABLE_BODY);
  });
});
