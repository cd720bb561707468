import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { useStoryImpact } from '@/hooks/news/useStoryImpact';
import type { Story } from '@/services/api/schema';
import { CoinEstimate } from './CoinEstimate';
import { EstimateCoinName } from './EstimateCoinName';
import { ImpactFooter } from './ImpactFooter';
import { ImpactSkeleton } from './ImpactSkeleton';

export function ImpactEstimates({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation(['news', 'common', 'errors']);
  const navigation = useNavigation();
  const { data: impact, isError, refetch } = useStoryImpact(story.id);

  // A finished estimate is never revised, so a cached one stays valid after a failed refetch.
  if (isError && impact?.status !== 'ready') {
    return (
      <ImpactFooter
        size="sm"
        message={t('errors:impact_unavailable')}
        action={{ label: t('common:retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (impact === undefined) {
    return <ImpactSkeleton />;
  }
  if (story.coinIds.length === 0) {
    return <Text color="textSecondary">{t('impact.noCoins')}</Text>;
  }
  return (
    <>
      {story.coinIds.map((coinId, index) => (
        <Fragment key={coinId}>
          {index > 0 && <Divider />}
          {story.coinIds.length > 1 && <EstimateCoinName coinId={coinId} />}
          <CoinEstimate coinId={coinId} impact={impact} />
        </Fragment>
      ))}
      <ImpactFooter
        message={t('impact.disclaimer')}
        action={{
          label: t('impact.trackRecord'),
          onPress: () => navigation.navigate('TrackRecord'),
        }}
      />
    </>
  );
}
