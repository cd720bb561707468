import { buildCoin } from '../../dev/fake-api/fixtures/market';
import { DEFAULT_COIN_SORT, selectSortKey, sortCoins } from './coin-sort';

describe('sortCoins', () => {
  it.each([
    ['descending', ['10', '9', '-1', '-8', null]],
    ['ascending', ['-8', '-1', '9', '10', null]],
  ] as const)('sorts 24 h changes in %s order with null last', (direction, expectedChanges) => {
    const coins = ['-8', '10', null, '-1', '9'].map((change24hPct) => buildCoin({ change24hPct }));

    const sortedCoins = sortCoins(coins, { key: 'change24h', direction });

    expect(sortedCoins.map((coin) => coin.change24hPct)).toEqual(expectedChanges);
  });

  it.each([
    ['descending', ['1000', '900', null]],
    ['ascending', ['900', '1000', null]],
  ] as const)('sorts market caps in %s order with null last', (direction, expectedCaps) => {
    const coins = [null, '900', '1000'].map((marketCapUsd) => buildCoin({ marketCapUsd }));

    const sortedCoins = sortCoins(coins, { key: 'marketCap', direction });

    expect(sortedCoins.map((coin) => coin.marketCapUsd)).toEqual(expectedCaps);
  });

  it.each([
    ['ascending', ['Aave', 'dogwifhat', 'XRP']],
    ['descending', ['XRP', 'dogwifhat', 'Aave']],
  ] as const)('sorts names in %s order, ignoring case', (direction, expectedNames) => {
    const coins = ['XRP', 'Aave', 'dogwifhat'].map((name) => buildCoin({ name }));

    const sortedCoins = sortCoins(coins, { key: 'name', direction });

    expect(sortedCoins.map((coin) => coin.name)).toEqual(expectedNames);
  });
});

describe('selectSortKey', () => {
  it.each([
    ['marketCap', 'ascending'],
    ['change24h', 'descending'],
    ['name', 'ascending'],
  ] as const)('changes the default sort to %s, %s', (key, direction) => {
    expect(selectSortKey(DEFAULT_COIN_SORT, key)).toEqual({ key, direction });
  });
});
