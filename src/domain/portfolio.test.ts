import Big from 'big.js';
import { array, assert, bigInt, constantFrom, property, record } from 'fast-check';
import type { Coin, Holding } from '@/services/api/schema';
import { buildCoin, ETHEREUM, SOLANA } from '../../dev/fake-api/fixtures/market';
import { buildHolding } from '../../dev/fake-api/fixtures/portfolio';
import {
  calculateAllocation,
  calculatePortfolioValuation,
  sortPositionsByValue,
} from './portfolio';
import { type Conversion, groupPositions } from './position';

const IN_USD: Conversion = { currency: 'USD', rates: { USD: '1', EUR: '0.9' } };
const IN_EUR: Conversion = { ...IN_USD, currency: 'EUR' };
const COINS = [buildCoin(), buildCoin(ETHEREUM), buildCoin(SOLANA)];

function buildPositions(holdings: Partial<Holding>[], conversion = IN_USD) {
  const localHoldings = holdings.map((holding) => ({ ...buildHolding(holding), isPending: false }));
  return groupPositions(localHoldings, conversion);
}

function valueHoldings(holdings: Partial<Holding>[], coins: Coin[] = COINS, conversion = IN_USD) {
  return calculatePortfolioValuation(buildPositions(holdings, conversion), coins, conversion);
}

describe('groupPositions', () => {
  it('sums 0.1 and 0.2 to exactly 0.3', () => {
    const positions = buildPositions([{ quantity: '0.1' }, { quantity: '0.2' }]);

    expect(positions).toMatchObject([{ quantity: Big('0.3'), holdingCount: 2 }]);
  });

  it('keeps a cost of €100 exact in EUR', () => {
    const holding = { quantity: '1', avgBuyPrice: '100', buyCurrency: 'EUR' } as const;

    expect(buildPositions([holding], IN_EUR)[0]?.cost).toEqual(Big(100));
  });

  it('converts each buy currency at its own rate', () => {
    const positions = buildPositions([
      { quantity: '1', avgBuyPrice: '90', buyCurrency: 'EUR' },
      { quantity: '1', avgBuyPrice: '50', buyCurrency: 'USD' },
    ]);

    expect(positions[0]?.cost).toEqual(Big(150));
  });
});

describe('calculatePortfolioValuation', () => {
  it('gives +€7,000 (+35%) for 0.5 BTC bought at €40,000', () => {
    const { pnl } = valueHoldings([{ buyCurrency: 'EUR' }], COINS, IN_EUR);

    expect(pnl).toEqual({ amount: Big(7000), percent: Big(35) });
  });

  it('lacks only the percentage at zero cost', () => {
    const coins = [buildCoin({ priceUsd: '2' })];

    const { pnl } = valueHoldings([{ quantity: '10', avgBuyPrice: '0' }], coins);

    expect(pnl).toEqual({ amount: Big(20), percent: null });
  });

  it('counts an unpriced coin toward neither value nor cost', () => {
    const coins = [buildCoin(), buildCoin({ ...SOLANA, priceUsd: null })];

    const valuation = valueHoldings([{}, { coinId: 'solana' }], coins);

    expect(valuation).toMatchObject({
      value: Big(30_000),
      pnl: { amount: Big(10_000) },
      unpricedCount: 1,
    });
  });

  it('has no value when no coin has a price', () => {
    expect(valueHoldings([{}], []).value).toBeNull();
  });

  it('has no P&L while the rate of a buy currency is unknown', () => {
    expect(valueHoldings([{}, { buyCurrency: 'JPY' }]).pnl.amount).toBeNull();
  });

  it('prices a held coin by id when another coin shares its symbol', () => {
    const coins = [buildCoin(), buildCoin({ id: 'bitcoin-clone', priceUsd: '2' })];

    expect(valueHoldings([{ coinId: 'bitcoin-clone' }], coins).value).toEqual(Big(1));
  });

  it("weights the 24 h change by each coin's earlier value", () => {
    const coins = [
      buildCoin({ priceUsd: '450', change24hPct: '50' }),
      buildCoin({ ...SOLANA, priceUsd: '50', change24hPct: '-50' }),
    ];

    const { change24h } = valueHoldings([{}, { coinId: 'solana' }], coins);

    expect(change24h).toEqual({ amount: Big(50), percent: Big(25) });
  });

  it.each([null, '-100'])("has no 24 h change when the coin's is %s", (change24hPct) => {
    expect(valueHoldings([{}], [buildCoin({ change24hPct })]).change24h.amount).toBeNull();
  });

  it('is as old as its oldest price', () => {
    const coins = [buildCoin(), buildCoin({ ...SOLANA, updatedAt: '2020-01-01T00:00:00.000Z' })];

    const { pricedAt } = valueHoldings([{}, { coinId: 'solana' }], coins);

    expect(pricedAt).toBe('2020-01-01T00:00:00.000Z');
  });
});

describe('P&L properties', () => {
  const anyUnits = bigInt({ min: 1n, max: 10n ** 20n });
  const toDecimal = (units: bigint) => Big(`${units}e-8`).toFixed();

  it('equals the result of integer arithmetic', () => {
    const anyPurchases = array(record({ quantity: anyUnits, price: anyUnits }), { minLength: 1 });
    const isExact = property(anyPurchases, anyUnits, (purchases, currentPrice) => {
      const holdings = purchases.map(({ quantity, price }) => ({
        quantity: toDecimal(quantity),
        avgBuyPrice: toDecimal(price),
      }));
      const expectedUnits = purchases.reduce(
        (sum, { quantity, price }) => sum + quantity * (currentPrice - price),
        0n,
      );

      const { pnl } = valueHoldings(holdings, [buildCoin({ priceUsd: toDecimal(currentPrice) })]);

      return pnl.amount?.eq(`${expectedUnits}e-16`) === true;
    });

    assert(isExact, { seed: 1, numRuns: 300 });
  });

  it('does not change when a holding is split in two', () => {
    const anyConversion = constantFrom(IN_USD, IN_EUR);
    const isAdditive = property(anyUnits, anyUnits, anyConversion, (first, second, conversion) => {
      const getPnl = (quantities: bigint[]) => {
        const holdings = quantities.map((units) => ({
          quantity: toDecimal(units),
          buyCurrency: 'EUR' as const,
        }));
        return valueHoldings(holdings, COINS, conversion).pnl;
      };

      expect(getPnl([first, second])).toEqual(getPnl([first + second]));
    });

    assert(isAdditive, { seed: 1, numRuns: 300 });
  });
});

describe('sortPositionsByValue', () => {
  it('orders by descending value, with unpriced coins last', () => {
    const positions = buildPositions([{ coinId: 'delisted' }, { coinId: 'solana' }, {}]);

    const coinIds = sortPositionsByValue(positions, COINS).map(({ coinId }) => coinId);

    expect(coinIds).toEqual(['bitcoin', 'solana', 'delisted']);
  });
});

describe('calculateAllocation', () => {
  it('sums the coins beyond maxCoinCount into one share', () => {
    const { pricedPositions } = valueHoldings([
      { coinId: 'solana', quantity: '40' },
      { coinId: 'ethereum', quantity: '3' },
      { quantity: '1' },
    ]);

    expect(calculateAllocation(pricedPositions, 1)).toMatchObject([
      { coin: { id: 'bitcoin' }, percent: Big(80) },
      { coin: null, percent: Big(20) },
    ]);
  });
});
