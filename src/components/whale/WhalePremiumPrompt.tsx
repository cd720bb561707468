import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUser } from '@/hooks/account/useSession';

export function WhalePremiumPrompt(): ReactNode {
  const { t } = useTranslation('whales');
  const navigation = useNavigation();
  const reason = useUser()?.entitlement ? 'lapsed' : 'locked';
  return (
    <EmptyState
      icon={Lock}
      title={t(`premium.${reason}.title`)}
      message={t('premium.message')}
      action={{
        label: t(`premium.${reason}.action`),
        onPress: () => navigation.navigate('Paywall', { reason: 'whales' }),
      }}
    />
  );
}
