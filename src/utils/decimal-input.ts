import Big, { type BigSource } from 'big.js';
import { deviceSeparators, type NumberSeparators } from './device-locale';

/** Each is a key under `decimalInput` in the common translations. */
export type DecimalInputError = 'empty' | 'invalidCharacter' | 'misplacedSeparator';

export type ParsedDecimal =
  { value: Big; error?: undefined } | { value?: undefined; error: DecimalInputError };

const LEADING_CURRENCY = /^([+-]?)\s*(?:[A-Z]{0,2}[$€£¥₪₹₩₱฿₺₿]|[A-Z]{3}\s)\s*/;
const TRAILING_CURRENCY = /(?:\s*[$€£¥₪₹₩₱฿₺₿]|\s+[A-Z]{3,5})$/;
/** The code points of zero in the Arabic-Indic, Persian and Devanagari digits of phone keypads. */
const NATIVE_ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];
/** Groups of three digits, or of two and then three as in India, with one kind of separator. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,\s'’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/**
 * Parses a number as people type or paste it: with either decimal separator, digit grouping and a
 * currency sign. Only an ambiguous text such as `1,234` depends on `separators`.
 */
export function parseDecimalInput(
  input: string,
  separators: NumberSeparators = deviceSeparators,
): ParsedDecimal {
  const text = normalizeCharacters(input)
    .replace(LEADING_CURRENCY, '$1')
    .replace(TRAILING_CURRENCY, '');
  if (text === '') {
    return { error: 'empty' };
  }
  const unsignedText = text.replace(/^[+-]/, '');
  if (/[^\d.,\s'’]/.test(unsignedText) || !/\d/.test(unsignedText)) {
    return { error: 'invalidCharacter' };
  }

  const decimalIndex = findDecimalIndex(unsignedText, separators);
  const integer = unsignedText.slice(0, decimalIndex);
  const fraction = unsignedText.slice(decimalIndex + 1);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  const decimalSeparator = unsignedText[decimalIndex];
  const repeatsDecimalSeparator =
    decimalSeparator !== undefined && integer.includes(decimalSeparator);
  if (!isIntegerValid || repeatsDecimalSeparator || /\D/.test(fraction)) {
    return { error: 'misplacedSeparator' };
  }
  const sign = text.startsWith('-') ? '-' : '';
  return { value: Big(`${sign}0${integer.replace(/\D/g, '')}.${fraction}0`) };
}

/** Formats `value` for a text field, such that `parseDecimalInput` returns it unchanged. */
export function formatDecimalInput(
  value: BigSource,
  separators: NumberSeparators = deviceSeparators,
): string {
  return Big(value).toFixed().replace('.', separators.decimal);
}

function normalizeCharacters(input: string): string {
  const text = input
    .normalize('NFKC')
    .trim()
    .replace('−', '-')
    .replace(/٫/g, '.')
    .replace(/٬/g, ',');
  return [...text].map(toAsciiDigit).join('');
}

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = NATIVE_ZERO_CODE_POINTS.find(
    (start) => codePoint >= start && codePoint <= start + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns the index of the decimal separator, or the length of `text` when it has none. */
function findDecimalIndex(text: string, separators: NumberSeparators): number {
  const lastSeparatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastSeparatorIndex === -1) {
    return text.length;
  }
  if (!GROUPED_INTEGER.test(text)) {
    return lastSeparatorIndex;
  }
  const hasOnlyDeviceDecimal = text.replace(/\d/g, '') === normalizeCharacters(separators.decimal);
  return hasOnlyDeviceDecimal ? lastSeparatorIndex : text.length;
}
