import { buildCoin } from '../../dev/fake-api/fixtures/market';
import { selectLeadingCoins } from './leading-coins';

describe('selectLeadingCoins', () => {
  it('skips dollar stablecoins', () => {
    const coins = ['BTC', 'USDT', 'DAI', 'ETH', 'SOL'].map((symbol) => buildCoin({ symbol }));

    expect(selectLeadingCoins(coins, 2)).toMatchObject([{ symbol: 'BTC' }, { symbol: 'ETH' }]);
  });
});
