import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ExpandButton } from '@/components/ui/ExpandButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import type { AssetFlow } from '@/services/api/schema';
import { AssetLogo } from './AssetLogo';
import { FlowBar } from './FlowBar';
import { NetFlow } from './NetFlow';

export function AssetFlows({ flows }: { flows: AssetFlow[] }): ReactNode {
  const { t } = useTranslation('whales');
  const disclosure = useDisclosure();
  return (
    <View style={styles.breakdown}>
      <ExpandButton label={t('flow.byAsset')} disclosure={disclosure} />
      {disclosure.isOpen && flows.map((flow) => <AssetFlowRow key={flow.asset} flow={flow} />)}
    </View>
  );
}

function AssetFlowRow({ flow }: { flow: AssetFlow }): ReactNode {
  const { t } = useTranslation('whales');
  const { formatUsd } = useDisplayCurrency();
  const amounts = t('flow.amounts', {
    inflow: formatUsd(flow.inflowUsd, { precision: 'compact' }),
    outflow: formatUsd(flow.outflowUsd, { precision: 'compact' }),
  });
  return (
    <Row accessible gap="sm" style={styles.row}>
      <AssetLogo asset={flow.asset} size={24} />
      <View style={styles.lines}>
        <Row justify="space-between">
          <View style={styles.asset}>
            <Text font="semibold">{flow.asset}</Text>
            <Text size="xs" color="textMuted">
              {amounts}
            </Text>
          </View>
          <NetFlow netUsd={flow.netUsd} />
        </Row>
        <FlowBar flow={flow} height={4} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The button's touch target extends into the card's gap and padding.
  breakdown: { marginTop: -theme.spacing.xs, marginBottom: -theme.spacing.sm },
  row: { paddingBottom: theme.spacing.sm },
  lines: { flex: 1, gap: theme.spacing.xxs },
  asset: { flex: 1 },
}));
