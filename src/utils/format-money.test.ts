import Big from 'big.js';
import { assert, integer, property } from 'fast-check';
import { formatMoney } from './format-money';

describe('formatMoney', () => {
  it.each([
    ['97412.5', '$97,412.50'],
    ['188.424', '$188.42'],
    ['2.28414', '$2.2841'],
    ['1', '$1.0000'],
    ['0.32181', '$0.3218'],
    ['0.00001234', '$0.00001234'],
    ['0.00000001', '$0.00000001'],
    ['0', '$0.00'],
  ])('shows the price %s as %s', (value, expected) => {
    expect(formatMoney(value, 'USD', { precision: 'price' })).toBe(expected);
  });

  it.each([
    ['100', 'EUR', '€100.00'],
    ['1.005', 'USD', '$1.01'],
    ['-863.2', 'USD', '−$863.20'],
    ['-0.001', 'USD', '$0.00'],
    ['1234.5', 'JPY', '¥1,235'],
    ['5', 'CHF', 'CHF\u00A05.00'],
    ['12345678901234567.89', 'USD', '$12,345,678,901,234,567.89'],
  ])('shows the amount %s %s as %s', (value, currency, expected) => {
    expect(formatMoney(value, currency)).toBe(expected);
  });

  it.each([
    ['999', '$999'],
    ['500000', '$500K'],
    ['999960', '$1M'],
    ['18440000000', '$18.4B'],
  ])('abbreviates %s as %s', (value, expected) => {
    expect(formatMoney(value, 'USD', { precision: 'compact' })).toBe(expected);
  });

  it.each([
    ['3000', '$3,000'],
    ['2.5', '$2.50'],
    ['1000.12345', '$1,000.12345'],
  ])('shows %s exactly as %s', (value, expected) => {
    expect(formatMoney(value, 'USD', { precision: 'exact' })).toBe(expected);
  });

  it('signs a gain on request', () => {
    expect(formatMoney('10000', 'USD', { showsPlus: true })).toBe('+$10,000.00');
  });

  it('shows any price to within 0.05%', () => {
    const isAccurate = property(
      integer({ min: 1 }),
      integer({ min: -16, max: 2 }),
      (digits, exponent) => {
        const price = Big(`${digits}e${exponent}`);

        const shownPrice = formatMoney(price, 'USD', { precision: 'price' }).replace(/[$,]/g, '');

        expect(price.minus(shownPrice).div(price).abs().toNumber()).toBeLessThanOrEqual(0.0005);
      },
    );

    assert(isAccurate, { seed: 1, numRuns: 500 });
  });
});
