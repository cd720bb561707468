import type { User } from '@/services/api/schema';
import { createPersistedStore } from './persisted-store';
import { applyServerPreferences } from './preferences-store';

interface SessionState {
  token: string | null;
  user: User | null;
  /** True once this session has sent `DELETE /account`, whose response may have been lost. */
  isDeletionRequested: boolean;
}

export const GUEST_SESSION: SessionState = { token: null, user: null, isDeletionRequested: false };

/** The user is persisted here so that the app opens signed in while offline; `TokenStore` has the token. */
export const useSessionStore = createPersistedStore(GUEST_SESSION, {
  name: 'session',
  version: 1,
  partialize: ({ user, isDeletionRequested }) => ({ user, isDeletionRequested }),
});

export function isSessionUser(userId: string): boolean {
  return useSessionStore.getState().user?.id === userId;
}

/** Ignores a response that arrives after its user signed out. */
export function updateSessionUser(user: User): void {
  if (isSessionUser(user.id)) {
    useSessionStore.setState({ user });
    applyServerPreferences(user);
  }
}
