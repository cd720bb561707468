import { buildCoin, ETHEREUM } from '../../dev/fake-api/fixtures/market';
import { listQuoteCurrencies, quoteInCoin, quoteInFiat } from './pair';

describe('quoteInCoin', () => {
  it('divides the USD prices', () => {
    expect(quoteInCoin(buildCoin(ETHEREUM), buildCoin()).price).toBe('0.05');
  });

  it('has no price when the quote coin has none', () => {
    expect(quoteInCoin(buildCoin(ETHEREUM), buildCoin({ priceUsd: null })).price).toBeNull();
  });

  it.each([
    ['10', '25', '-12'],
    ['5', '5', '0'],
    ['5', null, null],
    ['5', '-100', null],
  ])('turns changes of %s against %s into %s', (coinChange, quoteChange, expectedChange) => {
    const quote = quoteInCoin(
      buildCoin({ change24hPct: coinChange }),
      buildCoin({ change24hPct: quoteChange }),
    );

    expect(quote.change24hPct).toBe(expectedChange);
  });

  it('aligns sparklines of different lengths at their end', () => {
    const quote = quoteInCoin(
      buildCoin({ sparkline: [1, 6, 20] }),
      buildCoin({ sparkline: [2, 4] }),
    );

    expect(quote.sparkline).toEqual([3, 5]);
  });

  it('is as old as the older price', () => {
    const quote = quoteInCoin(buildCoin(), buildCoin({ updatedAt: '2020-01-15T10:00:00.000Z' }));

    expect(quote.updatedAt).toBe('2020-01-15T10:00:00.000Z');
  });
});

describe('quoteInFiat', () => {
  it("keeps the coin's change while the rate is unchanged", () => {
    const quote = quoteInFiat(buildCoin(), { currency: 'EUR', unitsPerUsd: '0.9' });

    expect(quote).toMatchObject({ price: '54000', change24hPct: '2.5' });
  });

  it("compounds the coin's change with the rate's", () => {
    const rate = { currency: 'EUR', unitsPerUsd: '0.88', unitsPerUsd24hAgo: '0.8' } as const;

    expect(quoteInFiat(buildCoin({ change24hPct: '10' }), rate).change24hPct).toBe('21');
  });
});

describe('listQuoteCurrencies', () => {
  it.each([
    ['solana', ['BTC', 'ETH', 'EUR', 'USD', 'AUD']],
    ['bitcoin', ['ETH', 'EUR', 'USD', 'AUD']],
  ])('offers %s the currencies %j', (coinId, expectedCurrencies) => {
    expect(listQuoteCurrencies(coinId, ['USD', 'AUD', 'EUR'])).toEqual(expectedCurrencies);
  });
});
