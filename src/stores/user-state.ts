import { clearHoldingQueue } from './holding-queue-store';

/** `revoked` covers a sign-out, a deleted account and a session that the server does not know. */
export type SessionEndReason = 'expired' | 'revoked';

/** Removes what the stores hold for `userId`. */
export function clearUserState(userId: string, reason: SessionEndReason): void {
  if (reason === 'revoked') {
    void clearHoldingQueue(userId);
  }
}
