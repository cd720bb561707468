import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useCoinList } from '@/hooks/market/useCoins';
import { useOptimisticWatchItems, useWatchlist } from '@/hooks/market/useWatchlist';
import { WatchRows } from './WatchRows';

export function Watchlist({ onBrowseCoins }: { onBrowseCoins: () => void }): ReactNode {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const watchlist = useWatchlist();
  const coinList = useCoinList();
  const items = useOptimisticWatchItems();

  if (!isSignedIn) {
    return (
      <EmptyState
        icon={Star}
        title={t('watchlist.guestTitle')}
        message={t('watchlist.emptyMessage')}
        action={{
          label: t('watchlist.signIn'),
          onPress: () => navigation.navigate('SignIn', { reason: 'watchlist' }),
        }}
      />
    );
  }
  const refreshWatchlist = (): Promise<unknown> =>
    Promise.all([watchlist.refetch(), coinList.refetch()]);
  return (
    <QueryContent query={watchlist} skeleton={<RowsSkeleton rowCount={5} />}>
      {() =>
        items.length > 0 ? (
          <WatchRows items={items} onRefresh={refreshWatchlist} />
        ) : (
          <EmptyState
            icon={Star}
            title={t('watchlist.emptyTitle')}
            message={t('watchlist.emptyMessage')}
            action={{ label: t('watchlist.browseCoins'), onPress: onBrowseCoins }}
          />
        )
      }
    </QueryContent>
  );
}
