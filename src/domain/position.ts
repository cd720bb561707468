import Big from 'big.js';
import type { FiatCurrency } from '@/services/api/schema';
import { convertCurrency, type RateTable } from './currency';
import type { HoldingFields, LocalHolding } from './holding-writes';
import { calculatePercentChange } from './price';

/** The currency of every resulting amount, and the rates that lead to it. */
export interface Conversion {
  currency: FiatCurrency;
  rates: RateTable;
}

export interface CostBasis {
  quantity: Big;
  /** Null when the rate of a buy currency is unknown. */
  cost: Big | null;
}

/** All holdings of one coin. */
export interface Position extends CostBasis {
  coinId: string;
  holdingCount: number;
  isPending: boolean;
}

export interface Change {
  amount: Big | null;
  percent: Big | null;
}

export interface Valuation {
  /** Null without a price. */
  value: Big | null;
  pnl: Change;
}

type Purchase = Pick<HoldingFields, 'quantity' | 'avgBuyPrice' | 'buyCurrency'>;

export function sumAmounts(amounts: Big[]): Big {
  return amounts.reduce((sum, amount) => sum.plus(amount), Big(0));
}

export function sumQuantities(purchases: Purchase[]): Big {
  return sumAmounts(purchases.map((purchase) => Big(purchase.quantity)));
}

/** Returns null when any cost is unknown, because a sum without it would overstate the profit. */
export function sumCosts(costs: (Big | null)[]): Big | null {
  return costs.every((cost) => cost !== null) ? sumAmounts(costs) : null;
}

export function calculateCostBasis(
  purchases: Purchase[],
  { currency, rates }: Conversion,
): CostBasis {
  const costsByCurrency = new Map<FiatCurrency, Big>();
  for (const { quantity, avgBuyPrice, buyCurrency } of purchases) {
    const cost = Big(quantity).times(avgBuyPrice);
    costsByCurrency.set(buyCurrency, cost.plus(costsByCurrency.get(buyCurrency) ?? 0));
  }
  const convertedCosts = [...costsByCurrency].map(([buyCurrency, cost]) =>
    convertCurrency(cost, buyCurrency, currency, rates),
  );
  return {
    quantity: sumQuantities(purchases),
    cost: sumCosts(convertedCosts),
  };
}

/** Needs no price, so a price tick costs work per position and never per holding. */
export function groupPositions(holdings: LocalHolding[], conversion: Conversion): Position[] {
  const holdingsByCoinId = new Map<string, LocalHolding[]>();
  for (const holding of holdings) {
    const coinHoldings = holdingsByCoinId.get(holding.coinId) ?? [];
    coinHoldings.push(holding);
    holdingsByCoinId.set(holding.coinId, coinHoldings);
  }
  return [...holdingsByCoinId].map(([coinId, coinHoldings]) => ({
    coinId,
    holdingCount: coinHoldings.length,
    isPending: coinHoldings.some((holding) => holding.isPending),
    ...calculateCostBasis(coinHoldings, conversion),
  }));
}

export function calculateChange(from: Big | null, to: Big | null): Change {
  return {
    amount: from === null || to === null ? null : to.minus(from),
    percent: calculatePercentChange(from, to),
  };
}

export function calculateValuation(
  { quantity, cost }: CostBasis,
  priceUsd: string | null,
  { currency, rates }: Conversion,
): Valuation {
  const value =
    priceUsd === null ? null : convertCurrency(quantity.times(priceUsd), 'USD', currency, rates);
  return { value, pnl: calculateChange(cost, value) };
}
