import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function LeaderboardScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
