import Big, { type BigSource } from 'big.js';
import { t } from 'i18next';
import { deviceSeparators, type NumberSeparators } from './device-locale';

/** Shown in place of any number that is unknown. */
export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const MAX_QUANTITY_DECIMAL_PLACES = 8;
const RATIO_SIGNIFICANT_DIGITS = 5;
const COMPACT_UNITS = ['thousand', 'million', 'billion', 'trillion'] as const;

export interface DecimalPlaces {
  min: number;
  max: number;
}

/** Formats the absolute value, rounded half up to `max` places, without zeros beyond `min`. */
export function formatMagnitude(
  value: BigSource,
  { min, max }: DecimalPlaces,
  separators: NumberSeparators = deviceSeparators,
): string {
  const [integer = '', paddedFraction = ''] = Big(value).abs().toFixed(max).split('.');
  const fraction = paddedFraction.replace(/0+$/, '').padEnd(min, '0');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, separators.grouping);
  return fraction === '' ? groupedInteger : `${groupedInteger}${separators.decimal}${fraction}`;
}

/** Formats the absolute value like `18.4B`. */
export function formatCompactMagnitude(value: BigSource): string {
  let scaledValue = Big(value).abs();
  let divisionCount = 0;
  while (scaledValue.round(1).gte(1000) && divisionCount < COMPACT_UNITS.length) {
    scaledValue = scaledValue.div(1000);
    divisionCount += 1;
  }
  const magnitude = formatMagnitude(scaledValue, { min: 0, max: 1 });
  const unit = COMPACT_UNITS[divisionCount - 1];
  return unit === undefined ? magnitude : t(`compactNumber.${unit}`, { value: magnitude });
}

/** Returns the sign to put before `magnitude`. A value that was rounded to zero gets none. */
export function getSignPrefix(value: BigSource, magnitude: string, showsPlus: boolean): string {
  if (!/[1-9]/.test(magnitude)) {
    return '';
  }
  if (Big(value).lt(0)) {
    return MINUS_SIGN;
  }
  return showsPlus ? '+' : '';
}

export function formatDecimal(
  value: BigSource,
  places: DecimalPlaces,
  { showsPlus = false } = {},
): string {
  const magnitude = formatMagnitude(value, places);
  return `${getSignPrefix(value, magnitude, showsPlus)}${magnitude}`;
}

/** Formats a coin quantity or a count, with as many decimal places as it has. */
export function formatQuantity(value: BigSource): string {
  return formatDecimal(value, { min: 0, max: MAX_QUANTITY_DECIMAL_PLACES });
}

/** Formats one coin's price in another, like `0.030902` or `32.361`. */
export function formatRatio(value: BigSource): string {
  const places = Math.max(2, RATIO_SIGNIFICANT_DIGITS - 1 - Big(value).e);
  return formatDecimal(value, { min: places, max: places });
}

/** Formats a score from −1 to 1, like `+0.62`. */
export function formatSentimentScore(score: BigSource): string {
  return formatDecimal(score, { min: 2, max: 2 }, { showsPlus: true });
}

export function formatPercent(
  percent: BigSource,
  { decimalPlaces = 2, showsPlus = false } = {},
): string {
  return `${formatDecimal(percent, { min: decimalPlaces, max: decimalPlaces }, { showsPlus })}%`;
}
