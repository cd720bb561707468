import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import { ACCOUNT_SYNC_KEY } from '@/services/query/query-client';
import { usePreferencesStore } from '@/stores/preferences-store';
import { useIsSignedIn, useUserId } from './useSession';

const SYNC_INTERVAL_MS = 60_000;

interface SyncTask {
  key: unknown[];
  run: () => Promise<unknown>;
  isEnabled?: boolean;
  /** Repeats the task at every interval. Otherwise only a failed task is repeated. */
  isPeriodic?: boolean;
}

/** Syncs at launch, when the user changes, on foreground and on reconnect. */
export function useAccountSync(): void {
  const { accountSync, revocationQueue } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const unsentChanges = usePreferencesStore((state) => state.unsentChanges);

  useSyncTask({ key: ['revocations'], run: () => revocationQueue.revokeTokens() });
  useSyncTask({
    key: ['preferences', unsentChanges],
    run: () => accountSync.uploadPreferences(),
    isEnabled: isSignedIn,
  });
  useSyncTask({
    key: ['user'],
    run: () => accountSync.refreshUser(),
    isEnabled: isSignedIn,
    isPeriodic: true,
  });
  useSyncTask({
    key: ['entitlement'],
    run: () => accountSync.uploadStoreEntitlement(),
    isEnabled: isSignedIn,
  });
}

function useSyncTask({ key, run, isEnabled = true, isPeriodic = false }: SyncTask): void {
  useQuery({
    queryKey: [...ACCOUNT_SYNC_KEY, useUserId(), ...key],
    // The task writes its result to a store; a query must not resolve to undefined.
    queryFn: () => run().then(() => null),
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (isPeriodic || state.error !== null ? SYNC_INTERVAL_MS : false),
  });
}
