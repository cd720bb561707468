import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { setDeviceOnline, useConnectionStore } from '@/stores/connection-store';
import { useIsForeground } from './useIsForeground';
import { useIsOffline } from './useIsOffline';
import { useRuntime } from './useRuntime';

/** Keeps the stream open in the foreground, and refetches stale queries on return and reconnect. */
export function useConnectivity(): void {
  const { apiBaseUrl, stream } = useRuntime();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const isDeviceOnline = useConnectionStore((state) => state.isDeviceOnline);

  useEffect(() => {
    // NetInfo's default reachability URL belongs to a third party.
    NetInfo.configure({
      reachabilityUrl: `${apiBaseUrl}/health/live`,
      reachabilityTest: (response) => Promise.resolve(response.ok),
    });
    return NetInfo.addEventListener(({ isConnected }) => setDeviceOnline(isConnected !== false));
  }, [apiBaseUrl]);

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    if (!isForeground || !isDeviceOnline) {
      return;
    }
    stream.connect();
    return () => stream.disconnect();
  }, [stream, isForeground, isDeviceOnline]);
}
