import type { FiatCurrency, Theme } from '@/services/api/schema';
import { createPersistedStore } from './persisted-store';

/** The preferences that also work for guests. */
export interface DisplayPreferences {
  theme: Theme;
  displayCurrency: FiatCurrency;
}

interface PreferencesState extends DisplayPreferences {
  areBalancesHidden: boolean;
}

export const usePreferencesStore = createPersistedStore<PreferencesState>(
  { theme: 'dark', displayCurrency: 'USD', areBalancesHidden: false },
  { name: 'preferences', version: 1 },
);

export function changeDisplayPreferences(changes: Partial<DisplayPreferences>): void {
  usePreferencesStore.setState(changes);
}

export function toggleBalancesHidden(): void {
  usePreferencesStore.setState((state) => ({ areBalancesHidden: !state.areBalancesHidden }));
}
