import { fileURLToPath } from 'node:url';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  buildBitcoinOutput,
  buildBitcoinTransfer,
  buildEthereumTransfer,
} from '../../dev/chains/transactions.js';
import { APP_CONFIG } from '../../src/config/config.module.js';
import { createApp } from '../../src/create-app.js';
import { BroadcastService } from '../../src/database/broadcast.service.js';
import { TrainedImpactPredictor } from '../../src/impact/trained-impact-predictor.js';
import { WHALE_TRANSFERS_STORED } from '../../src/whales/whales.events.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { spyOnEvent } from '../support/events.js';
import { TestApp } from '../support/test-app.js';
import { listStoredTransfers, setUpScannerApp } from '../support/whales.js';

const { app, bitcoin, ethereum, faults } = setUpScannerApp({
  EXCHANGE_WALLETS_FILE: fileURLToPath(new URL('exchange-wallets.csv', import.meta.url)),
});

beforeEach(async () => {
  freezeClock('2026-03-01T12:00:00Z');
  await insertCoins(app, BITCOIN, ETHEREUM);
});

async function listAmounts() {
  const transfers = await listStoredTransfers(app);
  return transfers.map(({ amount }) => amount);
}

/** Starts a second application on the same database and nodes. */
async function startSecondApp() {
  const secondApp = new TestApp();
  secondApp.nest = await createApp({
    config: app.nest.get(APP_CONFIG),
    impactPredictor: new TrainedImpactPredictor(),
  });
  onTestFinished(() => secondApp.nest.close());
  await secondApp.nest.init();
  return secondApp;
}

describe.each([
  {
    jobName: 'scan-bitcoin',
    node: bitcoin,
    initialBlockCount: 18,
    mineTransfer: (amount: string) =>
      bitcoin.mineBlock([buildBitcoinTransfer({ amount, seed: amount })]),
  },
  {
    jobName: 'scan-ethereum',
    node: ethereum,
    initialBlockCount: 100,
    mineTransfer: (amount: string) =>
      ethereum.mineBlock([buildEthereumTransfer('ETH', { amount, seed: amount })]),
  },
])('$jobName', ({ jobName, node, initialBlockCount, mineTransfer }) => {
  /** Mines one block for each amount. Equal amounts give the same transaction. */
  async function mineAndScan(...amounts: string[]) {
    amounts.forEach((amount) => mineTransfer(amount));
    await app.runJob(jobName);
  }

  it(`starts with the last ${initialBlockCount} blocks`, async () => {
    mineTransfer('1001');
    mineTransfer('1002');
    for (let blockCount = 1; blockCount < initialBlockCount; blockCount += 1) {
      node.mineBlock();
    }

    await app.runJob(jobName);

    expect(await listAmounts()).toEqual(['1002']);
  });

  it('resumes in a new process with no gap or duplicate', async () => {
    await mineAndScan('1001');
    mineTransfer('1002');
    mineTransfer('1003');
    const secondApp = await startSecondApp();

    await secondApp.runJob(jobName);

    expect(await listAmounts()).toEqual(['1001', '1002', '1003']);
  });

  it('stores a block once under concurrent scans', async () => {
    mineTransfer('1001');

    await Promise.all([app.runJob(jobName), app.runJob(jobName)]);

    expect(await listAmounts()).toEqual(['1001']);
  });

  it.each([
    ['longer', ['2001', '2002', '2003']],
    ['equally long', ['2001', '2002']],
    ['shorter', ['2001']],
  ])('replaces dropped blocks with a branch that is %s', async (_title, branchAmounts) => {
    await mineAndScan('1001', '1002', '1003');
    node.dropBlocks(2);

    await mineAndScan(...branchAmounts);

    expect(await listAmounts()).toEqual(['1001', ...branchAmounts]);
  });

  it('keeps the identity of a transfer that is mined again', async () => {
    await mineAndScan('1001');
    const [original] = await listStoredTransfers(app);
    advanceClock({ seconds: 1 });
    node.dropBlocks(1);
    await mineAndScan('1');

    await mineAndScan('1001');

    expect(await listStoredTransfers(app)).toMatchObject([
      { id: original!.id, detectedAt: original!.detectedAt, blockHeight: 2 },
    ]);
  });

  it('keeps the transfers above the tip of a node that lags', async () => {
    await mineAndScan('1001', '1002');
    node.dropBlocks(1);

    await app.runJob(jobName);

    expect(await listAmounts()).toEqual(['1001', '1002']);
  });

  it('reads the blocks that were mined during an outage', async () => {
    await mineAndScan('1001');
    faults.setFault('/', { status: 503 });
    await mineAndScan('1002');
    faults.clearFaults();

    await mineAndScan('1003');

    expect(await listAmounts()).toEqual(['1001', '1002', '1003']);
  });

  it('awaits listeners once the transfers are committed', async () => {
    let amountsSeenByListener: string[] = [];
    spyOnEvent(app, WHALE_TRANSFERS_STORED).mockImplementation(async () => {
      amountsSeenByListener = await listAmounts();
    });

    await mineAndScan('1001');

    expect(amountsSeenByListener).toEqual(['1001']);
  });

  it('broadcasts both the arrival and the removal of a transfer', async () => {
    const listener = vi.fn();
    app.get(BroadcastService).subscribe('whales', listener);

    await mineAndScan('1001');
    node.dropBlocks(1);
    await mineAndScan('1');

    await expect.poll(() => listener).toHaveBeenCalledTimes(2);
  });
});

