import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { ImpactFooter } from './ImpactFooter';

const STAT_LABEL_KEYS = ['directionLabel', 'sizeLabel', 'confidenceLabel'] as const;

export function LockedImpact(): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  return (
    <>
      <StatRow>
        {STAT_LABEL_KEYS.map((key) => (
          <Stat key={key} label={t(`impact.${key}`)}>
            <Icon icon={Lock} size={16} color="accent" />
          </Stat>
        ))}
      </StatRow>
      <Text color="textSecondary">{t('impact.locked')}</Text>
      <ImpactFooter
        message={t('impact.lockedFooter')}
        action={{
          label: t('impact.unlock'),
          onPress: () => navigation.navigate('Paywall', { reason: 'impact' }),
        }}
      />
    </>
  );
}
