import { beforeEach, vi } from 'vitest';
import type { ImpactPredictor } from '../../src/impact/impact-predictor.js';
import type { ImpactEstimate } from '../../src/impact/impact.schemas.js';
import { freezeClock } from './clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from './coins.js';
import { insertHourlyPrices } from './prices.js';
import { insertStory } from './stories.js';
import { setUpTestApp, type TestApp } from './test-app.js';
import { getPremiumBody } from './users.js';

const PUBLISHED_AT = '2026-03-31T12:30:00Z';

export const ESTIMATE: ImpactEstimate = {
  direction: 'up',
  magnitude: 'medium',
  confidence: 0.4312,
  rationale: 'The bullish headline makes a rise more likely.',
};

/** Each test starts at 12:30 UTC on 2026-03-31, with price history for Bitcoin but not Ethereum. */
export function setUpImpactTestApp() {
  const predictImpact = vi.fn<ImpactPredictor['predictImpact']>();
  const app = setUpTestApp({ impactPredictor: { predictImpact } });
  beforeEach(async () => {
    freezeClock(PUBLISHED_AT);
    predictImpact.mockReset().mockResolvedValue(ESTIMATE);
    await insertCoins(app, BITCOIN, ETHEREUM);
    await insertTrailingWeek(app, 'bitcoin');
  });
  return { app, predictImpact };
}

/** Inserts a price of 100 for each hour of the week up to 12:00 UTC on 2026-03-31. */
export function insertTrailingWeek(app: TestApp, coinId: string) {
  return insertHourlyPrices(app, { coinId, endTime: '2026-03-31T12:00:00Z', pointCount: 169 });
}

/** Inserts a story published at 12:30 UTC on 2026-03-31, runs the prediction job, returns its id. */
export async function insertPredictedStory(app: TestApp, coinIds = ['bitcoin']) {
  const story = await insertStory(app, { coinIds, publishedAt: new Date(PUBLISHED_AT) });
  await app.runJob('predict-impact');
  return story.id;
}

export function getImpact(app: TestApp, storyId: string) {
  return getPremiumBody(app, `/stories/${storyId}/impact`);
}
