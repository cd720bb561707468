import Big from 'big.js';
import { assert, bigInt, constantFrom, property } from 'fast-check';
import { formatDecimalInput, parseDecimalInput } from './decimal-input';
import { formatMagnitude } from './format-number';

const ENGLISH = { decimal: '.', grouping: ',' };
const GERMAN = { decimal: ',', grouping: '.' };
const FRENCH = { decimal: ',', grouping: '\u202F' };
const SWISS = { decimal: '.', grouping: '’' };

const anySeparators = constantFrom(ENGLISH, GERMAN, FRENCH, SWISS);
const anyQuantity = bigInt({ min: 0n, max: 10n ** 23n }).map((units) => Big(`${units}e-8`));

describe('parseDecimalInput', () => {
  it.each([
    ['0,5', '0.5'],
    ['0.5', '0.5'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['0,123', '0.123'],
    ['1234,567', '1234.567'],
    ['40,000.50', '40000.5'],
    ['40.000,50', '40000.5'],
    ['40 000,50', '40000.5'],
    ['40\u202F000,50', '40000.5'],
    ["40'000.50", '40000.5'],
    [' $40,000.50 ', '40000.5'],
    ['40.000,50 €', '40000.5'],
    ['0.5 BTC', '0.5'],
    ['1,234,567', '1234567'],
    ['1.234.567', '1234567'],
    ['12,34,567', '1234567'],
    ['1,234.567', '1234.567'],
    ['−0.35', '-0.35'],
    ['４０．５', '40.5'],
    ['٤٠٫٥', '40.5'],
  ])('reads %j as %s in any locale', (input, expected) => {
    const values = [ENGLISH, GERMAN].map((separators) =>
      parseDecimalInput(input, separators).value?.toFixed(),
    );

    expect(values).toEqual([expected, expected]);
  });

  it.each([
    ['1,234', ENGLISH, '1234'],
    ['1,234', GERMAN, '1.234'],
    ['1.234', ENGLISH, '1.234'],
    ['1.234', GERMAN, '1234'],
  ])('reads the ambiguous %j by the separators %j', (input, separators, expected) => {
    expect(parseDecimalInput(input, separators).value?.toFixed()).toBe(expected);
  });

  it.each([
    [' ', 'empty'],
    ['abc', 'invalidCharacter'],
    ['1e9', 'invalidCharacter'],
    ['40k', 'invalidCharacter'],
    ['.', 'invalidCharacter'],
    ['1.2.3', 'misplacedSeparator'],
    ['1,23.4', 'misplacedSeparator'],
    ['1.234.5', 'misplacedSeparator'],
    ['1 2', 'misplacedSeparator'],
  ])('rejects %j as %s', (input, expected) => {
    expect(parseDecimalInput(input, ENGLISH).error).toBe(expected);
  });

  it('reads back any value that was formatted for a field', () => {
    const roundTrips = property(anyQuantity, anySeparators, (value, separators) => {
      const text = formatDecimalInput(value, separators);

      expect(parseDecimalInput(text, separators).value?.toFixed()).toBe(value.toFixed());
    });

    assert(roundTrips, { seed: 1, numRuns: 500 });
  });

  it("reads a grouped value with a fraction whatever the device's locale", () => {
    const roundTrips = property(
      anyQuantity,
      anySeparators,
      anySeparators,
      (value, source, device) => {
        const text = formatMagnitude(value, { min: 8, max: 8 }, source);

        expect(parseDecimalInput(text, device).value?.toFixed()).toBe(value.toFixed());
      },
    );

    assert(roundTrips, { seed: 1, numRuns: 500 });
  });
});

describe('formatDecimalInput', () => {
  it('uses no exponent for a small value', () => {
    expect(formatDecimalInput('0.00000001', ENGLISH)).toBe('0.00000001');
  });
});
