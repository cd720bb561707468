import { CoinListCache } from '../../src/coins/coin-list-cache.js';
import { coins } from '../../src/coins/coins.tables.js';
import type { TestApp } from './test-app.js';

type CoinOverrides = Partial<typeof coins.$inferInsert>;

export const BITCOIN = {
  id: 'bitcoin',
  symbol: 'BTC',
  name: 'Bitcoin',
  rank: 1,
  priceUsd: '60000',
};
export const ETHEREUM = {
  id: 'ethereum',
  symbol: 'ETH',
  name: 'Ethereum',
  rank: 2,
  priceUsd: '3000',
};

/** Inserts one coin per argument. Omitted columns are Bitcoin's, priced now. */
export async function insertCoins(app: TestApp, ...overridesList: CoinOverrides[]) {
  const rows = overridesList.map((overrides) => ({
    ...BITCOIN,
    updatedAt: new Date(),
    ...overrides,
  }));
  await app.database.insert(coins).values(rows);
  app.get(CoinListCache).invalidate();
}
