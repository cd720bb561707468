import { buildCoin } from '../../dev/fake-api/fixtures/market';
import { getDayRange, isPriceDelayed, mergePriceTick } from './price';

describe('isPriceDelayed', () => {
  it.each([
    ['2026-01-15T10:02:00Z', false],
    ['2026-01-15T10:02:01Z', true],
  ])('at %s, is %s for a price from 10:00:00', (now, expectedResult) => {
    expect(isPriceDelayed('2026-01-15T10:00:00Z', Date.parse(now))).toBe(expectedResult);
  });
});

describe('mergePriceTick', () => {
  it('ignores a tick that is older than the polled price', () => {
    const tick = {
      id: 'bitcoin',
      priceUsd: '1',
      change24hPct: '0',
      updatedAt: '2020-01-15T10:00:00.000Z',
    };

    expect(mergePriceTick(buildCoin(), tick).priceUsd).toBe('60000');
  });
});

describe('getDayRange', () => {
  it.each([
    ['62000', { low24h: '58000', high24h: '62000' }],
    ['9000', { low24h: '9000', high24h: '61000' }],
    [null, { low24h: '58000', high24h: '61000' }],
  ])('includes a live price of %s', (priceUsd, expectedRange) => {
    expect(getDayRange(buildCoin({ priceUsd }))).toEqual(expectedRange);
  });
});
