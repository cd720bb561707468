import type { WatchItemInput } from '@/services/api/schema';
import { applyWatchChange, getWatchKey } from './watchlist';

const ITEMS: WatchItemInput[] = [
  { coinId: 'bitcoin', quoteCurrency: 'USD', addedAt: '2026-01-15T10:00:00.000Z' },
];

describe('applyWatchChange', () => {
  it.each([
    ['appends a new pair', 'EUR', true, ['bitcoin/USD', 'bitcoin/EUR']],
    ['keeps a pair that is added again once', 'USD', true, ['bitcoin/USD']],
    ['removes a pair', 'USD', false, []],
    ["keeps the coin's other pairs on removal", 'EUR', false, ['bitcoin/USD']],
  ] as const)('%s', (_title, quoteCurrency, isWatched, expectedKeys) => {
    const items = applyWatchChange(ITEMS, {
      item: { coinId: 'bitcoin', quoteCurrency },
      isWatched,
    });

    expect(items.map(getWatchKey)).toEqual(expectedKeys);
  });
});
