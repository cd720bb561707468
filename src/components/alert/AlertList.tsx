import { useNavigation } from '@react-navigation/native';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { countAlertsInState } from '@/domain/alert';
import { useIsPremium } from '@/hooks/account/useSession';
import { useAlerts } from '@/hooks/alert/useAlerts';
import type { Alert } from '@/services/api/schema';
import { spacing } from '@/styles/tokens';
import { AlertCard } from './AlertCard';

const CARD_HEIGHT = 96;

export function AlertList({ onCreateAlert }: { onCreateAlert: () => void }): ReactNode {
  const { t } = useTranslation('alerts');
  const alerts = useAlerts();
  const skeleton = (
    <Skeleton repeatCount={5}>
      <View style={styles.skeletonCard}>
        <SkeletonBlock height={CARD_HEIGHT} />
      </View>
    </Skeleton>
  );

  if (alerts.data?.items.length === 0) {
    return (
      <EmptyState
        icon={BellPlus}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.emptyAction'), onPress: onCreateAlert }}
      />
    );
  }
  return (
    <QueryContent query={alerts} skeleton={skeleton}>
      {({ items, activeLimit }) => (
        <List
          data={items}
          keyExtractor={(alert) => alert.id}
          renderItem={({ item }) => <AlertCard alert={item} />}
          ListHeaderComponent={<AlertListHeader alerts={items} activeLimit={activeLimit} />}
          onRefresh={alerts.refetch}
          contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs }}
        />
      )}
    </QueryContent>
  );
}

interface AlertListHeaderProps {
  alerts: Alert[];
  activeLimit: number;
}

function AlertListHeader({ alerts, activeLimit }: AlertListHeaderProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const activeCount = countAlertsInState(alerts, 'active');
  const downgradedCount = countAlertsInState(alerts, 'disabled_downgrade');
  const openPaywall = (): void =>
    navigation.navigate('Paywall', {
      reason: activeCount >= activeLimit ? 'alertLimit' : 'alertType',
    });

  return (
    <>
      {downgradedCount > 0 && !isPremium && (
        <View style={styles.notice}>
          <Notice
            tone="accent"
            icon={Lock}
            message={t('list.downgraded', { count: downgradedCount })}
            action={{ label: t('list.renew'), onPress: openPaywall }}
          />
        </View>
      )}
      <SectionHeader title={t('list.activeCount', { activeCount, activeLimit })} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  skeletonCard: { paddingHorizontal: theme.spacing.gutter, paddingTop: theme.spacing.xs },
  notice: { paddingTop: theme.spacing.xs },
}));
