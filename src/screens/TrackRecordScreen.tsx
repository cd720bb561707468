import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function TrackRecordScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader />
    </Screen>
  );
}