it("keeps the other chain's transfers in a reorganisation", async () => {
  ethereum.mineBlock([buildEthereumTransfer('ETH', { amount: '1001' })]);
  bitcoin.mineBlock();
  await Promise.all([app.runJob('scan-ethereum'), app.runJob('scan-bitcoin')]);
  bitcoin.dropBlocks(1);
  bitcoin.mineBlock();

  await app.runJob('scan-bitcoin');

  expect(await listAmounts()).toEqual(['1001']);
});

it('rejects a block whose parent was replaced during the scan', async () => {
  bitcoin.mineBlock([buildBitcoinTransfer({ amount: '1001' })]);
  bitcoin.mineBlock();
  app.get(EventEmitter2).once(WHALE_TRANSFERS_STORED, () => {
    bitcoin.dropBlocks(2);
    bitcoin.mineBlock([buildBitcoinTransfer({ amount: '2001' })]);
    bitcoin.mineBlock([buildBitcoinTransfer({ amount: '2002' })]);
  });

  await app.runJob('scan-bitcoin');
  await app.runJob('scan-bitcoin');

  expect(await listAmounts()).toEqual(['2001', '2002']);
});

it('retries a block whose receipts are not available yet', async () => {
  ethereum.mineBlock([buildEthereumTransfer('WETH', { amount: '1001' })]);
  const handleCall = ethereum.handleCall.bind(ethereum);
  const spy = vi
    .spyOn(ethereum, 'handleCall')
    .mockImplementation((method, params) =>
      method === 'eth_getBlockReceipts' ? { result: [] } : handleCall(method, params),
    );
  await app.runJob('scan-ethereum');
  spy.mockRestore();

  await app.runJob('scan-ethereum');

  expect(await listAmounts()).toEqual(['1001']);
});

it('stores no transfer when 999 of 1,000 BTC return to the sender', async () => {
  const vin = [{ prevout: buildBitcoinOutput('sender', 1000) }];
  const vout = [buildBitcoinOutput('recipient', 1), buildBitcoinOutput('sender', 999)];
  bitcoin.mineBlock([{ txid: 'a'.repeat(64), vin, vout }, buildBitcoinTransfer({ amount: '50' })]);

  await app.runJob('scan-bitcoin');

  expect(await listAmounts()).toEqual(['50']);
});

it('labels an address from EXCHANGE_WALLETS_FILE', async () => {
  const transaction = buildEthereumTransfer('ETH', { amount: '1001', from: 'Kraken' });
  ethereum.mineBlock([{ ...transaction, to: '0x1111111111111111111111111111111111111111' }]);

  await app.runJob('scan-ethereum');

  expect(await listStoredTransfers(app)).toMatchObject([{ fromLabel: 'Kraken', toLabel: 'Upbit' }]);
});
