import type { QueryClient } from '@tanstack/react-query';
import { useSessionStore } from '@/stores/session-store';
import { type ApiClient, createApiClient } from './api/api-client';
import type { AppServices } from './app-services';
import { createQueryClient } from './query/query-client';
import { createPersistOptions, type PersistOptions } from './query/query-persistence';
import { AccountSync } from './session/account-sync';
import { RevocationQueue } from './session/revocation-queue';
import { SessionManager } from './session/session-manager';
import { LiveStream } from './stream/live-stream';

/** The services of the entry point and the long-lived objects built on them. */
export interface Runtime extends AppServices {
  api: ApiClient;
  stream: LiveStream;
  sessionManager: SessionManager;
  accountSync: AccountSync;
  revocationQueue: RevocationQueue;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

export function createRuntime(services: AppServices): Runtime {
  const queryClient = createQueryClient(services.crashReporter);
  const persistOptions = createPersistOptions();
  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    getSessionToken: () => useSessionStore.getState().token,
    onSessionRejected: (error) => void sessionManager.handleRejection(error),
  });
  const revocationQueue = new RevocationQueue(api, services.tokenStore);
  const sessionManager: SessionManager = new SessionManager({
    ...services,
    api,
    queryClient,
    revocationQueue,
    persister: persistOptions.persister,
  });
  const accountSync = new AccountSync(api, services.billing);
  const stream = new LiveStream(`${services.apiBaseUrl.replace(/^http/, 'ws')}/stream`);
  return {
    ...services,
    api,
    stream,
    sessionManager,
    accountSync,
    revocationQueue,
    queryClient,
    persistOptions,
  };
}
