import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandButton } from '@/components/ui/ExpandButton';
import { ListCard } from '@/components/ui/ListCard';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import type { LeaderboardEntry } from '@/services/api/schema';
import { LeaderboardRow } from './LeaderboardRow';

export function CoinsWithoutStories({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  const { t } = useTranslation('intelligence');
  const disclosure = useDisclosure();
  if (entries.length === 0) {
    return null;
  }
  return (
    <ListCard>
      <ExpandButton
        label={t('leaderboard.withoutStories', { count: entries.length })}
        disclosure={disclosure}
      />
      {disclosure.isOpen &&
        entries.map((entry) => <LeaderboardRow key={entry.coinId} entry={entry} />)}
    </ListCard>
  );
}
