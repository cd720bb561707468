import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { UsdAmount } from '@/components/market/UsdAmount';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Position } from '@/domain/position';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import { useLiveValuation } from '@/hooks/portfolio/usePositions';
import { useQuantityText } from '@/hooks/portfolio/useQuantityText';
import type { Coin } from '@/services/api/schema';
import { Balance } from './Balance';
import { ValuationSummary } from './ValuationSummary';

interface PositionOverviewProps {
  position: Position;
  coin: Coin | undefined;
}

/** Everything above the purchases of one coin. */
export function PositionOverview({ position, coin }: PositionOverviewProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const { currency } = useDisplayCurrency();
  const valuation = useLiveValuation(useMemo(() => [position], [position]));
  const priceUsd = useLiveCoin(coin)?.priceUsd ?? null;
  const quantity = useQuantityText(position.quantity, coin?.symbol);
  const averagePrice = position.cost?.div(position.quantity) ?? null;
  return (
    <>
      <ValuationSummary title={t('position.value')} valuation={valuation} />
      <Card style={styles.card}>
        <Figure label={t('form.quantity')}>
          <Text font="mono">{quantity}</Text>
        </Figure>
        <Figure label={t('position.cost')}>
          <Balance value={position.cost} />
        </Figure>
        <Figure label={t('form.avgBuyPrice')}>
          <Amount value={averagePrice} currency={currency} precision="price" />
        </Figure>
        <Figure label={t('position.currentPrice')}>
          <UsdAmount value={priceUsd} precision="price" />
        </Figure>
      </Card>
      <SectionHeader title={t('position.purchases', { count: position.holdingCount })} />
    </>
  );
}

function Figure({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row accessible wraps justify="space-between">
      <Text color="textMuted">{label}</Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { marginTop: theme.spacing.md, marginBottom: theme.spacing.xxs },
}));
