import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { LinkCard } from '@/components/ui/LinkCard';

export function LockedCycleIndexCard(): ReactNode {
  const { t } = useTranslation(['intelligence', 'common']);
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={Lock}
      title={t('cycle.title')}
      message={t('cycle.locked')}
      onPress={() => navigation.navigate('Paywall', { reason: 'cycleIndex' })}
    >
      <Badge tone="accent" label={t('common:premium')} />
    </LinkCard>
  );
}
