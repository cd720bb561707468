import BellPlus from 'lucide-react-native/icons/bell-plus';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { LockedWhaleFeed } from '@/components/whale/LockedWhaleFeed';
import { WhaleFeed } from '@/components/whale/WhaleFeed';
import { ASSET_COIN_IDS, DEFAULT_WHALE_FILTER } from '@/domain/whale-feed';
import { useIsPremium } from '@/hooks/account/useSession';
import type { ScreenProps } from '@/navigation/routes';

export function WhaleFeedScreen({ navigation, route }: ScreenProps<'WhaleFeed'>): ReactNode {
  const { t } = useTranslation('whales');
  const isPremium = useIsPremium();
  const [filter, setFilter] = useState(DEFAULT_WHALE_FILTER);

  // The selection is a route parameter, so a push selects a transfer in the same way as a row.
  const selectTransfer = useCallback(
    (transferId: string | undefined) => navigation.setParams({ transferId }),
    [navigation],
  );

  const openAlertForm = (): void => {
    const coinId = filter.asset && ASSET_COIN_IDS[filter.asset];
    navigation.navigate('AlertForm', { type: 'whale', coinId });
  };

  return (
    <Screen>
      <StackHeader title={t('title')}>
        {isPremium && (
          <IconButton
            icon={BellPlus}
            size={22}
            color="text"
            label={t('createAlert')}
            onPress={openAlertForm}
          />
        )}
      </StackHeader>
      {isPremium ? (
        <WhaleFeed
          filter={filter}
          onFilterChange={setFilter}
          selectedId={route.params?.transferId}
          onSelect={selectTransfer}
        />
      ) : (
        <LockedWhaleFeed />
      )}
    </Screen>
  );
}
