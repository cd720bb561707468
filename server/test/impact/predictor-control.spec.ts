import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { ControllableImpactPredictor } from '../../dev/impact/controllable-impact-predictor.js';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { getImpact, insertPredictedStory, insertTrailingWeek } from '../support/impact.js';
import { setUpTestApp } from '../support/test-app.js';

const impactPredictor = new ControllableImpactPredictor();
const app = setUpTestApp({ impactPredictor, upstreams: [impactPredictor] });

describe('PUT /controls/impact-predictor', () => {
  beforeEach(async () => {
    freezeClock('2026-03-31T13:00:00Z');
    await insertCoins(app, BITCOIN);
    await insertTrailingWeek(app, 'bitcoin');
  });

  it.each([
    [true, { code: 'impact_unavailable' }],
    [false, { items: [{ direction: 'flat' }] }],
  ])('applies isFailing %s to the next story', async (isFailing, expectedBody) => {
    await supertest(app.upstreamServer.baseUrl)
      .put('/controls/impact-predictor')
      .send({ isFailing });

    const storyId = await insertPredictedStory(app);

    expect(await getImpact(app, storyId)).toMatchObject(expectedBody);
  });
});
