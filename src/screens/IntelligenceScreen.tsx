import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CycleIndexCard } from '@/components/intelligence/CycleIndexCard';
import { FearGreedCard } from '@/components/intelligence/FearGreedCard';
import { LeaderboardSection } from '@/components/intelligence/LeaderboardSection';
import { LockedCycleIndexCard } from '@/components/intelligence/LockedCycleIndexCard';
import { TrackRecordLink } from '@/components/intelligence/TrackRecordLink';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { TabHeader } from '@/components/ui/TabHeader';
import { WhaleSection } from '@/components/whale/WhaleSection';
import { useIsPremium } from '@/hooks/account/useSession';
import { useCycleIndex } from '@/hooks/intelligence/useCycleIndex';
import { useFearGreed } from '@/hooks/intelligence/useFearGreed';
import { useLeaderboard } from '@/hooks/intelligence/useLeaderboard';
import { useWhalePreview } from '@/hooks/whale/useWhalePreview';

export function IntelligenceScreen(): ReactNode {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const fearGreed = useFearGreed();
  const cycleIndex = useCycleIndex();
  const whalePreview = useWhalePreview();
  const leaderboard = useLeaderboard();

  const refetchSections = (): Promise<unknown> => {
    const queries = [fearGreed, cycleIndex, whalePreview, leaderboard];
    return Promise.all(queries.filter((query) => query.isEnabled).map((query) => query.refetch()));
  };

  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Intelligence')} />
      <StaleDataBanner query={{ ...fearGreed, refetch: refetchSections }} />
      <ScrollContent onRefresh={refetchSections}>
        <FearGreedCard query={fearGreed} />
        {isPremium ? <CycleIndexCard query={cycleIndex} /> : <LockedCycleIndexCard />}
        <WhaleSection query={whalePreview} />
        <LeaderboardSection query={leaderboard} />
        <TrackRecordLink />
      </ScrollContent>
    </Screen>
  );
}
