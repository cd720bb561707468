import Big from 'big.js';

/** The API's limits on a decimal that the user enters. */
export const MAX_INTEGER_DIGITS = 15;
export const MAX_DECIMAL_PLACES = 18;

export function hasTooManyIntegerDigits(value: Big): boolean {
  return value.abs().gte(Big(10).pow(MAX_INTEGER_DIGITS));
}

export function hasTooManyDecimalPlaces(value: Big, maxDecimalPlaces: number): boolean {
  return !value.round(maxDecimalPlaces).eq(value);
}
