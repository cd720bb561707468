import type { QueryKey } from '@tanstack/react-query';
import type { User } from '@/services/api/schema';
import { getUserQueryPrefix } from '@/services/query/query-client';
import { useSessionStore } from '@/stores/session-store';

/** Returns null for a guest. */
export function useUser(): User | null {
  return useSessionStore((state) => state.user);
}

export function useUserId(): string | null {
  return useSessionStore((state) => state.user?.id ?? null);
}

export function useIsSignedIn(): boolean {
  return useUserId() !== null;
}

export function useIsPremium(): boolean {
  return useSessionStore((state) => state.user?.isPremium ?? false);
}

/** Returns a key for data that belongs to the user. No other user's render can read it. */
export function useUserQueryKey(...parts: unknown[]): QueryKey {
  return [...getUserQueryPrefix(useUserId()), ...parts];
}

/** Returns a key for data that depends on the plan, so that a purchase or a lapse reloads it. */
export function usePlanQueryKey(resource: string, ...parts: unknown[]): QueryKey {
  return useUserQueryKey(resource, { isPremium: useIsPremium() }, ...parts);
}
