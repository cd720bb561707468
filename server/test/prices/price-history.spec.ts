import { beforeEach, describe, expect, it } from 'vitest';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { insertPointSeries } from '../support/prices.js';
import { setUpTestApp } from '../support/test-app.js';

const app = setUpTestApp();

beforeEach(async () => {
  freezeClock('2027-01-08T12:00:30Z');
  await insertCoins(app, BITCOIN);
});

async function getHistory(query: object, coinId = 'bitcoin') {
  const response = await app.request().get(`/coins/${coinId}/history`).query(query);
  return response.body;
}

describe('GET /coins/:id/history', () => {
  it.each([
    { query: { range: '1D' }, hourCount: 25, spacingMinutes: 1, pointCount: 290 },
    { query: { range: '7D' }, hourCount: 8 * 24, spacingMinutes: 5, pointCount: 170 },
    { query: { range: '30D' }, hourCount: 31 * 24, spacingMinutes: 15, pointCount: 362 },
    { query: { range: '1Y' }, hourCount: 400 * 24, spacingMinutes: 360, pointCount: 367 },
    {
      query: { from: '2027-01-08T05:22:30Z' },
      hourCount: 8,
      spacingMinutes: 0.25,
      pointCount: 400,
    },
  ])(
    'returns $pointCount points for $query',
    async ({ query, hourCount, spacingMinutes, pointCount }) => {
      await insertPointSeries(app, hourCount, spacingMinutes);

      const history = await getHistory(query);

      expect(history.items).toHaveLength(pointCount);
    },
  );

  it('ends with the current price', async () => {
    await insertPointSeries(app, 1, 60);

    expect(await getHistory({ range: '1D' })).toEqual({
      items: [
        { ts: '2027-01-08T12:00:00.000Z', priceUsd: '50000' },
        { ts: '2027-01-08T12:00:30.000Z', priceUsd: '60000' },
      ],
      isLoading: false,
    });
  });

  it('returns only the points between from and to', async () => {
    await insertPointSeries(app, 24, 60);

    const history = await getHistory({
      from: '2027-01-08T05:30:00+01:00',
      to: '2027-01-08T06:00:00Z',
    });

    expect(history.items).toMatchObject([
      { ts: '2027-01-08T05:00:00.000Z' },
      { ts: '2027-01-08T06:00:00.000Z' },
    ]);
  });

  it('returns no points for a window in the future', async () => {
    expect(await getHistory({ from: '2030-01-01T00:00:00Z' })).toMatchObject({ items: [] });
  });

  it.each([
    { query: { range: '2D' }, field: 'range' },
    { query: { range: '1D', from: '2027-01-01T00:00:00Z' }, field: 'range' },
    { query: { from: 'yesterday' }, field: 'from' },
    { query: { from: '0000-01-01T00:00:00Z' }, field: 'from' },
    { query: { from: '2027-01-02T00:00:00Z', to: '2027-01-01T00:00:00Z' }, field: 'to' },
  ])('rejects $query', async ({ query, field }) => {
    expect(await getHistory(query)).toMatchObject({ statusCode: 400, field });
  });

  it('answers 404 for an unknown coin', async () => {
    expect(await getHistory({}, 'unknown')).toMatchObject({ statusCode: 404, code: 'not_found' });
  });
});
