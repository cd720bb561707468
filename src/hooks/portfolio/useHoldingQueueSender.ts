import { useEffect } from 'react';
import { useUserId } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import { HoldingQueueSender } from '@/services/holdings/holding-queue-sender';
import { useSessionStore } from '@/stores/session-store';

/** Sends the signed-in user's queued holding writes. Mount it once. */
export function useHoldingQueueSender(): void {
  const runtime = useRuntime();
  const userId = useUserId();
  const token = useSessionStore((state) => state.token);

  useEffect(() => {
    if (userId !== null && token !== null) {
      return new HoldingQueueSender(runtime, { userId, token }).start();
    }
  }, [runtime, userId, token]);
}
