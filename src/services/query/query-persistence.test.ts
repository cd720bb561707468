import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createPersistOptions } from './query-persistence';

async function saveAndRestore(queryClient: QueryClient) {
  await persistQueryClientSave({ queryClient, ...createPersistOptions() });
  const restoredClient = new QueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions() });
  return restoredClient;
}

function overfillCache(queryClient: QueryClient) {
  for (let index = 0; index < 10; index += 1) {
    queryClient.setQueryData(['filler', index], 'あ'.repeat(100_000), {
      updatedAt: Date.now() + 1000,
    });
  }
}

describe('persisted query cache', () => {
  it('keeps the data of a query whose refetch failed', async () => {
    const queryClient = new QueryClient();
    queryClient.setQueryData(['coins'], 'cached');
    await queryClient.prefetchQuery({
      queryKey: ['coins'],
      queryFn: () => Promise.reject(new Error('Offline')),
    });

    const restoredClient = await saveAndRestore(queryClient);

    expect(restoredClient.getQueryData(['coins'])).toBe('cached');
  });

  it('stays under 2 MB', async () => {
    const queryClient = new QueryClient();
    overfillCache(queryClient);

    await saveAndRestore(queryClient);

    expect(Buffer.byteLength((await AsyncStorage.getItem('query-cache'))!)).toBeLessThan(2_000_000);
  });

  it('keeps an essential query when newer ones fill it', async () => {
    const queryClient = new QueryClient();
    await queryClient.prefetchQuery({
      queryKey: ['holdings'],
      queryFn: () => 'x'.repeat(400_000),
      meta: { isEssential: true },
    });
    overfillCache(queryClient);

    const restoredClient = await saveAndRestore(queryClient);

    expect(restoredClient.getQueryData(['holdings'])).toHaveLength(400_000);
  });

  it('keeps only the first page of a paged query', async () => {
    const queryClient = new QueryClient();
    queryClient.setQueryData(['stories'], {
      pages: ['first', 'second'],
      pageParams: [null, 'cursor'],
    });

    const restoredClient = await saveAndRestore(queryClient);

    expect(restoredClient.getQueryData(['stories'])).toEqual({
      pages: ['first'],
      pageParams: [null],
    });
  });
});
