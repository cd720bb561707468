import type { Coin } from '@/services/api/schema';

export const COIN_SORT_KEYS = ['marketCap', 'change24h', 'name'] as const;

type CoinSortKey = (typeof COIN_SORT_KEYS)[number];

export interface CoinSort {
  key: CoinSortKey;
  direction: 'ascending' | 'descending';
}

export const DEFAULT_COIN_SORT: CoinSort = { key: 'marketCap', direction: 'descending' };

/** The active key reverses its direction. Another key starts with the highest number, or at A. */
export function selectSortKey(sort: CoinSort, key: CoinSortKey): CoinSort {
  const isAscending = key === sort.key ? sort.direction === 'descending' : key === 'name';
  return { key, direction: isAscending ? 'ascending' : 'descending' };
}

/** Coins whose value is null come last in both directions. Ties keep the order of `coins`. */
export function sortCoins(coins: Coin[], { key, direction }: CoinSort): Coin[] {
  const sign = direction === 'ascending' ? 1 : -1;
  const entries = coins.map((coin) => ({ coin, value: getSortValue(coin, key) }));
  entries.sort(({ value: left }, { value: right }) => {
    if (left === right) {
      return 0;
    }
    if (left === null || right === null) {
      return left === null ? 1 : -1;
    }
    return left > right ? sign : -sign;
  });
  return entries.map((entry) => entry.coin);
}

function getSortValue(coin: Coin, key: CoinSortKey): string | number | null {
  if (key === 'name') {
    return coin.name.toLowerCase();
  }
  const decimal = key === 'marketCap' ? coin.marketCapUsd : coin.change24hPct;
  return decimal === null ? null : Number(decimal);
}
