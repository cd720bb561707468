import { useSyncExternalStore } from 'react';
import { getServerNow } from '@/stores/connection-store';

const TICK_INTERVAL_MS = 1000;
const DISPLAY_RESOLUTION_MS = 15_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** All components share one timer, which runs while any of them is mounted. */
function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** Evaluates `select` on the server's time every second, and re-renders when its result changes. */
export function useServerClock<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(getServerNow()));
}

/** Returns the server's time in epoch milliseconds, precise enough for ages shown in minutes. */
export function useServerNow(): number {
  return useServerClock((now) => now - (now % DISPLAY_RESOLUTION_MS));
}
