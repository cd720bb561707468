import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useConnectivity } from '@/hooks/app/useConnectivity';
import { useCoinListPolling } from '@/hooks/market/useCoins';
import { useHoldingQueueSender } from '@/hooks/portfolio/useHoldingQueueSender';

/** Runs the hooks that work for as long as the app does, whichever screen is open. */
export function BackgroundTasks(): null {
  useConnectivity();
  useAccountSync();
  useCoinListPolling();
  useHoldingQueueSender();
  return null;
}
