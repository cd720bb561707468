import { describe, expect, it } from 'vitest';
import { describeReading, describeTransfer } from './alert-messages.js';

describe('describeReading', () => {
  it.each([
    ['price_level', 'up', '3000', '3010.2049', 'ETH rose above $3,000 and is now $3,010.20'],
    ['price_level', 'up', '3000', '3000.001', 'ETH rose above $3,000 and is now $3,000.001'],
    ['price_level', 'down', '3000', '3000', 'ETH fell to $3,000'],
    [
      'price_level',
      'down',
      '0.00000002',
      '0.00000001234',
      'ETH fell below $0.00000002 and is now $0.00000001234',
    ],
    ['pct_move', 'down', '5', '-6.234', 'ETH fell 6.23% in 4 hours, past your 5% alert'],
    [
      'coin_sentiment',
      'down',
      '-0.35',
      '-0.4125',
      'ETH news sentiment fell below -0.35 and is now -0.41',
    ],
    ['fear_greed', 'up', '75', '81', 'The Fear & Greed Index rose above 75 and is now 81'],
  ] as const)(
    'describes %s going %s past %s to %s',
    (type, direction, threshold, value, expected) => {
      const reading = { type, direction, threshold, value, coinSymbol: 'ETH', windowHours: 4 };

      expect(describeReading(reading)).toBe(expected);
    },
  );
});

describe('describeTransfer', () => {
  it.each([
    ['unknown', 'Coinbase', '1,250 BTC ($121.8M) moved from an unknown wallet to Coinbase'],
    ['unknown', 'unknown', '1,250 BTC ($121.8M) moved between unknown wallets'],
    ['mint', 'Kraken', '1,250 BTC ($121.8M) was minted to Kraken'],
    ['unknown', 'burn', '1,250 BTC ($121.8M) was burned by an unknown wallet'],
  ])('describes a transfer from %s to %s', (fromLabel, toLabel, expected) => {
    const transfer = { asset: 'BTC', amount: '1250.1234', usdValue: '121812345.67' } as const;

    expect(describeTransfer({ ...transfer, fromLabel, toLabel })).toBe(expected);
  });
});
