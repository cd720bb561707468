import { beforeEach, describe, expect, it } from 'vitest';
import { setUpMarketApp } from '../support/market.js';

const { app, catalog, faults, getCoin } = setUpMarketApp();

beforeEach(() => app.runJob('poll-coin-catalog'));

// The server remembers each download attempt for a minute, so every test uses its own coin.
describe('GET /coins/:id/logo', () => {
  it("serves the catalog's image at the coin's logoPath", async () => {
    const { logoPath } = await getCoin('bitcoin');

    const response = await app.request().get(logoPath);

    expect(response.headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': 'public, max-age=2592000',
    });
  });

  it('serves a stored logo while its source is down', async () => {
    await app.request().get('/coins/ethereum/logo');
    faults.setFault('/logos/', { status: 500 });

    const response = await app.request().get('/coins/ethereum/logo');

    expect(response.status).toBe(200);
  });

  it.each([
    { coinId: 'tether', contentType: 'image/svg+xml', byteCount: 100 },
    { coinId: 'eos', contentType: 'image/png', byteCount: 600_000 },
  ])('refuses $byteCount bytes of $contentType', async ({ coinId, contentType, byteCount }) => {
    faults.setFault('/logos/', {
      headers: { 'content-type': contentType },
      body: 'x'.repeat(byteCount),
    });

    const response = await app.request().get(`/coins/${coinId}/logo`);

    expect(response.status).toBe(404);
  });

  it('has no path when the image is not an HTTP URL', async () => {
    catalog.rowOverrides.set('bitcoin', { image: 'missing_large.png' });

    await app.runJob('poll-coin-catalog');

    expect(await getCoin('bitcoin')).toMatchObject({ logoPath: null });
  });
});
