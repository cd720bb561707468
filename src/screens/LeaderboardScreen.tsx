import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoinsWithoutStories } from '@/components/intelligence/CoinsWithoutStories';
import { LeaderboardCard } from '@/components/intelligence/LeaderboardCard';
import { LeaderboardSkeleton } from '@/components/intelligence/LeaderboardSkeleton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { Text } from '@/components/ui/Text';
import { useLeaderboard } from '@/hooks/intelligence/useLeaderboard';

export function LeaderboardScreen(): ReactNode {
  const { t } = useTranslation('intelligence');
  const query = useLeaderboard();
  return (
    <Screen>
      <StackHeader title={t('leaderboard.title')} />
      <StaleDataBanner query={query} />
      <ScrollContent onRefresh={query.refetch}>
        <Text color="textSecondary">{t('leaderboard.introduction')}</Text>
        <QueryContent query={query} skeleton={<LeaderboardSkeleton rowCount={12} />}>
          {({ entriesWithStories, entriesWithoutStories }) => (
            <>
              <LeaderboardCard entries={entriesWithStories} />
              <CoinsWithoutStories entries={entriesWithoutStories} />
              <Text size="xs" color="textMuted">
                {t('leaderboard.footnote')}
              </Text>
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
