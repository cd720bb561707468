import { usePaywallAction } from '@/hooks/account/usePaywallAction';
import { useIsPremium } from '@/hooks/account/useSession';
import type { Alert, AlertState } from '@/services/api/schema';
import { showSnackbar } from '@/stores/snackbar-store';
import { playSelectionHaptic } from '@/utils/haptics';
import { getAlertErrorMessage, getPaywallReason } from './alert-errors';
import { type AlertStateChange, useChangeAlertState } from './useAlertMutations';

interface AlertToggle {
  /** The requested state while the request is pending, and otherwise the saved one. */
  state: AlertState;
  setIsActive: (isActive: boolean) => void;
}

/** A change that needs Premium opens the Paywall, and is sent again after a purchase. */
export function useAlertToggle(alert: Alert): AlertToggle {
  const isPremium = useIsPremium();
  const { mutateAsync: changeState, isPending, variables } = useChangeAlertState();
  const openPaywall = usePaywallAction((change: AlertStateChange) => {
    changeState(change).catch(showFailure);
  });

  const setIsActive = (isActive: boolean): void => {
    const change: AlertStateChange = { id: alert.id, state: isActive ? 'active' : 'paused' };
    playSelectionHaptic();
    changeState(change).catch((error: unknown) => {
      const reason = getPaywallReason(error, isPremium);
      if (reason === null) {
        showFailure(error);
      } else {
        openPaywall(reason, change);
      }
    });
  };

  return { state: isPending ? variables.state : alert.state, setIsActive };
}

function showFailure(error: unknown): void {
  showSnackbar({ message: getAlertErrorMessage(error) });
}
