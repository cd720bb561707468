import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { usePushPermission } from '@/hooks/notification/usePushPermission';
import { showSnackbar } from '@/stores/snackbar-store';

/** Renders only while the notification permission is denied. */
export function NotificationsOffNotice(): ReactNode {
  const { t } = useTranslation('alerts');
  const { permission } = usePushPermission();
  if (permission !== 'denied') {
    return null;
  }

  const handleOpenSettings = (): void => {
    openSettings().catch(() => showSnackbar({ message: t('notificationsOff.settingsFailed') }));
  };

  return (
    <Notice
      icon={BellOff}
      message={t('notificationsOff.message')}
      action={{ label: t('notificationsOff.settings'), onPress: handleOpenSettings }}
    />
  );
}
