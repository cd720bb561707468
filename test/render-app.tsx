import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { App } from '@/App';
import type { PriceTick, StreamServerMessage, User } from '@/services/api/schema';
import { fakeApi } from './fake-api';
import { FakeWebSocket } from './fake-web-socket';
import { createTestServices } from './services';
import { resetStores } from './stores';

interface RenderOptions {
  /** The deep-link path to open, such as `markets` or `coins/bitcoin`. */
  path?: string;
  /** Starts signed in as this user. */
  user?: User;
  services?: ReturnType<typeof createTestServices>;
  children?: ReactNode;
}

/** Launches the whole app against the fake server, and returns its services. */
export async function renderApp({
  path,
  user,
  services = createTestServices(),
  children,
}: RenderOptions = {}) {
  if (user) {
    fakeApi.setResponse('GET /me', user);
    fakeApi.setResponder('PATCH /me', ({ body }) => ({ ...user, ...body }));
    await services.tokenStore.setItem('session', 'session-token');
    await AsyncStorage.setItem('session', JSON.stringify({ state: { user }, version: 1 }));
  }
  if (path) {
    services.push.launchMessage = { title: '', message: '', path };
  }
  render(<App services={services}>{children}</App>);
  await screen.findAllByRole('button');
  return services;
}

/** Launches the app again with nothing but its device storage. */
export async function restartApp(options?: RenderOptions) {
  screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedEntries.map(([key, value]) => [key, value!]));
  return renderApp(options);
}

export async function emitStreamMessage(message: StreamServerMessage) {
  await act(async () => FakeWebSocket.getLatest().receiveMessage(message));
}

export async function emitPriceTick(tick: Pick<PriceTick, 'id' | 'priceUsd'> & Partial<PriceTick>) {
  const ticks = [{ change24hPct: '2.5', updatedAt: new Date().toISOString(), ...tick }];
  await emitStreamMessage({ event: 'prices', data: { ticks } });
}

// With a cold cache, a query also waits for Babel to transform the modules of a new screen.
configure({ asyncUtilTimeout: 45_000 });

beforeEach(() => {
  AppState.currentState = 'active';
  // The app runs on real HTTP and timers here, so its updates cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
