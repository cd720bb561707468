import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { PriceStatusBadge } from '@/components/market/PriceStatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { PortfolioValuation } from '@/domain/portfolio';
import { useIsPriceDelayed } from '@/hooks/market/useLiveCoin';
import { useHoldingsQuery } from '@/hooks/portfolio/useHoldings';
import { Balance } from './Balance';
import { BalanceChange } from './BalanceChange';
import { DisplayCurrencyChip } from './DisplayCurrencyChip';

/** From nine digits on, the largest text size overflows a 320 pt screen. */
const MIN_LONG_VALUE = 100_000_000;

interface ValuationSummaryProps {
  title: string;
  valuation: PortfolioValuation;
}

export function ValuationSummary({ title, valuation }: ValuationSummaryProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const { value, pnl, change24h, unpricedCount, pricedAt } = valuation;
  const isDelayed = useIsPriceDelayed(pricedAt);
  const lacksServerHoldings = useHoldingsQuery().data === undefined;
  const isPartial = unpricedCount > 0 || lacksServerHoldings;
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title}>
        <Row>
          {isDelayed && <PriceStatusBadge isDelayed />}
          <DisplayCurrencyChip />
        </Row>
      </SectionHeader>
      <View style={styles.figures}>
        <Row wraps>
          <Balance value={value} size={value?.gte(MIN_LONG_VALUE) ? 'xl' : 'xxl'} font="monoBold" />
          {isPartial && <Badge tone="warning" icon={CircleAlert} label={t('summary.partial')} />}
        </Row>
        <BalanceChange label={t('summary.totalPnl')} change={pnl} />
        <BalanceChange label={t('summary.change24h')} change={change24h} />
        {isPartial && (
          <Text size="xs" color="textMuted">
            {lacksServerHoldings
              ? t('summary.unsentOnly')
              : t('summary.unpriced', { count: unpricedCount })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 2 },
});
