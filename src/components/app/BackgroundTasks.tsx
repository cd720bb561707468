import { useAccountSync } from '@/hooks/account/useAccountSync';
import { useConnectivity } from '@/hooks/app/useConnectivity';
import { useCoinListPolling } from '@/hooks/market/useCoins';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useHoldingQueueSender } from '@/hooks/portfolio/useHoldingQueueSender';
import { useForegroundPushes } from '@/hooks/notification/useForegroundPushes';
import { usePushRegistration } from '@/hooks/notification/usePushRegistration';
import { usePremiumCacheEviction } from '@/hooks/premium/usePremiumCacheEviction';

/** Runs the hooks that work for as long as the app does, whichever screen is open. */
export function BackgroundTasks(): null {
  useConnectivity();
  useAccountSync();
  usePremiumCacheEviction();
  useCoinListPolling();
  // Loads the fiat rates before any screen needs them, so that they are cached for offline use.
  useDisplayCurrency();
  useHoldingQueueSender();
  usePushRegistration();
  useForegroundPushes();
  return null;
}
