import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { PriceStatusBadge } from '@/components/market/PriceStatusBadge';
import { UsdAmount } from '@/components/market/UsdAmount';
import { PercentChange } from '@/components/ui/PercentChange';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsPriceDelayed, useLiveCoin } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';

export function TickerItem({ coin: polledCoin }: { coin: Coin }): ReactNode {
  const coin = useLiveCoin(polledCoin);
  const isDelayed = useIsPriceDelayed(coin.updatedAt);
  return (
    <Row accessible style={styles.item}>
      <Text size="xs" font="semibold">
        {coin.symbol}
      </Text>
      <UsdAmount value={coin.priceUsd} precision="price" size="xs" />
      {isDelayed ? <PriceStatusBadge isDelayed /> : <PercentChange percent={coin.change24hPct} />}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  item: { columnGap: 6, paddingLeft: theme.spacing.gutter, paddingRight: theme.spacing.xxs },
}));
