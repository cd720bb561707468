import Constants from 'expo-constants';
import { AdPlaceholder } from '@/components/news/AdPlaceholder';
import type { AppServices } from '@/services/app-services';
import { Controls } from './controls';
import { asyncTokenStore } from './fakes/async-token-store';
import { createFakeBilling } from './fakes/fake-billing';
import { fakeExportFile } from './fakes/fake-export-file';
import { createFakeIdentityProvider } from './fakes/fake-identity-provider';
import { FakePush } from './fakes/fake-push';
import { relayGatewayPushes } from './fakes/push-relay';

// A phone reaches the server at the host that serves its bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
const apiPort = Number(process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000);

export const controls = new Controls(`http://${host}:${apiPort + 1}`);
export const fakePush = new FakePush();
relayGatewayPushes(controls, fakePush);

export const devServices: AppServices = {
  apiBaseUrl: `http://${host}:${apiPort}`,
  tokenStore: asyncTokenStore,
  identityProvider: createFakeIdentityProvider(controls),
  billing: createFakeBilling(controls),
  push: fakePush,
  exportFile: fakeExportFile,
  crashReporter: { recordError: (error) => console.error('Crash report:', error) },
  AdSlot: AdPlaceholder,
};
