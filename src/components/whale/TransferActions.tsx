import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import * as WebBrowser from 'expo-web-browser';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { suggestAlertThreshold } from '@/domain/whale';
import type { WhaleTransferDetail } from '@/services/api/schema';
import { sizes } from '@/styles/tokens';

interface TransferActionsProps {
  transfer: WhaleTransferDetail;
  /** Reserves the explorer button's space until `explorerUrl` is known. */
  isLoading: boolean;
  onClose: () => void;
}

export function TransferActions({ transfer, isLoading, onClose }: TransferActionsProps): ReactNode {
  const { t } = useTranslation('whales');
  const navigation = useNavigation();
  const { coinId, usdValue, explorerUrl } = transfer;
  const browser = useMutation({ mutationFn: (url: string) => WebBrowser.openBrowserAsync(url) });

  const openAlertForm = (): void => {
    const threshold = suggestAlertThreshold(usdValue);
    onClose();
    navigation.navigate('AlertForm', { type: 'whale', coinId, threshold });
  };

  return (
    <View style={styles.actions}>
      <Button icon={BellPlus} label={t('detail.createAlert')} onPress={openAlertForm} />
      {isLoading && (
        <Skeleton>
          <SkeletonBlock height={sizes.control} />
        </Skeleton>
      )}
      {explorerUrl !== null && (
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('detail.openExplorer')}
          onPress={() => browser.mutate(explorerUrl)}
        />
      )}
      {browser.isError && <Notice message={t('detail.browserFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { gap: theme.spacing.xs },
}));
