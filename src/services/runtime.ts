import type { QueryClient } from '@tanstack/react-query';
import { useSessionStore } from '@/stores/session-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { type ApiClient, createApiClient } from './api/api-client';
import { getErrorMessage } from './api/api-error';
import type { AppServices } from './app-services';
import { createQueryClient } from './query/query-client';
import { createPersistOptions, type PersistOptions } from './query/query-persistence';
import { AccountSync } from './session/account-sync';
import { SessionManager } from './session/session-manager';
import { LiveStream } from './stream/live-stream';

/** The services of the entry point and the long-lived objects built on them. */
export interface Runtime extends AppServices {
  api: ApiClient;
  stream: LiveStream;
  sessionManager: SessionManager;
  accountSync: AccountSync;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

export function createRuntime(services: AppServices): Runtime {
  const queryClient = createQueryClient(services.crashReporter);
  const persistOptions = createPersistOptions();
  const sessionManager = new SessionManager(services, queryClient, persistOptions.persister);
  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    getSessionToken: () => useSessionStore.getState().token,
    onSessionRejected: (error) => {
      showSnackbar({ message: getErrorMessage(error) });
      void sessionManager.endSession(error.code === 'session_unknown' ? 'revoked' : 'expired');
    },
  });
  const accountSync = new AccountSync(api, services.billing);
  const stream = new LiveStream(`${services.apiBaseUrl.replace(/^http/, 'ws')}/stream`);
  return { ...services, api, stream, sessionManager, accountSync, queryClient, persistOptions };
}
