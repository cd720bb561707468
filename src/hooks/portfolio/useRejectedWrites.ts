import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useUserId } from '@/hooks/account/useSession';
import {
  type QueuedWrite,
  selectRejectedWrites,
  useHoldingQueueStore,
} from '@/stores/holding-queue-store';

/**
 * Returns one rejected write per holding. The edits queued behind a rejected create fail too, so
 * each result has the cause of the holding's first rejection and the values of its last.
 */
export function useRejectedWrites(): QueuedWrite[] {
  const userId = useUserId();
  const writes = useHoldingQueueStore(useShallow((state) => selectRejectedWrites(state, userId)));
  return useMemo(() => {
    const writesByHoldingId = new Map<string, QueuedWrite>();
    for (const write of writes) {
      const firstWrite = writesByHoldingId.get(write.holding.id) ?? write;
      writesByHoldingId.set(write.holding.id, { ...firstWrite, holding: write.holding });
    }
    return [...writesByHoldingId.values()];
  }, [writes]);
}
