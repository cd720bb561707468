import { buildCoin } from '../../dev/fake-api/fixtures/market';
import { searchCoins } from './coin-search';

const COINS = [
  buildCoin({ symbol: 'USDT', name: 'Tether' }),
  buildCoin({ symbol: 'ETC', name: 'Ethereum Classic' }),
  buildCoin({ symbol: 'ETH', name: 'Ethereum' }),
  buildCoin({ symbol: 'BTC', name: 'Bitcoin' }),
];

function searchSymbols(query: string) {
  return searchCoins(COINS, query).map((coin) => coin.symbol);
}

describe('searchCoins', () => {
  it('lists the exact symbol, then prefixes, then other matches', () => {
    expect(searchSymbols('eth')).toEqual(['ETH', 'ETC', 'USDT']);
  });

  it.each([
    [' $Btc ', ['BTC']],
    ['ethereum  classic', ['ETC']],
    ['.*', []],
    [' ', ['USDT', 'ETC', 'ETH', 'BTC']],
  ])('matches %j to %j', (query, expectedSymbols) => {
    expect(searchSymbols(query)).toEqual(expectedSymbols);
  });
});
