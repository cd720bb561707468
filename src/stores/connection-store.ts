import { create } from 'zustand';

/** The HTTP Date header has a resolution of one second, and arrives late. */
const CLOCK_TOLERANCE_MS = 2000;

interface ConnectionState {
  isDeviceOnline: boolean;
  /** False after a call that got no response, until one does. */
  isServerReachable: boolean;
  isStreamConnected: boolean;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  isDeviceOnline: true,
  isServerReachable: true,
  isStreamConnected: false,
  clockOffsetMs: 0,
}));

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isDeviceOnline || !state.isServerReachable;
}

/** A device that comes online assumes a reachable server, so that failed calls are repeated. */
export function setDeviceOnline(isDeviceOnline: boolean): void {
  if (isDeviceOnline !== useConnectionStore.getState().isDeviceOnline) {
    useConnectionStore.setState({ isDeviceOnline, isServerReachable: isDeviceOnline });
  }
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectionStore.setState({ isServerReachable });
}

export function setStreamConnected(isStreamConnected: boolean): void {
  useConnectionStore.setState({ isStreamConnected });
}

export function recordServerTime(serverTime: string | undefined): void {
  const clockOffsetMs = Date.parse(serverTime ?? '') - Date.now();
  if (Math.abs(clockOffsetMs - useConnectionStore.getState().clockOffsetMs) > CLOCK_TOLERANCE_MS) {
    useConnectionStore.setState({ clockOffsetMs });
  }
}

/** Returns the server's current time in epoch milliseconds. The phone's clock may be wrong. */
export function getServerNow(): number {
  return Date.now() + useConnectionStore.getState().clockOffsetMs;
}
