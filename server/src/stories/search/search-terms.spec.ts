import { describe, expect, it } from 'vitest';
import { extractSearchTerms } from './search-terms.js';

describe('extractSearchTerms', () => {
  it.each([
    ['  Bitcoin   ETF ', ['bitcoin', 'etf']],
    ['$BTC', ['btc']],
    ['Société Générale', ['societe', 'generale']],
    ['SEC’s', ['sec']],
    ["won't", ['wont']],
    ['U.S. Senate', ['us', 'senate']],
    ['$100,000', ['100000']],
    ['layer-2, pump.fun', ['layer', '2', 'pump', 'fun']],
    ['ＢＴＣ採掘', ['btc', '採', '掘']],
    ['% _ * :* & | !', []],
  ])('splits %j into %j', (text, expected) => {
    expect(extractSearchTerms(text)).toEqual(expected);
  });
});
