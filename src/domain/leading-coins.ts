import type { Coin } from '@/services/api/schema';

const STABLECOIN_SYMBOL_PATTERN = /USD|^DAI$/;

/** The first `count` coins other than dollar stablecoins, whose price is pegged. */
export function selectLeadingCoins(rankedCoins: Coin[], count: number): Coin[] {
  return rankedCoins.filter((coin) => !STABLECOIN_SYMBOL_PATTERN.test(coin.symbol)).slice(0, count);
}
