import { afterEach, describe, expect, it } from 'vitest';
import { FaultInjector } from '../../dev/fault-injector.js';
import { FakeCatalog } from '../../dev/market/fake-catalog.js';
import { SampleMarket } from '../../dev/market/sample-market.js';
import { getSourceHealth } from '../support/health.js';
import { setUpTestApp, type TestApp } from '../support/test-app.js';

const faults = new FaultInjector();
const upstreams = [faults, new FakeCatalog(new SampleMarket([]))];

afterEach(() => faults.clearFaults());

async function readCatalogError(app: TestApp) {
  await app.runJob('poll-coin-catalog');
  const { error } = await getSourceHealth(app, 'coin-catalog');
  return error;
}

describe('the health routes', () => {
  const app = setUpTestApp({ upstreams, environment: { RATE_LIMIT_PER_MINUTE: '1' } });

  it.each(['/health', '/health/live', '/health/ready'])('do not rate limit %s', async (path) => {
    await app.request().get('/fiat-rates');

    const response = await app.request().get(path);

    expect(response.ok).toBe(true);
  });

  it('do not quote a malformed response', async () => {
    faults.setFault('/catalog/', { body: 'secret-key is invalid' });

    expect(await readCatalogError(app)).toBe('The response is not valid JSON');
  });

  it('do not report a read that a shutdown aborted as a failure', async () => {
    await Promise.allSettled([app.runJob('poll-coin-catalog', AbortSignal.abort())]);

    const response = await app.request().get('/health');

    expect(response.body.status).toBe('ok');
  });
});

describe('a source that refuses connections', () => {
  const app = setUpTestApp({ upstreams });

  it('appears in /health without its address', async () => {
    await app.upstreamServer.close();

    expect(await readCatalogError(app)).toBe('Request failed with ECONNREFUSED');
  });
});
