import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useRefreshAlerts } from '@/hooks/alert/useAlerts';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { PushMessage } from '@/services/push/push';
import { showPushBanner } from '@/stores/push-banner-store';
import { playSuccessHaptic } from '@/utils/haptics';

/** Shows and announces each push that arrives in the foreground. Mount it once. */
export function useForegroundPushes(): void {
  const { t } = useTranslation('alerts');
  const { push } = useRuntime();
  const isSignedIn = useIsSignedIn();
  const refreshAlerts = useRefreshAlerts();

  const handleMessage = useEffectEvent((pushMessage: PushMessage) => {
    // After an offline sign-out, pushes keep arriving until the session is revoked.
    if (!isSignedIn) {
      return;
    }
    const { title, message } = pushMessage;
    showPushBanner(pushMessage);
    AccessibilityInfo.announceForAccessibility(t('banner.label', { title, message }));
    playSuccessHaptic();
    refreshAlerts();
  });

  useEffect(() => push.onMessage((pushMessage) => handleMessage(pushMessage)), [push]);
}
