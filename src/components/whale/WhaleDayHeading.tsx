import type { ReactNode } from 'react';
import { PriceStatusBadge } from '@/components/market/PriceStatusBadge';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServerNow } from '@/hooks/app/useServerClock';
import { selectIsOffline, useConnectionStore } from '@/stores/connection-store';
import { formatDay } from '@/utils/format-date';

interface WhaleDayHeadingProps {
  ts: string;
  /** Says whether transfers arrive live. */
  hasStatusBadge: boolean;
}

export function WhaleDayHeading({ ts, hasStatusBadge }: WhaleDayHeadingProps): ReactNode {
  const now = useServerNow();
  const isLive = useConnectionStore((state) => state.isStreamConnected && !selectIsOffline(state));
  return (
    <SectionHeader title={formatDay(ts, now)}>
      {hasStatusBadge && <PriceStatusBadge isDelayed={!isLive} />}
    </SectionHeader>
  );
}
