import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HoldingsContent } from '@/components/portfolio/HoldingsContent';
import { PositionList } from '@/components/portfolio/PositionList';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useAddHolding } from '@/hooks/portfolio/useAddHolding';
import { useAreBalancesHidden } from '@/hooks/portfolio/useAreBalancesHidden';
import { useHoldings } from '@/hooks/portfolio/useHoldings';
import { toggleBalancesHidden } from '@/stores/preferences-store';

export function PortfolioScreen(): ReactNode {
  const { t } = useTranslation(['portfolio', 'common']);
  const isSignedIn = useIsSignedIn();
  const areBalancesHidden = useAreBalancesHidden();
  const addHolding = useAddHolding();
  const holdings = useHoldings();
  const isEmpty = holdings.length === 0;

  const emptyState = (
    <EmptyState
      icon={Wallet}
      title={t('empty.title')}
      message={t(isSignedIn ? 'empty.message' : 'empty.guestMessage')}
      action={{ label: t('empty.action'), icon: Plus, onPress: addHolding }}
    />
  );

  return (
    <Screen isTab>
      <TabHeader title={t('common:tabs.Portfolio')}>
        {!isEmpty && (
          <IconButton
            isRaised
            icon={areBalancesHidden ? EyeOff : Eye}
            label={t(areBalancesHidden ? 'showBalances' : 'hideBalances')}
            onPress={toggleBalancesHidden}
          />
        )}
        {isSignedIn && (
          <IconButton isRaised icon={Plus} label={t('addHolding')} onPress={addHolding} />
        )}
      </TabHeader>
      <HoldingsContent isEmpty={isEmpty} emptyState={emptyState}>
        <PositionList holdings={holdings} />
      </HoldingsContent>
    </Screen>
  );
}
