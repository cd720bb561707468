import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

export function LockedImpact(): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  return (
    <>
      <Text color="textSecondary">{t('impact.locked')}</Text>
      <Button
        variant="secondary"
        icon={Lock}
        label={t('impact.unlock')}
        onPress={() => navigation.navigate('Paywall', { reason: 'impact' })}
      />
    </>
  );
}
