import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { hasWhaleData } from '@/domain/alert';
import type { AlertEvent } from '@/services/api/schema';
import { AlertEventSummary } from '../AlertEventSummary';
import { EventChart } from './EventChart';
import { EventStories } from './EventStories';
import { EventWhaleTransfers } from './EventWhaleTransfers';

export function EventDetails({ event }: { event: AlertEvent }): ReactNode {
  const queryClient = useQueryClient();
  return (
    <ScrollContent gap="xs" onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <AlertEventSummary isHeading event={event} />
      <EventChart event={event} />
      <EventStories event={event} />
      {hasWhaleData(event.coinId) && <EventWhaleTransfers event={event} />}
    </ScrollContent>
  );
}
