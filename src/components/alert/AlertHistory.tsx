import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { PagedListFooter } from '@/components/ui/PagedListFooter';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { useAlertEvents } from '@/hooks/alert/useAlertEvents';
import { loadNextPage } from '@/hooks/app/usePagedQuery';
import { AlertEventRow } from './AlertEventRow';

export function AlertHistory({ onCreateAlert }: { onCreateAlert: () => void }): ReactNode {
  const { t } = useTranslation('alerts');
  const events = useAlertEvents();

  if (events.data?.length === 0) {
    return (
      <EmptyState
        icon={Clock}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{ label: t('history.emptyAction'), onPress: onCreateAlert }}
      />
    );
  }
  return (
    <QueryContent query={events} skeleton={<RowsSkeleton />}>
      {(items) => (
        <List
          data={items}
          keyExtractor={(event) => event.id}
          renderItem={({ item }) => <AlertEventRow event={item} />}
          ItemSeparatorComponent={Divider}
          ListFooterComponent={<PagedListFooter query={events} />}
          onEndReached={() => loadNextPage(events)}
          onRefresh={events.refetch}
        />
      )}
    </QueryContent>
  );
}
