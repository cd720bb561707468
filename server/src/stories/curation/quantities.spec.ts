import { describe, expect, it } from 'vitest';
import { findQuantities } from './quantities.js';

describe('findQuantities', () => {
  it.each([
    ['$1.5B', 1_500_000_000, 'money'],
    ['40 million USDT', 40_000_000, 'money'],
    ['12 percent', 12, 'percent'],
    ['2,030 BTC', 2030, 'amount'],
    ['by 2030, analyst says', 2030, 'year'],
    ['March 17', 17, 'count'],
  ])('parses "%s" as %d (%s)', (title, value, unit) => {
    expect(findQuantities(title)).toEqual([{ value, unit }]);
  });

  it('ignores digits inside a name', () => {
    expect(findQuantities('21Shares backs Web3')).toEqual([]);
  });
});
