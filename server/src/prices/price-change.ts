import Big from 'big.js';

const PERCENT_DECIMAL_PLACES = 4;

/** `startPrice` must not be zero. */
export function calculateChangePct(startPrice: string, endPrice: string): string {
  const change = new Big(endPrice).minus(startPrice);
  return change.times(100).div(startPrice).round(PERCENT_DECIMAL_PLACES).toFixed();
}
