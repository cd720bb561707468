import Big, { type BigSource } from 'big.js';
import type { Coin, PriceTick } from '@/services/api/schema';

const MAX_LIVE_PRICE_AGE_MS = 120_000;

export type Direction = 'up' | 'down' | 'flat';

export function isPriceDelayed(updatedAt: string, now: number): boolean {
  return now - Date.parse(updatedAt) > MAX_LIVE_PRICE_AGE_MS;
}

/** Returns `coin` at the price of `tick`, unless the coin's own price is newer. */
export function mergePriceTick(coin: Coin, tick: PriceTick | undefined): Coin {
  return tick !== undefined && tick.updatedAt >= coin.updatedAt ? { ...coin, ...tick } : coin;
}

/** A tick carries no extremes, so the polled ones are widened to include the live price. */
export function getDayRange({ priceUsd, high24h, low24h }: Coin): Pick<Coin, 'high24h' | 'low24h'> {
  if (priceUsd === null) {
    return { high24h, low24h };
  }
  return {
    high24h: high24h !== null && Big(priceUsd).gt(high24h) ? priceUsd : high24h,
    low24h: low24h !== null && Big(priceUsd).lt(low24h) ? priceUsd : low24h,
  };
}

/** Returns null when a value is unknown or `from` is zero, because the percentage is undefined. */
export function calculatePercentChange(from: BigSource | null, to: BigSource | null): Big | null {
  if (from === null || to === null || Big(from).eq(0)) {
    return null;
  }
  return Big(to).minus(from).times(100).div(from);
}

export function getDirection(change: BigSource): Direction {
  if (Big(change).eq(0)) {
    return 'flat';
  }
  return Big(change).gt(0) ? 'up' : 'down';
}
