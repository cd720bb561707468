import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsGuestState } from '@/components/alert/AlertsGuestState';
import { EventActions } from '@/components/alert/event/EventActions';
import { EventDetails } from '@/components/alert/event/EventDetails';
import { EventSkeleton } from '@/components/alert/event/EventSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useAlertEvent } from '@/hooks/alert/useAlertEvents';
import type { ScreenProps } from '@/navigation/routes';
import { isUnknownIdError } from '@/services/api/api-error';

export function AlertEventScreen({ navigation, route }: ScreenProps<'AlertEvent'>): ReactNode {
  const { t } = useTranslation('alerts');
  const isSignedIn = useIsSignedIn();
  const query = useAlertEvent(route.params.eventId);
  const isMissing = isUnknownIdError(query.error);
  const openAlerts = (): void => navigation.popTo('Tabs', { screen: 'Alerts' });

  return (
    <Screen footer={query.data && <EventActions event={query.data} />}>
      <StackHeader title={t('event.screenTitle')} />
      {!isSignedIn && <AlertsGuestState />}
      {isMissing && (
        <EmptyState
          icon={BellOff}
          title={t('event.missingTitle')}
          message={t('event.missingMessage')}
          action={{ label: t('event.missingAction'), onPress: openAlerts }}
        />
      )}
      {isSignedIn && !isMissing && (
        <QueryContent query={query} skeleton={<EventSkeleton />}>
          {(event) => <EventDetails key={event.id} event={event} />}
        </QueryContent>
      )}
    </Screen>
  );
}
