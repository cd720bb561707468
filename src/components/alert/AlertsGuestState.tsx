import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function AlertsGuestState(): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const openSignIn = (): void => navigation.navigate('SignIn', { reason: 'alert' });
  return (
    <EmptyState
      icon={BellRing}
      title={t('guest.title')}
      message={t('guest.message')}
      action={{ label: t('guest.action'), onPress: openSignIn }}
    />
  );
}
