import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UsdAmount } from '@/components/market/UsdAmount';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { FLOW_COLORS } from './FlowBar';

/** Shows a signed net flow like `$243M out`. */
export function NetFlow({ netUsd }: { netUsd: string }): ReactNode {
  const { t } = useTranslation('whales');
  const net = Big(netUsd);
  const direction = net.gt(0) ? 'inflow' : 'outflow';
  return (
    <Row gap="xxs">
      <UsdAmount value={net.abs()} precision="compact" font="monoBold" />
      {!net.eq(0) && (
        <Text font="semibold" color={FLOW_COLORS[direction]}>
          {t(`flow.suffix.${direction}`)}
        </Text>
      )}
    </Row>
  );
}
