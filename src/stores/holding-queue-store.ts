import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { HoldingWrite } from '@/domain/holding-writes';
import type { ApiErrorCode } from '@/services/api/api-error';
import { createSerialQueue } from '@/utils/serial-queue';
import { registerStoreLoader } from './persisted-store';

const KEY_PREFIX = 'holding-write:v1:';

export interface QueuedWrite extends HoldingWrite {
  userId: string;
  /** Increases with each write, and sets the replay order. */
  sequence: number;
  /** Set when the server rejected the write. It is then kept for the user and never sent again. */
  errorCode?: ApiErrorCode;
}

interface HoldingQueueState {
  writes: QueuedWrite[];
}

/**
 * The holding writes of every user of this device. Each write has its own AsyncStorage entry,
 * because Android reads at most about 2 MB per entry. The state changes only after the storage
 * has, so an operation that rejects leaves both as they were.
 */
export const useHoldingQueueStore = create<HoldingQueueState>(() => ({ writes: [] }));

const enqueueUpdate = createSerialQueue();

registerStoreLoader(loadWrites);

export function selectUnsentWrites(state: HoldingQueueState, userId: string | null): QueuedWrite[] {
  return state.writes.filter((write) => write.userId === userId && write.errorCode === undefined);
}

export function selectRejectedWrites(
  state: HoldingQueueState,
  userId: string | null,
): QueuedWrite[] {
  return state.writes.filter((write) => write.userId === userId && write.errorCode !== undefined);
}

export function enqueueWrite(userId: string, write: HoldingWrite): Promise<void> {
  return updateQueue(async (writes) => {
    // Starting from the time keeps a new key distinct from any entry that failed to load.
    const sequence = Math.max(Date.now(), (writes.at(-1)?.sequence ?? 0) + 1);
    const queuedWrite = { ...write, userId, sequence };
    await storeWrite(queuedWrite);
    return [...writes, queuedWrite];
  });
}

export function markWriteRejected(write: QueuedWrite, errorCode: ApiErrorCode): Promise<void> {
  return updateQueue(async (writes) => {
    // A sign-out may have cleared the queue while `write` was in flight.
    if (!writes.includes(write)) {
      return writes;
    }
    const rejectedWrite = { ...write, errorCode };
    await storeWrite(rejectedWrite);
    return writes.map((candidate) => (candidate === write ? rejectedWrite : candidate));
  });
}

export function removeAcknowledgedWrite({ sequence }: QueuedWrite): Promise<void> {
  return removeWrites((write) => write.sequence === sequence);
}

export function removeRejectedWrites(holdingId: string): Promise<void> {
  return removeWrites((write) => write.holding.id === holdingId && write.errorCode !== undefined);
}

export function clearHoldingQueue(userId: string): Promise<void> {
  return removeWrites((write) => write.userId === userId);
}

function removeWrites(shouldRemove: (write: QueuedWrite) => boolean): Promise<void> {
  return updateQueue(async (writes) => {
    const keys = writes.filter(shouldRemove).map(getStorageKey);
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
    return writes.filter((write) => !shouldRemove(write));
  });
}

function loadWrites(): Promise<void> {
  return updateQueue(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const results = await Promise.allSettled(keys.map(readWrite));
    // One corrupt entry must not block the other writes.
    return results
      .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
      .sort((left, right) => left.sequence - right.sequence);
  });
}

/** Runs one `update` at a time, in call order, so that each sees the result of the last. */
function updateQueue(update: (writes: QueuedWrite[]) => Promise<QueuedWrite[]>): Promise<void> {
  return enqueueUpdate(async () => {
    const writes = await update(useHoldingQueueStore.getState().writes);
    useHoldingQueueStore.setState({ writes });
  });
}

async function readWrite(key: string): Promise<QueuedWrite> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? '');
}

function storeWrite(write: QueuedWrite): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(write), JSON.stringify(write));
}

function getStorageKey({ userId, sequence }: QueuedWrite): string {
  return `${KEY_PREFIX}${userId}:${sequence}`;
}
