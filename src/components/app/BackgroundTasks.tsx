import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useConnectivity } from '@/hooks/app/useConnectivity';
import { useCoinListPolling } from '@/hooks/market/useCoins';
import { useHoldingQueueSender } from '@/hooks/portfolio/useHoldingQueueSender';
import { useForegroundPushes } from '@/hooks/notification/useForegroundPushes';
import { usePushRegistration } from '@/hooks/notification/usePushRegistration';

/** Runs the hooks that work for as long as the app does, whichever screen is open. */
export function BackgroundTasks(): null {
  useConnectivity();
  useAccountSync();
  useCoinListPolling();
  useHoldingQueueSender();
  usePushRegistration();
  useForegroundPushes();
  return null;
}
