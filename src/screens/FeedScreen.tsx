import type { ReactNode } from 'react';
import { FeedContent } from '@/components/news/feed/FeedContent';
import { FeedHeader } from '@/components/news/feed/FeedHeader';
import { FilterBar } from '@/components/news/filter/FilterBar';
import { TickerStrip } from '@/components/news/ticker/TickerStrip';
import { Screen } from '@/components/ui/Screen';

export function FeedScreen(): ReactNode {
  return (
    <Screen isTab>
      <FeedHeader />
      <TickerStrip />
      <FilterBar />
      <FeedContent />
    </Screen>
  );
}
