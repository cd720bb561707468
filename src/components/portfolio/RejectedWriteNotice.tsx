import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useCoin } from '@/hooks/market/useCoins';
import { useRejectedWrites } from '@/hooks/portfolio/useRejectedWrites';
import { ApiError, getErrorMessage } from '@/services/api/api-error';
import { removeRejectedWrites } from '@/stores/holding-queue-store';

/** Shows the oldest rejected write until the user dismisses it or saves its holding again. */
export function RejectedWriteNotice(): ReactNode {
  const { t } = useTranslation('portfolio');
  const navigation = useNavigation();
  const { crashReporter } = useRuntime();
  const [write, ...laterWrites] = useRejectedWrites();
  const coin = useCoin(write?.holding.coinId);
  if (write?.errorCode === undefined) {
    return null;
  }

  const { kind, holding, errorCode } = write;
  const wasDeleted = kind === 'update' && errorCode === 'not_found';
  return (
    <View style={styles.notice}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Row>
          <Icon icon={CircleAlert} size={18} color="negative" />
          <Text font="semibold" color="negative">
            {t(`rejected.${kind}`, { name: coin?.name ?? holding.coinId })}
          </Text>
        </Row>
        <Text color="textSecondary">
          {wasDeleted ? t('rejected.wasDeleted') : getErrorMessage(new ApiError(errorCode))}
        </Text>
      </View>
      <Row wraps gap="lg" justify="flex-end">
        {laterWrites.length > 0 && (
          <Text size="xs" color="textSecondary" style={styles.laterCount}>
            {t('rejected.more', { count: laterWrites.length })}
          </Text>
        )}
        <TextButton
          color="textSecondary"
          label={t('rejected.dismiss')}
          onPress={() => removeRejectedWrites(holding.id).catch(crashReporter.recordError)}
        />
        <TextButton
          color="negative"
          label={t('rejected.review')}
          onPress={() =>
            navigation.navigate('HoldingForm', { holdingId: holding.id, restoresRejected: true })
          }
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    marginHorizontal: theme.spacing.gutter,
    marginVertical: theme.spacing.xxs,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.negativeTint,
  },
  message: { gap: theme.spacing.xxs, paddingTop: theme.spacing.sm },
  laterCount: { flexGrow: 1 },
}));
