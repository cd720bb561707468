import { useNavigation } from '@react-navigation/native';
import { useActionOnReturn } from '@/hooks/app/useActionOnReturn';
import type { PaywallReason } from '@/navigation/routes';
import { useIsPremium } from './useSession';

/** The returned function opens the Paywall. `action` runs if the user comes back with Premium. */
export function usePaywallAction<Argument>(
  action: (argument: Argument) => void,
): (reason: PaywallReason, argument: Argument) => void {
  const navigation = useNavigation();
  const deferAction = useActionOnReturn(action, useIsPremium());

  return (reason, argument) => {
    deferAction(argument);
    navigation.navigate('Paywall', { reason });
  };
}
