import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertsGuestState } from '@/components/alert/AlertsGuestState';
import { AlertForm } from '@/components/alert/form/AlertForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useAlerts } from '@/hooks/alert/useAlerts';
import type { ScreenProps } from '@/navigation/routes';

export function AlertFormScreen({ navigation, route }: ScreenProps<'AlertForm'>): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const { alertId, ...draft } = route.params ?? {};
  const isSignedIn = useIsSignedIn();
  const alerts = useAlerts();
  const savedAlert = alerts.data?.items.find((alert) => alert.id === alertId);

  if (alertId === undefined || savedAlert !== undefined) {
    return <AlertForm savedAlert={savedAlert} draft={draft} />;
  }
  return (
    <Screen>
      <StackHeader isModal title={t('form.editTitle')} />
      {isSignedIn ? (
        <QueryContent query={alerts} skeleton={<RowsSkeleton rowCount={4} />}>
          {() => (
            <EmptyState
              icon={BellOff}
              title={t('form.missingTitle')}
              message={t('form.missingMessage')}
              action={{ label: t('common:back'), onPress: navigation.goBack }}
            />
          )}
        </QueryContent>
      ) : (
        <AlertsGuestState />
      )}
    </Screen>
  );
}
