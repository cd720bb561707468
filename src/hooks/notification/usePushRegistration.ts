import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsSignedIn, useUserQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { PushToken } from '@/services/push/push';
import { getBackoffDelayMs } from '@/utils/backoff';

const DEVICE_TOKEN_QUERY_KEY = ['device-push-token'];

/** Retries a query until it has succeeded once for its key, and does not persist the result. */
const UNTIL_SUCCESS_OPTIONS = {
  retry: true,
  retryDelay: (retryCount: number) => getBackoffDelayMs(retryCount + 1),
  // `refetchQueries` skips a static query. Offline, it would otherwise await the endless retries.
  staleTime: 'static',
  gcTime: 0,
} as const;

/** Sends the device's push token at launch, at sign-in and when the token changes. Mount it once. */
export function usePushRegistration(): void {
  const { api } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const deviceToken = useDeviceToken(isSignedIn);

  const registerToken = async (body: PushToken): Promise<PushToken> => {
    await api.request('PUT /me/push-token', { body });
    return body;
  };

  // A session's end removes the user's queries, so the next session registers again.
  useQuery({
    ...UNTIL_SUCCESS_OPTIONS,
    queryKey: useUserQueryKey('push-registration', deviceToken),
    queryFn: isSignedIn && deviceToken ? () => registerToken(deviceToken) : skipToken,
  });
}

function useDeviceToken(isEnabled: boolean): PushToken | undefined {
  const { push } = useRuntime();
  const queryClient = useQueryClient();

  useEffect(
    () => push.onTokenChange((token) => queryClient.setQueryData(DEVICE_TOKEN_QUERY_KEY, token)),
    [push, queryClient],
  );

  return useQuery({
    ...UNTIL_SUCCESS_OPTIONS,
    queryKey: DEVICE_TOKEN_QUERY_KEY,
    queryFn: () => push.getToken(),
    enabled: isEnabled,
  }).data;
}
