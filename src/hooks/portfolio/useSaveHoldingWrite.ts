import { useTranslation } from 'react-i18next';
import { MAX_HOLDING_COUNT } from '@/domain/holding-form';
import type { HoldingWrite } from '@/domain/holding-writes';
import { useUserId } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import { enqueueWrite, removeRejectedWrites } from '@/stores/holding-queue-store';
import { hideSnackbar, showSnackbar } from '@/stores/snackbar-store';
import { useHoldings } from './useHoldings';

export function useIsPortfolioFull(): boolean {
  return useHoldings().length >= MAX_HOLDING_COUNT;
}

/** The returned function resolves to true once the write is stored, and otherwise shows the cause. */
export function useSaveHoldingWrite(): (write: HoldingWrite) => Promise<boolean> {
  const { t } = useTranslation(['portfolio', 'errors']);
  const { crashReporter } = useRuntime();
  const userId = useUserId();
  const isPortfolioFull = useIsPortfolioFull();

  return async (write) => {
    if (userId === null) {
      showSnackbar({ message: t('errors:sign_in_required') });
      return false;
    }
    if (write.kind === 'create' && isPortfolioFull) {
      showSnackbar({ message: t('errors:holding_limit_reached') });
      return false;
    }
    try {
      await enqueueWrite(userId, write);
    } catch (error) {
      crashReporter.recordError(error);
      showSnackbar({ message: t('errors.storageFailed') });
      return false;
    }
    // The message of an earlier failure would read as the result of this write.
    hideSnackbar();
    removeRejectedWrites(write.holding.id).catch(crashReporter.recordError);
    return true;
  };
}
