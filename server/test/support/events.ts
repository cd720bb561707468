import { EventEmitter2 } from '@nestjs/event-emitter';
import { onTestFinished, vi } from 'vitest';
import type { TestApp } from './test-app.js';

/** Returns a listener of the in-process event `name` that lasts until the test ends. */
export function spyOnEvent(app: TestApp, name: string) {
  const listener = vi.fn();
  app.get(EventEmitter2).on(name, listener);
  onTestFinished(() => void app.get(EventEmitter2).off(name, listener));
  return listener;
}
