import {
  formatExactAmount,
  formatRoundedAmount,
  formatVolumeShare,
  getTransferDirection,
  suggestAlertThreshold,
} from './whale';

describe('getTransferDirection', () => {
  it.each([
    ['unknown', 'Coinbase', 'inflow'],
    ['Binance', 'unknown', 'outflow'],
    ['Binance', 'Kraken', 'betweenExchanges'],
    ['Binance', 'Binance', 'withinExchange'],
    ['unknown', 'unknown', 'betweenWallets'],
    ['mint', 'Binance', 'mint'],
    ['Binance', 'burn', 'burn'],
  ])('classifies %s to %s as %s', (fromLabel, toLabel, expected) => {
    expect(getTransferDirection(fromLabel, toLabel)).toBe(expected);
  });
});

describe('suggestAlertThreshold', () => {
  it.each([
    ['500000', '500000'],
    ['599999.99', '500000'],
    ['28100000', '20000000'],
    ['121800000', '100000000'],
  ])('rounds %s down to %s', (usdValue, expected) => {
    expect(suggestAlertThreshold(usdValue)).toBe(expected);
  });
});

describe('formatRoundedAmount', () => {
  it.each([
    ['212.43', '212.4'],
    ['110', '110'],
    ['45000000.49', '45,000,000'],
  ])('shows %s as %s', (amount, expected) => {
    expect(formatRoundedAmount(amount)).toBe(expected);
  });
});

describe('formatExactAmount', () => {
  it('keeps all 18 decimal places of a token', () => {
    expect(formatExactAmount('9400.123456789012345678')).toBe('9,400.123456789012345678');
  });
});

describe('formatVolumeShare', () => {
  it.each([
    ['0.2912', '0.29%'],
    ['0.01', '0.01%'],
    ['0.0004', '<0.01%'],
    [null, '—'],
  ])('shows %s as %s', (sharePct, expected) => {
    expect(formatVolumeShare(sharePct)).toBe(expected);
  });
});
