import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { belongsToFormerUser } from './query-client';

/** Increment when a cached response changes shape. A cache of another version is discarded. */
const CACHE_VERSION = '1';
/** Android reads at most about 2 MB per AsyncStorage entry. */
const MAX_CACHE_BYTES = 1_800_000;

declare module '@tanstack/react-query' {
  interface Register {
    /** An essential query is the last to be left out of a full persisted cache. */
    queryMeta: { isEssential?: boolean };
  }
}

export type PersistOptions = PersistQueryClientProviderProps['persistOptions'];
type PersistedQuery = PersistedClient['clientState']['queries'][number];

export function createPersistOptions(): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'query-cache',
      serialize: serializeCache,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose refetch failed, which would empty the cache while offline.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.gcTime > 0 && !belongsToFormerUser(query.queryKey),
      shouldDehydrateMutation: () => false,
    },
  };
}

/** Keeps the essential queries, then the most recent ones, as far as they fit in one entry. */
function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(toStoredQuery).sort(compareByPriority);
  const encoder = new TextEncoder();
  const queries: PersistedQuery[] = [];
  let totalBytes = 0;
  for (const query of candidates) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (totalBytes + byteCount <= MAX_CACHE_BYTES) {
      queries.push(query);
      totalBytes += byteCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function compareByPriority(left: PersistedQuery, right: PersistedQuery): number {
  const essentialOrder =
    Number(right.meta?.isEssential ?? false) - Number(left.meta?.isEssential ?? false);
  return essentialOrder || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

/** A stored query has no error and at most one page, and is refetched at the next launch. */
function toStoredQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const storedData = isPaged(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: storedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
