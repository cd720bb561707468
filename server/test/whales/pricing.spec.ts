import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildEthereumTransfer } from '../../dev/chains/transactions.js';
import { pricePoints } from '../../src/prices/prices.tables.js';
import type { EthereumAsset } from '../../src/whales/assets.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { listStoredTransfers, setUpScannerApp } from '../support/whales.js';

const NOW = new Date('2026-03-01T12:00:00Z');

const { app, ethereum } = setUpScannerApp();

beforeEach(async () => {
  freezeClock(NOW);
  await insertCoins(
    app,
    BITCOIN,
    { ...ETHEREUM, volume24hUsd: '9000000000' },
    { id: 'tether', priceUsd: '1' },
  );
});

async function mineAndScan(asset: EthereumAsset, amount: string, time = NOW) {
  ethereum.mineBlock([buildEthereumTransfer(asset, { amount })], time);
  await app.runJob('scan-ethereum');
}

async function scanAfterMinutes(minutes: number) {
  advanceClock({ minutes });
  await app.runJob('scan-ethereum');
}

describe('pricing', () => {
  it.each([
    ['499999.999999', 0],
    ['500000', 1],
  ])('stores %s USDT as %i transfers', async (amount, expectedCount) => {
    await mineAndScan('USDT', amount);

    expect(await listStoredTransfers(app)).toHaveLength(expectedCount);
  });

  it('stores all 18 decimal places of an amount', async () => {
    await mineAndScan('ETH', '1000.000000000000000001');

    expect(await listStoredTransfers(app)).toMatchObject([{ amount: '1000.000000000000000001' }]);
  });

  it("stores the coin's trading volume", async () => {
    await mineAndScan('ETH', '1000');

    expect(await listStoredTransfers(app)).toMatchObject([{ volume24hUsd: '9000000000' }]);
  });

  it.each([
    ['WBTC', 'bitcoin', '12000000'],
    ['WETH', 'ethereum', '600000'],
  ] as const)('prices %s as %s', async (asset, coinId, usdValue) => {
    await mineAndScan(asset, '200');

    expect(await listStoredTransfers(app)).toMatchObject([{ asset, coinId, usdValue }]);
  });

  it('prices an old block at its own time', async () => {
    const blockTime = subHours(NOW, 1);
    await app.database
      .insert(pricePoints)
      .values({ coinId: 'ethereum', ts: subMinutes(blockTime, 1), priceUsd: '2000' });

    await mineAndScan('ETH', '1000', blockTime);

    expect(await listStoredTransfers(app)).toMatchObject([{ usdValue: '2000000', ts: blockTime }]);
  });

  it('dates a block from the future at the time it was read', async () => {
    await mineAndScan('ETH', '1000', addHours(NOW, 2));

    expect(await listStoredTransfers(app)).toMatchObject([{ ts: NOW }]);
  });
});

describe('a missing price', () => {
  it('delays the block until the price arrives', async () => {
    await mineAndScan('USDC', '1000000');
    await insertCoins(app, { id: 'usd-coin', priceUsd: '0.9' });

    await scanAfterMinutes(1);

    expect(await listStoredTransfers(app)).toMatchObject([{ usdValue: '900000' }]);
  });

  it('becomes $1 for an unlisted stablecoin after five minutes', async () => {
    await mineAndScan('DAI', '1000000');

    await scanAfterMinutes(5);

    expect(await listStoredTransfers(app)).toMatchObject([
      { usdValue: '1000000', detectedAt: new Date('2026-03-01T12:05:00Z') },
    ]);
  });

  it('becomes the latest price for a gap in history after five minutes', async () => {
    await mineAndScan('ETH', '1000', subHours(NOW, 6));

    await scanAfterMinutes(5);

    expect(await listStoredTransfers(app)).toMatchObject([
      { usdValue: '3000000', detectedAt: new Date('2026-03-01T12:05:00Z') },
    ]);
  });
});
