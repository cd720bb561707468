import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { getStoreName, openSubscriptionSettings } from '@/services/billing/store-settings';

/** Every user sees it, because the store may hold a subscription that the server does not know. */
export function SubscriptionWarning({ willRenew }: { willRenew: boolean }): ReactNode {
  const { t } = useTranslation(['account', 'premium']);
  const messageKey = willRenew ? 'deletion.renewingPlan' : 'deletion.possiblePlan';
  return (
    <View style={styles.warning}>
      <Text color="warning">{t(messageKey, { store: getStoreName() })}</Text>
      <TextButton color="warning" label={t('premium:manage')} onPress={openSubscriptionSettings} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  warning: {
    alignItems: 'flex-start',
    paddingHorizontal: theme.spacing.md,
    paddingTop: theme.spacing.sm,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.warningTint,
  },
}));
