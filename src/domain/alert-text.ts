import Big, { type BigSource } from 'big.js';
import { t } from 'i18next';
import type { AlertEvent, AlertRepeat, AlertType } from '@/services/api/schema';
import { formatDuration } from '@/utils/format-date';
import { formatMoney } from '@/utils/format-money';
import {
  formatDecimal,
  formatPercent,
  formatQuantity,
  formatSentimentScore,
  MISSING_VALUE,
} from '@/utils/format-number';
import { type AlertCondition, isLevelTriggered } from './alert';

const HOURS_PER_DAY = 24;
const EXACT_PLACES = { min: 0, max: Big.DP };

/** Formats a reading of the value that alerts of `type` compare. */
export function formatAlertValue(type: AlertType, value: BigSource): string {
  switch (type) {
    case 'price_level':
      return formatMoney(value, 'USD', { precision: 'price' });
    case 'pct_move':
      return formatPercent(value, { showsPlus: true });
    case 'coin_sentiment':
      return formatSentimentScore(value);
    case 'whale':
      return formatMoney(value, 'USD', { precision: 'compact' });
    default:
      return formatQuantity(value);
  }
}

/** Formats `threshold` without rounding it. */
export function formatThreshold(type: AlertType, threshold: BigSource): string {
  switch (type) {
    case 'price_level':
      return formatMoney(threshold, 'USD', { precision: 'exact' });
    case 'pct_move':
      return `${formatDecimal(threshold, EXACT_PLACES)}%`;
    case 'whale': {
      const isRoundNumber = Big(threshold).prec(2).eq(threshold);
      return formatMoney(threshold, 'USD', { precision: isRoundNumber ? 'compact' : 'exact' });
    }
    default:
      return formatDecimal(threshold, EXACT_PLACES, { showsPlus: type === 'coin_sentiment' });
  }
}

/** Formats like `4h`, `24h`, `36h` or `7d`. */
export function formatWindow(windowHours: number): string {
  return windowHours > HOURS_PER_DAY && windowHours % HOURS_PER_DAY === 0
    ? t('age.days', { count: windowHours / HOURS_PER_DAY })
    : t('age.hours', { count: windowHours });
}

export function describeCurrentValue(type: AlertType, currentValue: BigSource | null): string {
  const value = currentValue === null ? MISSING_VALUE : formatAlertValue(type, currentValue);
  return t('status.currentValue', { ns: 'alerts', value });
}

/** Describes `timestamp` relative to `firedAt`, like `2h before`. */
export function describeTimeOffset(timestamp: string, firedAt: string): string {
  const offsetMs = Date.parse(timestamp) - Date.parse(firedAt);
  const duration = formatDuration(Math.abs(offsetMs));
  return t(offsetMs > 0 ? 'event.after' : 'event.before', { ns: 'alerts', duration });
}

/** `symbol` is null for an alert that has no coin. */
export function describeCondition(condition: AlertCondition, symbol: string | null): string {
  const { type, operator } = condition;
  const options = { ns: 'alerts', symbol, ...formatConditionParts(condition) } as const;
  if (type === 'whale' || type === 'breaking_news') {
    return t(`condition.${type}.${symbol === null ? 'anyCoin' : 'oneCoin'}`, options);
  }
  return t(`condition.${type}.${operator ?? 'crosses'}`, options);
}

/** Returns what happened, and the reading or the condition that fired the alert. */
export function describeEvent(event: AlertEvent): { title: string; detail: string } {
  const { type, direction, valueAtFire, coinSymbol: symbol } = event;
  if (type === 'whale' || type === 'breaking_news' || direction === null || valueAtFire === null) {
    return { title: event.message, detail: describeCondition(event, symbol) };
  }
  const parts = formatConditionParts(event);
  return {
    title: t(`event.title.${type}.${direction}`, { ns: 'alerts', symbol, ...parts }),
    detail: t('event.value', { ns: 'alerts', value: formatAlertValue(type, valueAtFire) }),
  };
}

/** Says when the alert fires and what it does afterwards. */
export function explainAlert(condition: AlertCondition, repeat: AlertRepeat): string {
  return t('explanation.sentences', {
    ns: 'alerts',
    trigger: explainTrigger(condition),
    repetition: explainRepetition(condition, repeat),
  });
}

function explainTrigger(condition: AlertCondition): string {
  const { type } = condition;
  const operator = condition.operator ?? 'crosses';
  const options = { ns: 'alerts', ...formatConditionParts(condition) } as const;
  if (type === 'whale' || type === 'breaking_news') {
    return t(`explanation.${type}`, options);
  }
  if (type === 'pct_move') {
    return t(`explanation.pct_move.${operator}`, options);
  }
  const subject = t(`explanation.subject.${type}`, { ns: 'alerts' });
  return t(`explanation.level.${operator}`, { ...options, subject });
}

function explainRepetition(condition: AlertCondition, repeat: AlertRepeat): string {
  if (repeat === 'once') {
    return t('explanation.repetition.once', { ns: 'alerts' });
  }
  const isDaily = condition.type === 'fear_greed';
  if (isLevelTriggered(condition)) {
    return t(`explanation.repetition.${isDaily ? 'daily' : 'hourly'}`, { ns: 'alerts' });
  }
  return t(`explanation.repetition.${isDaily ? 'nextIndex' : 'afterCooldown'}`, { ns: 'alerts' });
}

function formatConditionParts({
  type,
  threshold,
  windowHours,
}: AlertCondition): Record<'threshold' | 'window', string> {
  return {
    threshold:
      threshold === null
        ? t('explanation.unsetThreshold', { ns: 'alerts' })
        : formatThreshold(type, threshold),
    window: windowHours === null ? MISSING_VALUE : formatWindow(windowHours),
  };
}
