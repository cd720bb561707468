import type { Database } from '../database/database.js';

/**
 * Emitted, and awaited, inside the transaction that changes `users.is_premium`, with the user's
 * row locked. A listener writes through `transaction` and must not suppress its errors.
 */
export const PREMIUM_CHANGED = 'premium.changed';

export interface PremiumChangedEvent {
  userId: string;
  isPremium: boolean;
  transaction: Database;
}
