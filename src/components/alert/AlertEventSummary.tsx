import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeEvent } from '@/domain/alert-text';
import { useServerNow } from '@/hooks/app/useServerClock';
import { useCoin } from '@/hooks/market/useCoins';
import type { AlertEvent } from '@/services/api/schema';
import { formatDayAndTime } from '@/utils/format-date';
import { AlertIcon } from './AlertIcon';

interface AlertEventSummaryProps {
  event: AlertEvent;
  isHeading?: boolean;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function AlertEventSummary({
  event,
  isHeading = false,
  children,
}: AlertEventSummaryProps): ReactNode {
  const { t } = useTranslation('alerts');
  const now = useServerNow();
  const coin = useCoin(event.coinId);
  const { title, detail } = describeEvent(event);
  return (
    <Row gap="sm">
      <AlertIcon type={event.type} coin={coin} size={isHeading ? 44 : 32} />
      <View style={styles.texts}>
        <Text
          role={isHeading ? 'heading' : undefined}
          size={isHeading ? 'lg' : 'sm'}
          font="semibold"
        >
          {title}
        </Text>
        <Text size="xs" color="textMuted">
          {t('pair', { first: formatDayAndTime(event.firedAt, now), second: detail })}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
