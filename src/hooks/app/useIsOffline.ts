import { selectIsOffline, useConnectionStore } from '@/stores/connection-store';

/** True when the device has no network or the latest call got no response. */
export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
