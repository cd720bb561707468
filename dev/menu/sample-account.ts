import { randomUUID } from 'expo-crypto';
import type { AlertInput, HoldingInput, WatchItemInput } from '@/services/api/schema';
import type { Runtime } from '@/services/runtime';

const WATCH_ITEMS: WatchItemInput[] = [
  { coinId: 'bitcoin', quoteCurrency: 'USD' },
  { coinId: 'ethereum', quoteCurrency: 'USD' },
  { coinId: 'solana', quoteCurrency: 'USD' },
  { coinId: 'ethereum', quoteCurrency: 'BTC' },
];

const HOLDINGS: Omit<HoldingInput, 'id' | 'buyCurrency'>[] = [
  { coinId: 'bitcoin', quantity: '0.5', avgBuyPrice: '40000', buyDate: '2024-01-15' },
  { coinId: 'ethereum', quantity: '2.5', avgBuyPrice: '2250', buyDate: '2024-09-06' },
  { coinId: 'ethereum', quantity: '1.5', avgBuyPrice: '2650', buyDate: '2025-02-11' },
  { coinId: 'solana', quantity: '40', avgBuyPrice: '210', buyDate: '2025-01-06' },
];

const ALERTS: AlertInput[] = [
  // Already true, so it fires at once and gives the history an entry.
  { type: 'price_level', coinId: 'ethereum', operator: 'above', threshold: '2000', repeat: 'once' },
  {
    type: 'price_level',
    coinId: 'bitcoin',
    operator: 'above',
    threshold: '100000',
    repeat: 'once',
  },
  {
    type: 'pct_move',
    coinId: 'bitcoin',
    operator: 'crosses',
    threshold: '4',
    windowHours: 1,
    repeat: 'recurring',
  },
];

/** Gives the signed-in account a watchlist, holdings and alerts, unless it already has holdings. */
export async function addSampleData({ api, queryClient }: Runtime): Promise<void> {
  const { holdingCount } = await api.request('GET /me/data-summary');
  if (holdingCount > 0) {
    return;
  }
  for (const body of WATCH_ITEMS) {
    await api.request('POST /watch', { body });
  }
  for (const holding of HOLDINGS) {
    await api.request('POST /holdings', {
      body: { ...holding, id: randomUUID(), buyCurrency: 'USD' },
    });
  }
  for (const body of ALERTS) {
    await api.request('POST /alerts', { body });
  }
  await queryClient.invalidateQueries();
}
