import { randomUUID } from 'node:crypto';
import { type HoldingRow, holdings } from '../../src/holdings/holdings.tables.js';
import type { TestApp } from './test-app.js';

/** Returns a valid body for `POST /holdings`. */
export function buildHolding(overrides = {}) {
  return {
    id: randomUUID(),
    coinId: 'bitcoin',
    quantity: '0.5',
    avgBuyPrice: '40000',
    buyCurrency: 'USD',
    buyDate: '2024-08-15',
    ...overrides,
  } as const;
}

export async function insertHoldings(
  app: TestApp,
  userId: string,
  overridesList: Partial<HoldingRow>[],
) {
  const rows = overridesList.map((overrides) => ({
    ...buildHolding(overrides),
    userId,
    updatedAt: new Date(),
  }));
  await app.database.insert(holdings).values(rows);
}
