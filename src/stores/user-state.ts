import { clearHoldingQueue } from './holding-queue-store';
import { resetNewsFilter } from './news-filter-store';

/** `revoked` covers a sign-out, a deleted account and a session that the server does not know. */
export type SessionEndReason = 'expired' | 'revoked';

/** Removes what the stores hold for `userId`. */
export function clearUserState(userId: string, reason: SessionEndReason): void {
  resetNewsFilter();
  if (reason === 'revoked') {
    void clearHoldingQueue(userId);
  }
}
