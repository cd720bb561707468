import Big from 'big.js';
import type { Coin } from '@/services/api/schema';
import { convertCurrency } from './currency';
import {
  calculateChange,
  type Change,
  type Conversion,
  type Position,
  sumAmounts,
  sumCosts,
  type Valuation,
} from './position';

const UNKNOWN_CHANGE: Change = { amount: null, percent: null };

/** A position whose coin has a price. */
export interface PricedPosition {
  position: Position;
  coin: Coin;
  valueUsd: Big;
}

export interface PortfolioValuation extends Valuation {
  change24h: Change;
  pricedPositions: PricedPosition[];
  /** These positions count toward neither the value nor the cost. */
  unpricedCount: number;
  /** The `updatedAt` of the oldest price in the value. */
  pricedAt: string | undefined;
}

export interface AllocationShare {
  /** Null for the share that sums the smaller positions. */
  coin: Coin | null;
  percent: Big;
}

export function calculatePortfolioValuation(
  positions: Position[],
  coins: Coin[],
  conversion: Conversion,
): PortfolioValuation {
  const pricedPositions = getPricedPositions(positions, coins);
  const valuesUsd = pricedPositions.map(({ valueUsd }) => valueUsd);
  const value = valuesUsd.length === 0 ? null : convertUsdSum(valuesUsd, conversion);
  const cost = sumCosts(pricedPositions.map(({ position }) => position.cost));
  return {
    value,
    pnl: calculateChange(cost, value),
    change24h: calculateChange24h(pricedPositions, conversion),
    pricedPositions,
    unpricedCount: positions.length - pricedPositions.length,
    pricedAt: pricedPositions.map(({ coin }) => coin.updatedAt).sort()[0],
  };
}

/** Puts the largest value first, and positions without a price last. */
export function sortPositionsByValue(positions: Position[], coins: Coin[]): Position[] {
  const sortedPositions = getPricedPositions(positions, coins)
    .sort(compareByValue)
    .map(({ position }) => position);
  return [...new Set([...sortedPositions, ...positions])];
}

/** Returns the shares of the `maxCoinCount` largest positions, then one share for the rest. */
export function calculateAllocation(
  pricedPositions: PricedPosition[],
  maxCoinCount: number,
): AllocationShare[] {
  const totalUsd = sumAmounts(pricedPositions.map(({ valueUsd }) => valueUsd));
  const coinShares = [...pricedPositions]
    .sort(compareByValue)
    .slice(0, maxCoinCount)
    .map(({ coin, valueUsd }) => ({ coin, percent: valueUsd.times(100).div(totalUsd) }));
  if (pricedPositions.length <= maxCoinCount) {
    return coinShares;
  }
  const remainingPercent = Big(100).minus(sumAmounts(coinShares.map(({ percent }) => percent)));
  return [...coinShares, { coin: null, percent: remainingPercent }];
}

function getPricedPositions(positions: Position[], coins: Coin[]): PricedPosition[] {
  const coinsById = new Map(coins.map((coin) => [coin.id, coin]));
  return positions.flatMap((position) => {
    const coin = coinsById.get(position.coinId);
    if (coin === undefined || coin.priceUsd === null) {
      return [];
    }
    return { position, coin, valueUsd: position.quantity.times(coin.priceUsd) };
  });
}

/** Values today's quantities at both prices, so a purchase never counts as a gain. */
function calculateChange24h(pricedPositions: PricedPosition[], conversion: Conversion): Change {
  const earlierValuesUsd: Big[] = [];
  const currentValuesUsd: Big[] = [];
  for (const { coin, valueUsd } of pricedPositions) {
    // A change that was rounded to −100% leaves the earlier price unknown.
    if (coin.change24hPct !== null && Big(coin.change24hPct).gt(-100)) {
      earlierValuesUsd.push(valueUsd.times(100).div(Big(coin.change24hPct).plus(100)));
      currentValuesUsd.push(valueUsd);
    }
  }
  if (currentValuesUsd.length === 0) {
    return UNKNOWN_CHANGE;
  }
  return calculateChange(
    convertUsdSum(earlierValuesUsd, conversion),
    convertUsdSum(currentValuesUsd, conversion),
  );
}

function convertUsdSum(amountsUsd: Big[], { currency, rates }: Conversion): Big | null {
  return convertCurrency(sumAmounts(amountsUsd), 'USD', currency, rates);
}

function compareByValue(left: PricedPosition, right: PricedPosition): number {
  return right.valueUsd.cmp(left.valueUsd);
}
