import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { t } from 'i18next';
import { mergePreferencesAtSignIn } from '@/stores/preferences-store';
import { GUEST_SESSION, useSessionStore } from '@/stores/session-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { clearUserState, type SessionEndReason } from '@/stores/user-state';
import type { ApiClient } from '../api/api-client';
import { type ApiError, getErrorMessage } from '../api/api-error';
import type { SignInResult } from '../api/schema';
import type { AppServices } from '../app-services';
import { openSubscriptionSettings } from '../billing/store-settings';
import { getUserQueryPrefix } from '../query/query-client';
import type { RevocationQueue } from './revocation-queue';

interface Dependencies extends AppServices {
  api: ApiClient;
  queryClient: QueryClient;
  persister: Persister;
  revocationQueue: RevocationQueue;
}

/** Starts, restores and ends the session on this device. */
export class SessionManager {
  constructor(private readonly dependencies: Dependencies) {}

  /** Call after the session store is loaded from storage. */
  async restoreSession(): Promise<void> {
    const { tokenStore, revocationQueue, crashReporter } = this.dependencies;
    try {
      const token = await tokenStore.getItem('session');
      if (useSessionStore.getState().user !== null) {
        useSessionStore.setState({ token });
      } else if (token !== null) {
        // The iOS keychain outlives an uninstall.
        await revocationQueue.addToken(token);
        await tokenStore.removeItem('session');
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
    // A device backup restores the user without the token.
    if (useSessionStore.getState().token === null) {
      await this.endSession('expired');
    }
  }

  async startSession({ token, user, isNewUser }: SignInResult): Promise<void> {
    await this.dependencies.tokenStore.setItem('session', token);
    mergePreferencesAtSignIn({ user, isNewUser });
    useSessionStore.setState({ token, user });
  }

  /** Works offline: the account sync sends the revocation, and repeats it until it arrives. */
  async signOut(): Promise<void> {
    const { token } = useSessionStore.getState();
    if (token !== null) {
      await this.dependencies.revocationQueue.addToken(token);
      await this.endSession('revoked');
    }
  }

  /** A retry after a lost response gets 401, and `handleRejection` confirms that deletion. */
  async deleteAccount(): Promise<void> {
    useSessionStore.setState({ isDeletionRequested: true });
    await this.dependencies.api.request('DELETE /account');
    // Another call's 401 may have overtaken this response and ended the session already.
    if (useSessionStore.getState().isDeletionRequested) {
      await this.confirmDeletion();
    }
  }

  /** Ends the session that the server answered with 401, and says why. */
  async handleRejection(error: ApiError): Promise<void> {
    const isRevoked = error.code === 'session_unknown';
    if (isRevoked && useSessionStore.getState().isDeletionRequested) {
      await this.confirmDeletion();
      return;
    }
    await this.endSession(isRevoked ? 'revoked' : 'expired');
    showSnackbar({ message: getErrorMessage(error) });
  }

  /** Signs out at once, and resolves when the device has removed what it stored about the user. */
  async endSession(reason: SessionEndReason): Promise<void> {
    const { user } = useSessionStore.getState();
    if (user === null) {
      return;
    }
    const { queryClient, persister, tokenStore, push, exportFile, crashReporter } =
      this.dependencies;
    useSessionStore.setState(GUEST_SESSION);
    // A mutation that waits in its scope would otherwise be sent with the next session's token.
    queryClient.getMutationCache().clear();
    // Each removal schedules a save of the queries that remain, and `removeClient` cancels those.
    queryClient.removeQueries({ queryKey: getUserQueryPrefix(user.id) });
    const results = await Promise.allSettled([
      persister.removeClient(),
      clearUserState(user.id, reason),
      tokenStore.removeItem('session'),
      push.dismissDelivered(),
      exportFile.deleteCopy(),
    ]);
    for (const result of results) {
      if (result.status === 'rejected') {
        crashReporter.recordError(result.reason);
      }
    }
  }

  private async confirmDeletion(): Promise<void> {
    const willRenew = useSessionStore.getState().user?.entitlement?.willRenew;
    await this.endSession('revoked');
    const cancelPlan = {
      label: t('deletion.cancelPlan', { ns: 'account' }),
      onPress: openSubscriptionSettings,
    };
    showSnackbar({
      message: t('deletion.done', { ns: 'account' }),
      action: willRenew ? cancelPlan : undefined,
    });
  }
}
