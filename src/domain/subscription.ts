import Big from 'big.js';
import type { User } from '@/services/api/schema';

type SubscriptionStatus =
  | { state: 'free' | 'active' }
  | { state: 'renewing' | 'awaitingRenewal' | 'cancelled' | 'lapsed'; expiresAt: string };

export function getSubscriptionStatus(
  { isPremium, entitlement }: Pick<User, 'isPremium' | 'entitlement'>,
  now: number,
): SubscriptionStatus {
  if (entitlement === null) {
    return { state: isPremium ? 'active' : 'free' };
  }
  const { expiresAt, willRenew } = entitlement;
  if (!isPremium) {
    return { state: 'lapsed', expiresAt };
  }
  if (!willRenew) {
    return { state: 'cancelled', expiresAt };
  }
  return { state: Date.parse(expiresAt) > now ? 'renewing' : 'awaitingRenewal', expiresAt };
}

/** Rounds down, so that the saving is never overstated. Returns null below one percent. */
export function calculateYearlySavingPercent(
  monthlyPrice: string,
  yearlyPrice: string,
): number | null {
  const twelveMonthsPrice = Big(monthlyPrice).times(12);
  if (twelveMonthsPrice.eq(0)) {
    return null;
  }
  const percent = twelveMonthsPrice.minus(yearlyPrice).times(100).div(twelveMonthsPrice);
  return percent.lt(1) ? null : percent.round(0, Big.roundDown).toNumber();
}
