import type { PreferencesUpdate, SignInResult, User } from '@/services/api/schema';
import { createPersistedStore } from './persisted-store';

/** The preferences that also work for guests. */
type DisplayPreferences = Pick<User, 'theme' | 'displayCurrency'>;

interface PreferencesState extends DisplayPreferences {
  areBalancesHidden: boolean;
  /** The changes that the server has not confirmed. They take precedence over its values. */
  unsentChanges: PreferencesUpdate | null;
}

export const usePreferencesStore = createPersistedStore<PreferencesState>(
  { theme: 'dark', displayCurrency: 'USD', areBalancesHidden: false, unsentChanges: null },
  { name: 'preferences', version: 1 },
);

export function changeDisplayPreferences(changes: Partial<DisplayPreferences>): void {
  usePreferencesStore.setState(changes);
  queuePreferenceChanges(changes);
}

export function queuePreferenceChanges(changes: PreferencesUpdate): void {
  usePreferencesStore.setState(({ unsentChanges }) => ({
    unsentChanges: { ...unsentChanges, ...changes },
  }));
}

export function clearUnsentPreferences(): void {
  usePreferencesStore.setState({ unsentChanges: null });
}

export function applyServerPreferences(user: DisplayPreferences): void {
  usePreferencesStore.setState(({ unsentChanges }) => ({
    theme: unsentChanges?.theme ?? user.theme,
    displayCurrency: unsentChanges?.displayCurrency ?? user.displayCurrency,
  }));
}

/** A new account takes the guest's choices, and an existing account brings its own. */
export function mergePreferencesAtSignIn({ user, isNewUser }: Omit<SignInResult, 'token'>): void {
  usePreferencesStore.setState(({ theme, displayCurrency }) => ({
    unsentChanges: isNewUser ? { theme, displayCurrency } : null,
  }));
  applyServerPreferences(user);
}

export function toggleBalancesHidden(): void {
  usePreferencesStore.setState((state) => ({ areBalancesHidden: !state.areBalancesHidden }));
}
