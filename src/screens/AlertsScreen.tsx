import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AlertHistory } from '@/components/alert/AlertHistory';
import { AlertList } from '@/components/alert/AlertList';
import { AlertsGuestState } from '@/components/alert/AlertsGuestState';
import { AlertDeliveryNotice } from '@/components/notification/AlertDeliveryNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { TabHeader } from '@/components/ui/TabHeader';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { useAlertPolling, useAlerts } from '@/hooks/alert/useAlerts';

const SECTIONS = ['alerts', 'history'] as const;

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const alerts = useAlerts();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('alerts');
  useAlertPolling();

  const createAlert = useSignedInAction(
    () => {
      setSection('alerts');
      navigation.navigate('AlertForm');
    },
    () => ({ reason: 'alert' }),
  );

  return (
    <Screen isTab>
      <TabHeader title={t('common:tabs.Alerts')}>
        <IconButton isRaised icon={Plus} label={t('list.newAlert')} onPress={createAlert} />
      </TabHeader>
      {isSignedIn ? (
        <>
          <StaleDataBanner query={alerts} />
          <View style={styles.controls}>
            <SegmentedControl
              label={t('list.section.label')}
              options={SECTIONS.map((value) => ({ value, label: t(`list.section.${value}`) }))}
              value={section}
              onChange={setSection}
            />
            <AlertDeliveryNotice hasAlerts={Boolean(alerts.data?.items.length)} />
          </View>
          {section === 'alerts' && <AlertList onCreateAlert={createAlert} />}
          {section === 'history' && <AlertHistory onCreateAlert={createAlert} />}
        </>
      ) : (
        <AlertsGuestState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  controls: { gap: theme.spacing.xs, paddingHorizontal: theme.spacing.gutter },
}));
