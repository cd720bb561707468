import { t } from 'i18next';
import type { Alert } from '@/services/api/schema';
import { formatDuration, formatRecentTime } from '@/utils/format-date';
import { formatPercent } from '@/utils/format-number';
import { isConditionMet, MIN_SENTIMENT_STORY_COUNT } from './alert';
import { describeCurrentValue, formatAlertValue } from './alert-text';
import { calculatePercentChange } from './price';

interface StatusContext {
  now: number;
  /** The streamed price of the alert's coin, which is newer than `currentValue`. */
  livePriceUsd: string | null;
  isPriceDelayed: boolean;
}

/** Says why `alert` is not firing now, and when it last did. */
export function describeAlertStatus(alert: Alert, context: StatusContext): string {
  const lastFiring = describeLastFiring(alert, context.now);
  if (alert.state === 'disabled_downgrade') {
    return joinParts(t('status.downgraded', { ns: 'alerts' }), lastFiring);
  }
  if (alert.state !== 'active') {
    return lastFiring;
  }
  const remainingCooldownMs =
    alert.cooldownEndsAt === null ? 0 : Date.parse(alert.cooldownEndsAt) - context.now;
  // The index changes daily, so the end of its cooldown does not make it ready to fire.
  if (remainingCooldownMs > 0 && alert.type !== 'fear_greed') {
    const duration = formatDuration(remainingCooldownMs);
    return joinParts(lastFiring, t('status.cooldown', { ns: 'alerts', duration }));
  }
  return joinParts(describeProgress(alert, context), lastFiring);
}

function joinParts(first: string, second: string): string {
  return t('pair', { ns: 'alerts', first, second });
}

function describeLastFiring(
  { type, state, lastFiredAt, lastFiredValue }: Alert,
  now: number,
): string {
  if (lastFiredAt === null) {
    return t('status.neverFired', { ns: 'alerts' });
  }
  const time = formatRecentTime(lastFiredAt, now);
  if (state !== 'triggered' || lastFiredValue === null) {
    return t('status.fired', { ns: 'alerts', time });
  }
  const value = formatAlertValue(type, lastFiredValue);
  return t('status.firedWithValue', { ns: 'alerts', time, value });
}

function describeProgress(alert: Alert, { livePriceUsd, isPriceDelayed }: StatusContext): string {
  const { type, currentValue } = alert;
  if (isPriceDelayed && (type === 'price_level' || type === 'pct_move')) {
    return t('status.priceDelayed', { ns: 'alerts' });
  }
  if (currentValue === null) {
    return describeMissingValue(alert);
  }
  if (type === 'price_level') {
    return describeDistance(alert, livePriceUsd ?? currentValue);
  }
  return describeCurrentValue(type, currentValue);
}

function describeMissingValue({ type, storyCount }: Alert): string {
  switch (type) {
    case 'price_level':
      return t('status.priceDelayed', { ns: 'alerts' });
    case 'pct_move':
      return t('status.noPriceHistory', { ns: 'alerts' });
    case 'coin_sentiment':
      return t('status.lowData', {
        ns: 'alerts',
        storyCount: storyCount ?? 0,
        minStoryCount: MIN_SENTIMENT_STORY_COUNT,
      });
    case 'fear_greed':
      return t('status.noIndex', { ns: 'alerts' });
    default:
      return t(`status.${type}`, { ns: 'alerts' });
  }
}

function describeDistance(alert: Alert, priceUsd: string): string {
  const distance = calculatePercentChange(priceUsd, alert.threshold);
  if (distance === null || isConditionMet(alert, priceUsd)) {
    return t('status.conditionMet', { ns: 'alerts' });
  }
  return t('status.distance', { ns: 'alerts', percent: formatPercent(distance.abs()) });
}
