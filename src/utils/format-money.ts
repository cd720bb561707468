import Big, { type BigSource } from 'big.js';
import {
  type DecimalPlaces,
  formatCompactMagnitude,
  formatMagnitude,
  getSignPrefix,
} from './format-number';

const PRICE_SIGNIFICANT_DIGITS = 4;
const CURRENCIES_WITHOUT_MINOR_UNIT = ['ISK', 'JPY', 'KRW'];

// prettier-ignore
const CURRENCY_SYMBOLS: Record<string, string> = {
  USD: '$', EUR: '€', GBP: '£', JPY: '¥', CNY: 'CN¥', AUD: 'A$', BRL: 'R$', CAD: 'C$', HKD: 'HK$',
  ILS: '₪', INR: '₹', KRW: '₩', MXN: 'MX$', NZD: 'NZ$', PHP: '₱', SGD: 'S$', THB: '฿', TRY: '₺',
};

export interface MoneyFormat {
  /**
   * `amount` rounds to the currency's minor unit. `price` keeps the digits of a small unit price.
   * `exact` keeps every digit and adds none. `compact` abbreviates, as in $18.4B.
   */
  precision?: 'amount' | 'price' | 'exact' | 'compact';
  showsPlus?: boolean;
}

interface MoneyParts {
  sign: string;
  symbol: string;
  magnitude: string;
}

export function formatMoneyParts(
  value: BigSource,
  currency: string,
  { precision = 'amount', showsPlus = false }: MoneyFormat = {},
): MoneyParts {
  const magnitude =
    precision === 'compact'
      ? formatCompactMagnitude(value)
      : formatMagnitude(value, getDecimalPlaces(Big(value).abs(), currency, precision));
  return {
    sign: getSignPrefix(value, magnitude, showsPlus),
    symbol: CURRENCY_SYMBOLS[currency] ?? `${currency}\u00A0`,
    magnitude,
  };
}

export function formatMoney(value: BigSource, currency: string, format?: MoneyFormat): string {
  const { sign, symbol, magnitude } = formatMoneyParts(value, currency, format);
  return `${sign}${symbol}${magnitude}`;
}

function getDecimalPlaces(
  magnitude: Big,
  currency: string,
  precision: MoneyFormat['precision'],
): DecimalPlaces {
  const minorUnitPlaces = CURRENCIES_WITHOUT_MINOR_UNIT.includes(currency) ? 0 : 2;
  if (precision === 'exact') {
    const isInteger = magnitude.eq(magnitude.round());
    return { min: isInteger ? 0 : minorUnitPlaces, max: Big.DP };
  }
  if (precision === 'amount' || magnitude.eq(0) || magnitude.gte(1000)) {
    return { min: minorUnitPlaces, max: minorUnitPlaces };
  }
  // The digit count is fixed per order of magnitude, so a ticking price keeps its width.
  const places = magnitude.gte(10) ? 2 : Math.max(4, PRICE_SIGNIFICANT_DIGITS - 1 - magnitude.e);
  return { min: Math.min(places, 8), max: places };
}
