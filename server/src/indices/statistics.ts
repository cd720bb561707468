export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the log return between each two consecutive `prices`. */
export function calculateLogReturns(prices: number[]): number[] {
  return prices.flatMap((price, index) => {
    const previousPrice = prices[index - 1];
    return previousPrice === undefined ? [] : Math.log(price / previousPrice);
  });
}
