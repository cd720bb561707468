export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the root mean square of the log returns between consecutive `prices`. */
export function calculateVolatility(prices: number[]): number {
  const squaredReturns = prices.flatMap((price, index) => {
    const previousPrice = prices[index - 1];
    return previousPrice === undefined ? [] : [Math.log(price / previousPrice) ** 2];
  });
  return Math.sqrt(calculateMean(squaredReturns));
}
