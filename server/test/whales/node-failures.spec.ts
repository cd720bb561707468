import { afterEach, describe, expect, it } from 'vitest';
import { buildBitcoinTransfer } from '../../dev/chains/transactions.js';
import { scannedBlocks } from '../../src/whales/whales.tables.js';
import { advanceClock } from '../support/clock.js';
import { getSourceHealth } from '../support/health.js';
import { setUpScannerApp } from '../support/whales.js';

const { app, bitcoin, faults } = setUpScannerApp();

// A successful scan resets the job's backoff for the next test.
afterEach(async () => {
  faults.clearFaults();
  bitcoin.dropAllMinedBlocks();
  await app.database.delete(scannedBlocks);
  await scanAfterSeconds(3600);
});

async function scanAfterSeconds(seconds: number) {
  advanceClock({ seconds });
  await app.runJob('scan-bitcoin');
}

describe('/health', () => {
  it.each([
    [{ status: 401 }, 'Request failed with status code 401'],
    [{ status: 200, body: '<html>' }, 'getblockcount returned HTTP 200 without a JSON-RPC body'],
    [{ status: 200, body: '{"result":null}' }, 'getblockcount returned no result'],
    [
      { status: 500, body: '{"result":null,"error":{"code":-28}}' },
      'getblockcount failed with JSON-RPC error -28',
    ],
    [
      { status: 200, body: '{"error":{"code":-1,"message":"bad key secret"}}' },
      'getblockcount failed with JSON-RPC error -1',
    ],
  ])('describes the response %j without quoting it', async (failure, error) => {
    faults.setFault('/bitcoin', failure);

    await app.runJob('scan-bitcoin');

    expect(await getSourceHealth(app, 'bitcoin')).toMatchObject({ status: 'failing', error });
  });

  it('reports a response over 64 MiB', async () => {
    faults.setFault('/bitcoin', { status: 200, body: Buffer.alloc(64 * 1024 * 1024 + 1) });

    await app.runJob('scan-bitcoin');

    expect(await getSourceHealth(app, 'bitcoin')).toMatchObject({
      error: 'maxContentLength size of 67108864 exceeded',
    });
  });

  it('names the coin whose price a block waits for', async () => {
    bitcoin.mineBlock([buildBitcoinTransfer({ amount: '100' })], new Date('2026-03-01T12:00:00Z'));

    await app.runJob('scan-bitcoin');

    expect(await getSourceHealth(app, 'bitcoin')).toMatchObject({
      error: 'No price of bitcoin is stored for 2026-03-01T12:00:00.000Z',
    });
  });

  it('reports a node that is still synchronising', async () => {
    await app.database.insert(scannedBlocks).values({ chain: 'bitcoin', height: 900, hash: 'abc' });

    await app.runJob('scan-bitcoin');

    expect(await getSourceHealth(app, 'bitcoin')).toMatchObject({
      error: "The node's tip 0 is far below the scanned height 900",
    });
  });
});

describe('retries', () => {
  it.each([
    [30, 'failing'],
    [60, 'ok'],
  ])('%i s into a Retry-After of 60 s, the source is %s', async (seconds, status) => {
    faults.setFault('/bitcoin', { status: 429, headers: { 'retry-after': '60' } });
    await scanAfterSeconds(0);
    faults.clearFaults();

    await scanAfterSeconds(seconds);

    expect(await getSourceHealth(app, 'bitcoin')).toMatchObject({ status });
  });

  it.each([
    [9, 1, 'ok'],
    [10, 1, 'failing'],
    [10, 10, 'ok'],
  ])('after %i failures and %i s, the source is %s', async (failureCount, seconds, status) => {
    faults.setFault('/bitcoin', { status: 503 });
    for (let attempt = 0; attempt < failureCount; attempt += 1) {
      await scanAfterSeconds(0);
    }
    faults.clearFaults();

    await scanAfterSeconds(seconds);

    expect(await getSourceHealth(app, 'bitcoin')).toMatchObject({ status });
  });
});
