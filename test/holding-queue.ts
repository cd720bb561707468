import type { HoldingFields, HoldingWrite } from '@/domain/holding-writes';
import type { ApiClient } from '@/services/api/api-client';
import { ApiError } from '@/services/api/api-error';
import { HoldingQueueSender } from '@/services/holdings/holding-queue-sender';
import { createQueryClient } from '@/services/query/query-client';
import { enqueueWrite, useHoldingQueueStore } from '@/stores/holding-queue-store';
import { loadPersistedStores } from '@/stores/persisted-store';
import { buildHolding } from '../dev/fake-api/fixtures/portfolio';

export const API_ERRORS = {
  network: new ApiError('network'),
  internal: new ApiError('internal_error', { statusCode: 500 }),
  throttled: new ApiError('service_unavailable', { statusCode: 503, retryAfterMs: 45_000 }),
  expired: new ApiError('session_expired', { statusCode: 401 }),
  notFound: new ApiError('not_found', { statusCode: 404 }),
};

export function queueWrite(
  kind: HoldingWrite['kind'],
  overrides: Partial<HoldingFields> = {},
  userId = 'user-1',
) {
  return enqueueWrite(userId, { kind, holding: buildHolding(overrides) });
}

export function getQueuedWrites() {
  return useHoldingQueueStore.getState().writes;
}

/** Replaces the queue's state with what its storage holds, as a restart does. */
export async function reloadQueue() {
  useHoldingQueueStore.setState({ writes: [] });
  await loadPersistedStores();
}

export function startSender(request: ApiClient['request']) {
  const crashReporter = { recordError: jest.fn() };
  const queryClient = createQueryClient(crashReporter);
  const stopSender = new HoldingQueueSender(
    { api: { request }, queryClient, crashReporter },
    { userId: 'user-1', token: 'token-1' },
  ).start();
  return { queryClient, stopSender };
}
