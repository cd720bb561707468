import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { FakeUpstream } from '../../dev/upstream-server.js';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { insertDailyPrices } from '../support/prices.js';
import { setUpTestApp } from '../support/test-app.js';

const failingFeed: FakeUpstream = {
  registerRoutes: (server) => server.get('/feed', (_request, reply) => reply.code(404).send()),
  getEnvironment: (baseUrl) => ({ NEWS_FEED_URLS: `${baseUrl}/feed` }),
};

const app = setUpTestApp({ upstreams: [failingFeed] });

async function computeCurrentReading() {
  await app.runJob('compute-fear-greed');
  const response = await app.request().get('/fear-greed');
  return response.body.current;
}

describe('Fear & Greed with a news feed', () => {
  beforeEach(async () => {
    freezeClock('2026-03-30T09:00:00Z');
    await insertCoins(app, BITCOIN);
    await insertDailyPrices(app, { endTime: '2026-03-30', pointCount: 270 });
  });

  it("waits for the feed's first poll", async () => {
    expect(await computeCurrentReading()).toBeNull();
  });

  it('waits for a poll that was due before midnight', async () => {
    await app.runJob('poll-news-feeds');

    vi.setSystemTime('2026-03-31T09:00:00Z');

    expect(await computeCurrentReading()).toBeNull();
  });

  it('does not wait for a failing feed to recover', async () => {
    await app.runJob('poll-news-feeds');

    expect(await computeCurrentReading()).toMatchObject({ date: '2026-03-30' });
  });
});
