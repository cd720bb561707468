import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsPremium } from '@/hooks/account/useSession';
import { showSnackbar } from '@/stores/snackbar-store';
import { playSuccessHaptic } from '@/utils/haptics';

/** Closes the screen when Premium starts, whether by a purchase, a Restore, a sign-in or a sync. */
export function useCloseOnUpgrade(): void {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const wasPremium = useRef(isPremium);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (isPremium && !wasPremium.current) {
      playSuccessHaptic();
      showSnackbar({ message: t('unlocked') });
      navigation.goBack();
    }
    wasPremium.current = isPremium;
  }, [isFocused, isPremium, navigation, t]);
}
