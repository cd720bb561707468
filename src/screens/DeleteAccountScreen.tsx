import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DeletionSummary } from '@/components/account/DeletionSummary';
import { SubscriptionWarning } from '@/components/account/SubscriptionWarning';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount, useExportData } from '@/hooks/account/useAccountData';
import { useCloseScreenWhen } from '@/hooks/account/useCloseScreenWhen';
import { useUser } from '@/hooks/account/useSession';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import type { ScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/services/api/api-error';
import { getStoreName } from '@/services/billing/store-settings';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const isOffline = useIsOffline();
  const deletion = useDeleteAccount();
  const exportData = useExportData();
  const dialog = useDisclosure();
  useCloseScreenWhen(user === null);
  if (user === null) {
    return null;
  }

  const willRenew = user.entitlement?.willRenew ?? false;
  const confirmationKey = willRenew ? 'deletion.confirm.renewingPlan' : 'deletion.confirm.message';
  const confirmDeletion = (): void => {
    dialog.close();
    deletion.mutate();
  };

  const footer = (
    <>
      {deletion.isError && (
        <Notice
          tone="negative"
          message={t('deletion.failed', { cause: getErrorMessage(deletion.error) })}
        />
      )}
      <Button
        variant="danger"
        label={t('deletion.action')}
        isLoading={deletion.isPending}
        isDisabled={exportData.isPending}
        onPress={dialog.open}
      />
      <Button
        variant="secondary"
        // After a lost response the account may be gone, so "Keep" would promise too much.
        label={t(deletion.isError ? 'common:close' : 'deletion.keep')}
        isDisabled={deletion.isPending}
        onPress={navigation.goBack}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('deletion.screenTitle')} />
      {isOffline && !deletion.isError && (
        <Notice isFullWidth icon={WifiOff} message={t('deletion.offline')} />
      )}
      <ScrollContent>
        <IconCircle icon={Trash} tone="negative" size={56} />
        <View style={styles.titles}>
          <Text role="heading" size="xl" font="bold">
            {t('deletion.title')}
          </Text>
          <Text color="textSecondary">{t('deletion.message')}</Text>
        </View>
        <DeletionSummary isExporting={exportData.isPending} onExport={exportData.mutate} />
        <SubscriptionWarning willRenew={willRenew} />
      </ScrollContent>
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={t('deletion.confirm.title')}
        message={t(confirmationKey, { store: getStoreName() })}
        confirmLabel={t('deletion.confirm.action')}
        onConfirm={confirmDeletion}
        onCancel={dialog.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  titles: { gap: theme.spacing.xs },
}));
