/**
 * @jest-environment ./test/time-zone-environment.js
 * @jest-environment-options {"timeZone": "Pacific/Auckland"}
 */
import Big from 'big.js';
import { buildHolding } from '../../dev/fake-api/fixtures/portfolio';
import {
  formatPrefilledPrice,
  holdingFormSchema,
  toFormValues,
  toHoldingFields,
} from './holding-form';

const VALID_VALUES = toFormValues(buildHolding());

describe('holdingFormSchema', () => {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date('2026-01-15T00:30:00+13:00') });
  });

  it.each([
    ['coinId', '', 'Choose the coin you bought'],
    ['quantity', ' ', 'Enter a quantity'],
    ['quantity', '0', 'Quantity must be above zero'],
    ['quantity', '-1', 'Quantity must be above zero'],
    ['quantity', 'abc', 'Use digits only, like 1250.50'],
    ['quantity', '1.2.3', 'Check the separators: use only one decimal point'],
    ['quantity', '0.123456789', 'Use at most 8 decimal places'],
    ['quantity', '1000000000000000', 'Use at most 15 digits before the decimal point'],
    ['avgBuyPrice', '', 'Enter a price, or 0 if it was free'],
    ['avgBuyPrice', '-0.01', "Price can't be negative"],
    ['avgBuyPrice', '0.0000000000000000001', 'Use at most 18 decimal places'],
    ['buyDate', '2026-01-16', "Buy date can't be in the future"],
  ])('rejects the %s "%s" with "%s"', (name, text, message) => {
    expect(() => holdingFormSchema.validateSync({ ...VALID_VALUES, [name]: text })).toThrow(
      message,
    );
  });

  it.each([
    ['quantity', '0.00000001'],
    ['quantity', '999999999999999.999999990'],
    ['avgBuyPrice', '0'],
  ])('accepts the %s "%s"', (name, text) => {
    expect(holdingFormSchema.isValidSync({ ...VALID_VALUES, [name]: text })).toBe(true);
  });

  it("accepts the device's today while it is still yesterday in UTC", () => {
    expect(holdingFormSchema.isValidSync({ ...VALID_VALUES, buyDate: '2026-01-15' })).toBe(true);
  });

  it.each([
    [500, true],
    [501, false],
  ])('validates a note of %i characters as %s', (length, isValid) => {
    const values = { ...VALID_VALUES, note: 'x'.repeat(length) };

    expect(holdingFormSchema.isValidSync(values)).toBe(isValid);
  });
});

describe('toHoldingFields', () => {
  it.each(['40,000.50', '40.000,50', '40 000,50', ' $40,000.50 '])(
    'reads the price "%s" as 40000.5',
    (avgBuyPrice) => {
      expect(toHoldingFields('id', { ...VALID_VALUES, avgBuyPrice }).avgBuyPrice).toBe('40000.5');
    },
  );

  it('turns a blank note into null', () => {
    expect(toHoldingFields('id', { ...VALID_VALUES, note: ' \n' }).note).toBeNull();
  });
});

describe('toFormValues', () => {
  it('reopens 0.00000001 without an exponent', () => {
    expect(toFormValues(buildHolding({ quantity: '0.00000001' })).quantity).toBe('0.00000001');
  });
});

describe('formatPrefilledPrice', () => {
  it.each([
    ['54321.123456789', '54321.123'],
    ['0.000000000000123456789', '0.000000000000123457'],
  ])('shortens %s to %s', (price, expectedText) => {
    expect(formatPrefilledPrice(Big(price))).toBe(expectedText);
  });
});
