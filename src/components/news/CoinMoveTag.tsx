import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { CoinLogo } from '@/components/market/CoinLogo';
import { PercentChange } from '@/components/ui/PercentChange';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { calculatePercentChange } from '@/domain/price';
import { useCoin } from '@/hooks/market/useCoins';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import type { StoryCoin } from '@/services/api/schema';

/** A tagged coin with its live price change since the story's publication. */
export function CoinMoveTag({ storyCoin }: { storyCoin: StoryCoin }): ReactNode {
  const coin = useLiveCoin(useCoin(storyCoin.coinId));
  if (coin === undefined) {
    return null;
  }
  return (
    <Row gap="xxs" style={styles.tag}>
      <CoinLogo coin={coin} size={14} />
      <Text size="xs" font="semibold">
        {coin.symbol}
      </Text>
      <PercentChange
        percent={calculatePercentChange(storyCoin.priceAtPublicationUsd, coin.priceUsd)}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  tag: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: theme.radii.tag,
    backgroundColor: theme.colors.raised,
  },
}));
