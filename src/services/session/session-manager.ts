import type { QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { useSessionStore } from '@/stores/session-store';
import { clearUserState, type SessionEndReason } from '@/stores/user-state';
import type { SignInResult } from '../api/schema';
import type { AppServices } from '../app-services';
import { getUserQueryPrefix } from '../query/query-client';

/** Starts, restores and ends the session on this device. */
export class SessionManager {
  constructor(
    private readonly services: AppServices,
    private readonly queryClient: QueryClient,
    private readonly persister: Persister,
  ) {}

  /** Call after the session store is loaded from storage. */
  async restoreSession(): Promise<void> {
    const token = await this.services.tokenStore.getItem('session').catch((error: unknown) => {
      this.services.crashReporter.recordError(error);
      return null;
    });
    // The iOS keychain outlives an uninstall, and an Android backup restores the user alone.
    const { user } = useSessionStore.getState();
    const isComplete = token !== null && user !== null;
    useSessionStore.setState(isComplete ? { token, user } : { token: null, user: null });
  }

  async startSession({ token, user }: SignInResult): Promise<void> {
    await this.services.tokenStore.setItem('session', token);
    useSessionStore.setState({ token, user });
  }

  /** Signs out at once, then removes what the device stored about the user. */
  async endSession(reason: SessionEndReason): Promise<void> {
    const { user } = useSessionStore.getState();
    if (user === null) {
      return;
    }
    useSessionStore.setState({ token: null, user: null });
    clearUserState(user.id, reason);

    const { tokenStore, push, crashReporter } = this.services;
    // Removing the queries makes the persister store the remaining, public ones again.
    const cacheRemoval = this.persister.removeClient();
    this.queryClient.removeQueries({ queryKey: getUserQueryPrefix(user.id) });
    await Promise.all([
      cacheRemoval,
      tokenStore.removeItem('session'),
      push.dismissDelivered(),
    ]).catch(crashReporter.recordError);
  }
}
