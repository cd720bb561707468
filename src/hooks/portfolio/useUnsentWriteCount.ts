import { useUserId } from '@/hooks/account/useSession';
import { selectUnsentWrites, useHoldingQueueStore } from '@/stores/holding-queue-store';

/** Counts the signed-in user's holding writes that the server has not acknowledged. */
export function useUnsentWriteCount(): number {
  const userId = useUserId();
  return useHoldingQueueStore((state) => selectUnsentWrites(state, userId).length);
}
