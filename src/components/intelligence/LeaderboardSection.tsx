import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/ui/QueryContent';
import { Section } from '@/components/ui/Section';
import { countPreviewRows, MIN_PREVIEW_ROW_COUNT } from '@/domain/leaderboard';
import type { Leaderboard } from '@/hooks/intelligence/useLeaderboard';
import { LeaderboardCard } from './LeaderboardCard';
import { LeaderboardSkeleton } from './LeaderboardSkeleton';

export function LeaderboardSection({ query }: { query: UseQueryResult<Leaderboard> }): ReactNode {
  const { t } = useTranslation('intelligence');
  const navigation = useNavigation();
  return (
    <Section
      title={t('leaderboard.sectionTitle')}
      action={{
        label: t('leaderboard.showAll'),
        accessibilityLabel: t('leaderboard.showAllLabel'),
        onPress: () => navigation.navigate('Leaderboard'),
      }}
    >
      <QueryContent
        isCompact
        query={query}
        skeleton={<LeaderboardSkeleton rowCount={MIN_PREVIEW_ROW_COUNT} />}
      >
        {({ entriesWithStories }) => (
          <LeaderboardCard
            entries={entriesWithStories.slice(0, countPreviewRows(entriesWithStories))}
          />
        )}
      </QueryContent>
    </Section>
  );
}
