import { ApiError } from '../api/api-error.js';
import type { AlertRow, AlertType } from './alerts.tables.js';

const FREE_ACTIVE_LIMIT = 3;
const PREMIUM_ACTIVE_LIMIT = 100;
const MAX_STORED_ALERT_COUNT = 1000;
const FREE_TYPES: AlertType[] = ['price_level', 'pct_move'];

export function getActiveLimit(isPremium: boolean): number {
  return isPremium ? PREMIUM_ACTIVE_LIMIT : FREE_ACTIVE_LIMIT;
}

/** Bounds the unpaged list, which inactive alerts would otherwise grow without limit. */
export function assertCanStoreAnother(storedAlerts: AlertRow[]): void {
  if (storedAlerts.length >= MAX_STORED_ALERT_COUNT) {
    throw new ApiError(
      'alert_limit_reached',
      `An account stores at most ${MAX_STORED_ALERT_COUNT} alerts, inactive ones included`,
    );
  }
}

/** Throws unless the plan allows an active alert of `type` beside the user's `otherAlerts`. */
export function assertCanActivate(
  type: AlertType,
  otherAlerts: AlertRow[],
  isPremium: boolean,
): void {
  assertTypeAllowed(type, isPremium);
  const activeLimit = getActiveLimit(isPremium);
  if (otherAlerts.filter(isActive).length >= activeLimit) {
    throw new ApiError('alert_limit_reached', `The plan allows ${activeLimit} active alerts`);
  }
}

export function assertTypeAllowed(type: AlertType, isPremium: boolean): void {
  if (!isPremium && !FREE_TYPES.includes(type)) {
    throw new ApiError('premium_required', `Alerts of type ${type} require Premium`);
  }
}

/** Returns the alerts that a lapse disables. `userAlerts` must be ordered oldest first. */
export function selectAlertsToDisable(userAlerts: AlertRow[]): AlertRow[] {
  const activeAlerts = userAlerts.filter(isActive);
  const retainedAlerts = activeAlerts
    .filter(({ type }) => FREE_TYPES.includes(type))
    .slice(0, FREE_ACTIVE_LIMIT);
  return activeAlerts.filter((alert) => !retainedAlerts.includes(alert));
}

/** Returns the alerts that a renewal reactivates. `userAlerts` must be ordered oldest first. */
export function selectAlertsToReactivate(userAlerts: AlertRow[]): AlertRow[] {
  const availableCount = PREMIUM_ACTIVE_LIMIT - userAlerts.filter(isActive).length;
  return userAlerts.filter(({ state }) => state === 'disabled_downgrade').slice(0, availableCount);
}

function isActive(alert: AlertRow): boolean {
  return alert.state === 'active';
}
