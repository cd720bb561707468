import Big from 'big.js';
import { t } from 'i18next';
import { object, string, type StringSchema } from 'yup';
import type { FiatCurrency } from '@/services/api/schema';
import { toCalendarDate } from '@/utils/calendar-date';
import { formatDecimalInput, parseDecimalInput } from '@/utils/decimal-input';
import {
  hasTooManyDecimalPlaces,
  hasTooManyIntegerDigits,
  MAX_DECIMAL_PLACES,
  MAX_INTEGER_DIGITS,
} from './decimal-limits';
import type { HoldingFields } from './holding-writes';

// The server enforces the same limits. The form checks them too, because it saves offline.
export const MAX_HOLDING_COUNT = 2000;
export const MAX_NOTE_LENGTH = 500;
export const MIN_BUY_DATE = '1970-01-01';
const DECIMAL_FIELD_RULES = {
  quantity: { maxDecimalPlaces: 8, isLargeEnough: (value: Big) => value.gt(0) },
  avgBuyPrice: {
    maxDecimalPlaces: MAX_DECIMAL_PLACES,
    isLargeEnough: (value: Big) => value.gte(0),
  },
};

const PREFILLED_PRICE_SIGNIFICANT_DIGITS = 8;

type DecimalFieldName = keyof typeof DECIMAL_FIELD_RULES;

/** `quantity` and `avgBuyPrice` hold the text as it was typed. */
export interface HoldingFormValues {
  coinId: string;
  quantity: string;
  avgBuyPrice: string;
  buyCurrency: FiatCurrency;
  buyDate: string;
  note: string;
}

export const holdingFormSchema = object({
  coinId: string().required(() => t('portfolio:errors.coinRequired')),
  quantity: createDecimalFieldSchema('quantity'),
  avgBuyPrice: createDecimalFieldSchema('avgBuyPrice'),
  buyDate: string().test({
    message: () => t('portfolio:errors.futureDate'),
    test: (buyDate = '') => buyDate <= toCalendarDate(new Date()),
  }),
  note: string()
    .trim()
    .max(MAX_NOTE_LENGTH, () => t('portfolio:errors.noteTooLong', { max: MAX_NOTE_LENGTH })),
});

export function createEmptyFormValues(buyCurrency: FiatCurrency, coinId = ''): HoldingFormValues {
  const buyDate = toCalendarDate(new Date());
  return { coinId, quantity: '', avgBuyPrice: '', buyCurrency, buyDate, note: '' };
}

export function toFormValues(holding: HoldingFields): HoldingFormValues {
  return {
    coinId: holding.coinId,
    quantity: formatDecimalInput(holding.quantity),
    avgBuyPrice: formatDecimalInput(holding.avgBuyPrice),
    buyCurrency: holding.buyCurrency,
    buyDate: holding.buyDate,
    note: holding.note ?? '',
  };
}

/** `values` must have passed `holdingFormSchema`. */
export function toHoldingFields(id: string, values: HoldingFormValues): HoldingFields {
  const quantity = parseDecimalField('quantity', values.quantity);
  const avgBuyPrice = parseDecimalField('avgBuyPrice', values.avgBuyPrice);
  if (quantity === undefined || avgBuyPrice === undefined) {
    throw new Error('values.quantity or values.avgBuyPrice does not pass holdingFormSchema');
  }
  return { ...values, id, quantity, avgBuyPrice, note: values.note.trim() || null };
}

/** Returns the decimal string that `text` is saved as, or undefined when the form rejects it. */
export function parseDecimalField(name: DecimalFieldName, text: string): string | undefined {
  const isValid = getDecimalFieldError(name, text) === undefined;
  return isValid ? parseDecimalInput(text).value?.toFixed() : undefined;
}

/** Drops the long fraction that a currency conversion leaves. */
export function formatPrefilledPrice(price: Big): string {
  const { maxDecimalPlaces } = DECIMAL_FIELD_RULES.avgBuyPrice;
  return formatDecimalInput(price.prec(PREFILLED_PRICE_SIGNIFICANT_DIGITS).round(maxDecimalPlaces));
}

function createDecimalFieldSchema(name: DecimalFieldName): StringSchema {
  return string().test((text = '', context) => {
    const message = getDecimalFieldError(name, text);
    return message === undefined || context.createError({ message });
  });
}

function getDecimalFieldError(name: DecimalFieldName, text: string): string | undefined {
  const { maxDecimalPlaces, isLargeEnough } = DECIMAL_FIELD_RULES[name];
  const { value, error } = parseDecimalInput(text);
  if (error === 'empty') {
    return t(`portfolio:errors.${name}.empty`);
  }
  if (error !== undefined) {
    return t(`decimalInput.${error}`);
  }
  if (!isLargeEnough(value)) {
    return t(`portfolio:errors.${name}.tooSmall`);
  }
  if (hasTooManyDecimalPlaces(value, maxDecimalPlaces)) {
    return t('portfolio:errors.tooManyDecimalPlaces', { max: maxDecimalPlaces });
  }
  if (hasTooManyIntegerDigits(value)) {
    return t('portfolio:errors.tooManyDigits', { max: MAX_INTEGER_DIGITS });
  }
  return undefined;
}
