import Big from 'big.js';

const SMALL_PRICE_SIGNIFICANT_DIGITS = 6;

const compactUsdFormat = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  notation: 'compact',
  minimumFractionDigits: 0,
  maximumFractionDigits: 1,
});

/** Groups thousands and keeps every decimal place, padded to `minDecimalPlaces`. */
export function formatDecimal(value: Big, minDecimalPlaces = 0): string {
  const [integerDigits = '0', fractionDigits = ''] = value.abs().toFixed().split('.');
  const integer = `${value.lt(0) ? '-' : ''}${BigInt(integerDigits).toLocaleString('en-US')}`;
  const fraction = fractionDigits.padEnd(minDecimalPlaces, '0');
  return fraction === '' ? integer : `${integer}.${fraction}`;
}

/** A whole amount has no cents; any other has at least two decimal places. */
export function formatUsd(value: Big): string {
  const isWhole = value.eq(value.round());
  return `$${formatDecimal(value, isWhole ? 0 : 2)}`;
}

export function formatCompactUsd(value: string): string {
  return compactUsdFormat.format(Number(value));
}

export function roundPrice(price: Big): Big {
  return price.lt(10) ? price.prec(SMALL_PRICE_SIGNIFICANT_DIGITS) : price.round(2);
}

/** Returns `roundedValue` unless rounding hides which side of `threshold` the exact value is on. */
export function preserveSide(exactValue: Big, roundedValue: Big, threshold: Big): Big {
  return roundedValue.cmp(threshold) === exactValue.cmp(threshold) ? roundedValue : exactValue;
}
