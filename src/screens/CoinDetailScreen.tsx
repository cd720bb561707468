import { useQueryClient } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoinActions } from '@/components/market/CoinActions';
import { CoinDetailSkeleton } from '@/components/market/CoinDetailSkeleton';
import { CoinLogo } from '@/components/market/CoinLogo';
import { CoinPriceSection } from '@/components/market/CoinPriceSection';
import { CoinStats } from '@/components/market/CoinStats';
import { CoinStories } from '@/components/market/CoinStories';
import { DataAttribution } from '@/components/market/DataAttribution';
import { StarButton } from '@/components/market/StarButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useCoinList, useCoinQuery } from '@/hooks/market/useCoins';
import { useCoinStars } from '@/hooks/market/useCoinStars';
import type { ScreenProps } from '@/navigation/routes';

export function CoinDetailScreen({ navigation, route }: ScreenProps<'CoinDetail'>): ReactNode {
  const { t } = useTranslation('market');
  const queryClient = useQueryClient();
  const coinList = useCoinList();
  const coinQuery = useCoinQuery(route.params.coinId);
  const { starredIds, changeStar } = useCoinStars();
  const coin = coinQuery.data;

  if (!coin) {
    return (
      <Screen>
        <StackHeader />
        <QueryContent query={coinQuery} skeleton={<CoinDetailSkeleton />}>
          {() => (
            <EmptyState
              icon={SearchX}
              title={t('detail.unknownTitle')}
              message={t('detail.unknownMessage')}
              action={{
                label: t('detail.openMarkets'),
                onPress: () => navigation.popTo('Tabs', { screen: 'Markets' }),
              }}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen footer={<CoinActions coinId={coin.id} />}>
      <StackHeader title={coin.name} leading={<CoinLogo coin={coin} size={22} />}>
        <StarButton coin={coin} isStarred={starredIds.has(coin.id)} onStarChange={changeStar} />
      </StackHeader>
      <StaleDataBanner query={coinList} />
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <CoinPriceSection coin={coin} />
        <CoinStats coin={coin} />
        <CoinStories coin={coin} />
        <DataAttribution />
      </ScrollContent>
    </Screen>
  );
}
