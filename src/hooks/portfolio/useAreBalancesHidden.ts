import { usePreferencesStore } from '@/stores/preferences-store';

export function useAreBalancesHidden(): boolean {
  return usePreferencesStore((state) => state.areBalancesHidden);
}
