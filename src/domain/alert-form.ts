import Big from 'big.js';
import { t } from 'i18next';
import { object, string, type StringSchema } from 'yup';
import type {
  Alert,
  AlertInput,
  AlertOperator,
  AlertRepeat,
  AlertType,
} from '@/services/api/schema';
import { formatDecimalInput, parseDecimalInput, type ParsedDecimal } from '@/utils/decimal-input';
import { formatMoney } from '@/utils/format-money';
import { type AlertCondition, hasWhaleData } from './alert';
import {
  hasTooManyDecimalPlaces,
  hasTooManyIntegerDigits,
  MAX_DECIMAL_PLACES,
  MAX_INTEGER_DIGITS,
} from './decimal-limits';

export const DEFAULT_COIN_ID = 'bitcoin';

const DEFAULT_WINDOW_HOURS = 24;
const MAX_WINDOW_HOURS = 168;
const MIN_WHALE_THRESHOLD_USD = 500_000;
const PRESET_SIGNIFICANT_DIGITS = 4;

const DEFAULT_THRESHOLDS: Partial<Record<AlertType, string>> = {
  pct_move: '5',
  whale: '10000000',
};

export interface AlertFormValues {
  type: AlertType;
  /** Null means any coin. A type that requires a coin reads it as `DEFAULT_COIN_ID`. */
  coinId: string | null;
  operator: AlertOperator;
  threshold: string;
  windowHours: string;
  repeat: AlertRepeat;
}

export const alertFormSchema = object({
  threshold: createFieldSchema(findThresholdError),
  windowHours: createFieldSchema(findWindowError),
});

/** Returns the form's values for a saved alert, or for a draft with the defaults filled in. */
export function createAlertFormValues(source: Partial<Alert>): AlertFormValues {
  const { type = 'price_level', coinId = null } = source;
  const threshold = source.threshold ?? DEFAULT_THRESHOLDS[type];
  const isCoinAllowed = type !== 'whale' || hasWhaleData(coinId);
  return {
    type,
    coinId: isCoinAllowed ? coinId : null,
    operator: source.operator ?? 'crosses',
    threshold: threshold === undefined ? '' : formatDecimalInput(threshold),
    windowHours: String(source.windowHours ?? DEFAULT_WINDOW_HOURS),
    repeat: source.repeat ?? 'once',
  };
}

/** Resets the threshold, because each type has its own unit. */
export function changeAlertType(values: AlertFormValues, type: AlertType): AlertFormValues {
  if (type === values.type) {
    return values;
  }
  const { coinId, operator, repeat } = values;
  return createAlertFormValues({ type, coinId, operator, repeat });
}

export function hasOperator(type: AlertType): boolean {
  return type !== 'whale' && type !== 'breaking_news';
}

/** A field that is invalid, or that the type does not take, is null. */
export function toAlertCondition(values: AlertFormValues): AlertCondition {
  const { type, operator } = values;
  const threshold = findThresholdError(values) === null ? parseThreshold(values).value : undefined;
  return {
    type,
    operator: hasOperator(type) ? operator : null,
    threshold: threshold?.toFixed() ?? null,
    windowHours: type === 'pct_move' ? parseWindowHours(values.windowHours) : null,
  };
}

/** `values` must satisfy `alertFormSchema`. */
export function toAlertInput(values: AlertFormValues): AlertInput {
  const { type, coinId, operator, repeat } = values;
  if (type === 'breaking_news') {
    return { type, coinId, repeat };
  }
  const { threshold, windowHours } = toAlertCondition(values);
  if (threshold === null) {
    throw new Error(`values.threshold "${values.threshold}" is invalid for type ${type}`);
  }
  if (type === 'whale') {
    return { type, coinId, threshold, repeat };
  }
  if (type === 'fear_greed') {
    return { type, operator, threshold, repeat };
  }
  const coinFields = { coinId: coinId ?? DEFAULT_COIN_ID, operator, threshold, repeat };
  if (type !== 'pct_move') {
    return { type, ...coinFields };
  }
  if (windowHours === null) {
    throw new Error(`values.windowHours "${values.windowHours}" is invalid`);
  }
  return { type, ...coinFields, windowHours };
}

/** Returns the price `percent` away from `priceUsd`, rounded to a level that a person would type. */
export function calculatePresetPrice(priceUsd: string, percent: number): Big {
  return Big(priceUsd)
    .times(100 + percent)
    .div(100)
    .prec(PRESET_SIGNIFICANT_DIGITS);
}

export function toggleSign(text: string): string {
  const isNegative = /^\s*[-−]/.test(text);
  const unsignedText = text.trim().replace(/^[-−+]/, '');
  return isNegative ? unsignedText : `-${unsignedText}`;
}

function createFieldSchema(findError: (values: AlertFormValues) => string | null): StringSchema {
  return string().test((_text, { parent, createError }) => {
    // Formik replaces each empty string with undefined before it validates.
    const { threshold = '', windowHours = '' } = parent;
    const message = findError({ ...parent, threshold, windowHours });
    return message === null || createError({ message });
  });
}

function parseThreshold({ type, threshold }: AlertFormValues): ParsedDecimal {
  return parseDecimalInput(type === 'pct_move' ? threshold.replace(/%\s*$/, '') : threshold);
}

function parseWindowHours(text: string): number | null {
  const hours = parseDecimalInput(text).value?.toNumber() ?? 0;
  return Number.isInteger(hours) && hours >= 1 && hours <= MAX_WINDOW_HOURS ? hours : null;
}

function findWindowError({ type, windowHours }: AlertFormValues): string | null {
  return type === 'pct_move' && parseWindowHours(windowHours) === null
    ? t('validation.windowHours', { ns: 'alerts', count: MAX_WINDOW_HOURS })
    : null;
}

function findThresholdError(values: AlertFormValues): string | null {
  const { type, operator } = values;
  if (type === 'breaking_news') {
    return null;
  }
  const { value, error } = parseThreshold(values);
  if (error !== undefined) {
    return t(`decimalInput.${error}`);
  }
  if (!isThresholdInRange(type, value)) {
    const minimum = formatMoney(MIN_WHALE_THRESHOLD_USD, 'USD', { precision: 'exact' });
    return t(`validation.threshold.${type}`, { ns: 'alerts', minimum });
  }
  if (type === 'pct_move' && operator === 'below' && value.gte(100)) {
    return t('validation.fallTooLarge', { ns: 'alerts' });
  }
  if (hasTooManyIntegerDigits(value)) {
    return t('validation.tooManyDigits', { ns: 'alerts', count: MAX_INTEGER_DIGITS });
  }
  if (hasTooManyDecimalPlaces(value, MAX_DECIMAL_PLACES)) {
    return t('validation.tooManyDecimalPlaces', { ns: 'alerts', count: MAX_DECIMAL_PLACES });
  }
  return null;
}

function isThresholdInRange(type: AlertType, threshold: Big): boolean {
  switch (type) {
    case 'coin_sentiment':
      return threshold.abs().lte(1);
    case 'fear_greed':
      return threshold.gte(0) && threshold.lte(100);
    case 'whale':
      return threshold.gte(MIN_WHALE_THRESHOLD_USD);
    default:
      return threshold.gt(0);
  }
}
