import { t } from 'i18next';
import type { PaywallReason } from '@/navigation/routes';
import { getErrorMessage, hasErrorCode } from '@/services/api/api-error';

/** Returns null unless Premium would let the rejected write succeed. */
export function getPaywallReason(error: unknown, isPremium: boolean): PaywallReason | null {
  if (hasErrorCode(error, 'premium_required')) {
    return 'alertType';
  }
  return hasErrorCode(error, 'alert_limit_reached') && !isPremium ? 'alertLimit' : null;
}

export function getAlertErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'alert_limit_reached')
    ? t('form.premiumLimit', { ns: 'alerts' })
    : getErrorMessage(error);
}
