import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeCondition } from '@/domain/alert-text';
import { useAlertToggle } from '@/hooks/alert/useAlertToggle';
import { useCoin } from '@/hooks/market/useCoins';
import type { Alert } from '@/services/api/schema';
import { AlertIcon } from './AlertIcon';
import { AlertStatus } from './AlertStatus';

const SWITCH_CLEARANCE = 52;

export const AlertCard = memo(function AlertCard({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const coin = useCoin(alert.coinId);
  const { state, setIsActive } = useAlertToggle(alert);
  const condition = describeCondition(alert, coin?.symbol ?? alert.coinId);

  // The switch is drawn over the card, not inside it, so that screen readers reach both controls.
  return (
    <View style={styles.item}>
      <Touchable
        accessibilityHint={t('list.editHint')}
        onPress={() => navigation.navigate('AlertForm', { alertId: alert.id })}
      >
        <Card style={styles.card}>
          <Row gap="sm" style={styles.heading}>
            <AlertIcon type={alert.type} coin={coin} />
            <View style={styles.texts}>
              <Text font="semibold">{condition}</Text>
              <Text size="xs" color="textMuted">
                {t('pair', { first: t(`type.${alert.type}`), second: t(`repeat.${alert.repeat}`) })}
              </Text>
            </View>
          </Row>
          <AlertStatus alert={{ ...alert, state }} coin={coin} />
        </Card>
      </Touchable>
      <View style={styles.switch}>
        <Switch label={condition} isOn={state === 'active'} onChange={setIsActive} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  item: { marginBottom: theme.spacing.xs },
  card: { gap: 10, paddingVertical: theme.spacing.sm },
  heading: { paddingRight: SWITCH_CLEARANCE },
  texts: { flex: 1 },
  switch: { position: 'absolute', top: theme.spacing.xs, right: theme.spacing.md },
}));
