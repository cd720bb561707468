import { clearHoldingQueue } from './holding-queue-store';
import { resetNewsFilter } from './news-filter-store';
import { hidePushBanner } from './push-banner-store';

/** `revoked` covers a sign-out, a deleted account and a session that the server does not know. */
export type SessionEndReason = 'expired' | 'revoked';

/** Removes what the stores hold for `userId`. */
export function clearUserState(userId: string, reason: SessionEndReason): void {
  resetNewsFilter();
  hidePushBanner();
  if (reason === 'revoked') {
    void clearHoldingQueue(userId);
  }
}
