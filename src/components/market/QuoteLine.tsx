import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Sparkline } from '@/components/chart/Sparkline';
import { PercentChange } from '@/components/ui/PercentChange';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { PairQuote } from '@/domain/pair';
import { getDirection } from '@/domain/price';
import { useIsPriceDelayed } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';
import { directionColors } from '@/styles/tokens';
import { CoinLogo } from './CoinLogo';
import { PriceStatusBadge } from './PriceStatusBadge';

interface QuoteLineProps {
  coin: Coin | undefined;
  title: string;
  subtitle: string | undefined;
  quote: Omit<PairQuote, 'price'> | undefined;
  price: ReactNode;
  /** The list has its own Delayed tag, which the row does not repeat. */
  isListDelayed: boolean;
  leading?: ReactNode;
}

/** The content of a coin's or a pair's row. A delayed price has a tag in place of its change. */
export function QuoteLine({
  coin,
  title,
  subtitle,
  quote,
  price,
  isListDelayed,
  leading,
}: QuoteLineProps): ReactNode {
  const hasDelayedTag = useIsPriceDelayed(quote?.updatedAt) && !isListDelayed;
  const change24hPct = quote?.change24hPct ?? null;
  return (
    <Row style={styles.line}>
      {leading}
      <CoinLogo coin={coin} />
      <View style={styles.names}>
        <Text font="semibold" numberOfLines={1}>
          {title}
        </Text>
        <Text size="xs" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <Sparkline
        values={quote?.sparkline ?? []}
        color={directionColors[getDirection(change24hPct ?? 0)]}
      />
      <View style={styles.figures}>
        {price}
        {hasDelayedTag ? <PriceStatusBadge isDelayed /> : <PercentChange percent={change24hPct} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  line: { minHeight: 57, paddingVertical: theme.spacing.xxs },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 72 * rt.fontScale, paddingLeft: 2 },
  figures: { minWidth: 92, maxWidth: '60%', alignItems: 'flex-end' },
}));
