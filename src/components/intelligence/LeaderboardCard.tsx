import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconMessage } from '@/components/ui/IconMessage';
import { ListCard } from '@/components/ui/ListCard';
import type { LeaderboardEntry } from '@/services/api/schema';
import { LeaderboardRow } from './LeaderboardRow';

export function LeaderboardCard({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  const { t } = useTranslation('intelligence');
  if (entries.length === 0) {
    return (
      <Card>
        <IconMessage
          icon={Newspaper}
          title={t('leaderboard.emptyTitle')}
          message={t('leaderboard.emptyMessage')}
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {entries.map((entry) => (
        <LeaderboardRow key={entry.coinId} entry={entry} />
      ))}
    </ListCard>
  );
}
