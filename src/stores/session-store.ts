import type { User } from '@/services/api/schema';
import { createPersistedStore } from './persisted-store';

interface SessionState {
  token: string | null;
  user: User | null;
}

/** The user is persisted here so that the app opens signed in while offline; `TokenStore` has the token. */
export const useSessionStore = createPersistedStore<SessionState>(
  { token: null, user: null },
  { name: 'session', version: 1, partialize: ({ user }) => ({ user }) },
);

/** Ignores a response that arrives after its user signed out. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
}
