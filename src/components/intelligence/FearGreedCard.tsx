import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { InfoCard } from '@/components/ui/InfoCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { useIsPremium } from '@/hooks/account/useSession';
import type { FearGreed } from '@/services/api/schema';
import { FearGreedExplanation } from './FearGreedExplanation';
import { FearGreedSummary } from './FearGreedSummary';
import { IndexSkeleton } from './IndexSkeleton';

export function FearGreedCard({ query }: { query: UseQueryResult<FearGreed> }): ReactNode {
  const { t } = useTranslation('intelligence');
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  const handleAlertPress = (): void => {
    if (isPremium) {
      navigation.navigate('AlertForm', { type: 'fear_greed' });
    } else {
      navigation.navigate('Paywall', { reason: 'alertType' });
    }
  };

  return (
    <InfoCard
      title={t('fearGreed.title')}
      explanation={<FearGreedExplanation />}
      action={
        <IconButton
          icon={BellPlus}
          size={16}
          color="accent"
          label={t('fearGreed.createAlert')}
          onPress={handleAlertPress}
        />
      }
    >
      <QueryContent isCompact query={query} skeleton={<IndexSkeleton />}>
        {(fearGreed) => <FearGreedSummary {...fearGreed} />}
      </QueryContent>
    </InfoCard>
  );
}
