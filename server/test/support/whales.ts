import { randomBytes } from 'node:crypto';
import { beforeEach } from 'vitest';
import { FakeBitcoinNode } from '../../dev/chains/fake-bitcoin-node.js';
import { FakeEthereumNode } from '../../dev/chains/fake-ethereum-node.js';
import { FaultInjector } from '../../dev/fault-injector.js';
import { getOnlyRow } from '../../src/database/rows.js';
import { whaleTransfers } from '../../src/whales/whales.tables.js';
import { setUpTestApp, type TestApp } from './test-app.js';

/** Omitted columns describe 100 BTC, worth $6M, that reached Coinbase just now. */
export async function insertWhaleTransfer(
  app: TestApp,
  overrides: Partial<typeof whaleTransfers.$inferInsert> = {},
) {
  const rows = await app.database
    .insert(whaleTransfers)
    .values({
      chain: 'bitcoin',
      asset: 'BTC',
      coinId: 'bitcoin',
      amount: '100',
      usdValue: '6000000',
      fromLabel: 'unknown',
      toLabel: 'Coinbase',
      txHash: randomBytes(32).toString('hex'),
      ts: new Date(),
      detectedAt: new Date(),
      ...overrides,
    })
    .returning();
  return getOnlyRow(rows);
}

/** Starts an app that reads two fake nodes. Each test begins with empty chains. */
export function setUpScannerApp(environment: Record<string, string> = {}) {
  const bitcoin = new FakeBitcoinNode();
  const ethereum = new FakeEthereumNode();
  const faults = new FaultInjector();
  const app = setUpTestApp({ upstreams: [faults, bitcoin, ethereum], environment });
  beforeEach(() => {
    bitcoin.dropAllMinedBlocks();
    ethereum.dropAllMinedBlocks();
    faults.clearFaults();
  });
  return { app, bitcoin, ethereum, faults };
}

export function listStoredTransfers(app: TestApp) {
  const { blockHeight, usdValue } = whaleTransfers;
  return app.database.select().from(whaleTransfers).orderBy(blockHeight, usdValue);
}
