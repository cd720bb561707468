import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useUser } from '@/hooks/account/useSession';
import { usePushPermission } from '@/hooks/notification/usePushPermission';
import { NotificationsOffNotice } from './NotificationsOffNotice';

/** Names what keeps alert pushes from this phone, if anything does. */
export function AlertDeliveryNotice({ hasAlerts }: { hasAlerts: boolean }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const user = useUser();
  const { permission, requestPermission } = usePushPermission();

  if (permission === 'undetermined' && hasAlerts) {
    return (
      <Notice
        tone="accent"
        icon={Bell}
        message={t('notificationsOff.undetermined')}
        action={{ label: t('notificationsOff.allow'), onPress: () => void requestPermission() }}
      />
    );
  }
  if (permission === 'granted' && user?.notifyAlerts === false) {
    const openAccount = (): void => navigation.navigate('Account');
    return (
      <Notice
        icon={BellOff}
        message={t('notificationsOff.accountSetting')}
        action={{ label: t('notificationsOff.change'), onPress: openAccount }}
      />
    );
  }
  return <NotificationsOffNotice />;
}
