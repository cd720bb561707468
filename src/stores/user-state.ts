import { clearHoldingQueue } from './holding-queue-store';
import { resetNewsFilter } from './news-filter-store';
import { clearUnsentPreferences } from './preferences-store';
import { hidePushBanner } from './push-banner-store';
import { hideSnackbar } from './snackbar-store';

/** `revoked` covers a sign-out, a deleted account and a session that the server does not know. */
export type SessionEndReason = 'expired' | 'revoked';

/** Removes what the stores hold for `userId`. */
export async function clearUserState(userId: string, reason: SessionEndReason): Promise<void> {
  hideSnackbar();
  clearUnsentPreferences();
  resetNewsFilter();
  hidePushBanner();
  if (reason === 'revoked') {
    await clearHoldingQueue(userId);
  }
}
