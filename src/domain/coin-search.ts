import type { Coin } from '@/services/api/schema';

/**
 * Returns the coins whose symbol or name contains `query`: exact symbols first, then prefixes,
 * then the rest. Within each group the order of `coins` is kept.
 */
export function searchCoins(coins: Coin[], query: string): Coin[] {
  const term = query.trim().replace(/^\$/, '').replace(/\s+/g, ' ').toLowerCase();
  if (term === '') {
    return coins;
  }
  const exactMatches: Coin[] = [];
  const prefixMatches: Coin[] = [];
  const otherMatches: Coin[] = [];
  for (const coin of coins) {
    const symbol = coin.symbol.toLowerCase();
    const name = coin.name.toLowerCase();
    if (symbol === term) {
      exactMatches.push(coin);
    } else if (symbol.startsWith(term) || name.startsWith(term)) {
      prefixMatches.push(coin);
    } else if (symbol.includes(term) || name.includes(term)) {
      otherMatches.push(coin);
    }
  }
  return [...exactMatches, ...prefixMatches, ...otherMatches];
}
