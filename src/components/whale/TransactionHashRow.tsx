import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { abbreviateHash } from '@/domain/whale';
import { playSuccessHaptic } from '@/utils/haptics';

/** Confirms a copy in the row itself, because its sheet covers the snackbar. */
export function TransactionHashRow({ txHash }: { txHash: string }): ReactNode {
  const { t } = useTranslation('whales');
  const { mutate: copyHash, isSuccess: isCopied } = useMutation({
    mutationFn: () => Clipboard.setStringAsync(txHash),
    onSuccess: () => {
      playSuccessHaptic();
      AccessibilityInfo.announceForAccessibility(t('detail.hashCopied'));
    },
  });
  return (
    <Touchable aria-label={t('detail.copyHash')} onPress={() => copyHash()}>
      <Row wraps justify="space-between">
        <Text color={isCopied ? 'positive' : 'textMuted'}>
          {t(isCopied ? 'detail.hashCopied' : 'detail.transaction')}
        </Text>
        <Row>
          <Text font="monoBold">{abbreviateHash(txHash)}</Text>
          <Icon icon={isCopied ? Check : Copy} size={16} color={isCopied ? 'positive' : 'accent'} />
        </Row>
      </Row>
    </Touchable>
  );
}
