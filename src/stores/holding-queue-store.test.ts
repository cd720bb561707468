import AsyncStorage from '@react-native-async-storage/async-storage';
import { getQueuedWrites, queueWrite, reloadQueue } from '../../test/holding-queue';
import { clearHoldingQueue, markWriteRejected } from './holding-queue-store';
import { clearUserState } from './user-state';

describe('the holding queue', () => {
  it('keeps concurrent writes in call order across a restart', async () => {
    await Promise.all([queueWrite('create'), queueWrite('update'), queueWrite('delete')]);

    await reloadQueue();

    expect(getQueuedWrites().map(({ kind }) => kind)).toEqual(['create', 'update', 'delete']);
  });

  it('keeps the order when the clock is set back', async () => {
    await queueWrite('create');
    jest.useFakeTimers({ now: 0 });
    await queueWrite('update');

    await reloadQueue();

    expect(getQueuedWrites().map(({ kind }) => kind)).toEqual(['create', 'update']);
  });

  it('does not queue a write that the storage refuses', async () => {
    await queueWrite('create');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

    await expect(queueWrite('update')).rejects.toThrow('disk full');

    expect(getQueuedWrites()).toMatchObject([{ kind: 'create' }]);
  });

  it('loads the other writes when one entry is corrupt', async () => {
    await queueWrite('create', { id: 'corrupt' });
    const [corruptKey] = await AsyncStorage.getAllKeys();
    await queueWrite('create', { id: 'intact' });
    await AsyncStorage.setItem(corruptKey!, '{"kind":');

    await reloadQueue();

    expect(getQueuedWrites()).toMatchObject([{ holding: { id: 'intact' } }]);
  });

  it('stores 2,000 writes with full notes in entries under 2 kB', async () => {
    const note = '語'.repeat(500);

    await Promise.all(Array.from({ length: 2000 }, () => queueWrite('create', { note })));

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.filter(([, value]) => Buffer.byteLength(value!) < 2000)).toHaveLength(2000);
  });

  it('keeps a rejection across a restart', async () => {
    await queueWrite('create');
    await markWriteRejected(getQueuedWrites()[0]!, 'unknown_coin');

    await reloadQueue();

    expect(getQueuedWrites()).toMatchObject([{ errorCode: 'unknown_coin' }]);
  });

  it('stores no rejection that arrives after the queue was cleared', async () => {
    await queueWrite('create');
    const [write] = getQueuedWrites();
    await clearHoldingQueue('user-1');

    await markWriteRejected(write!, 'unknown_coin');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it.each([
    ['expired', ['user-1', 'user-2']],
    ['revoked', ['user-2']],
  ] as const)("after user-1's session is %s, holds the writes of %j", async (reason, userIds) => {
    await queueWrite('create', {}, 'user-1');
    await queueWrite('create', {}, 'user-2');

    await clearUserState('user-1', reason);
    await reloadQueue();

    expect(getQueuedWrites().map(({ userId }) => userId)).toEqual(userIds);
  });
});
