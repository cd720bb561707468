import { vi } from 'vitest';

/** Polls `readValue` and returns its first truthy result. */
export function waitUntil<Value>(readValue: () => Value | Promise<Value>) {
  return vi.waitUntil(readValue, { timeout: 60_000, interval: 100 });
}
