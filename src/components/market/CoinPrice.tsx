import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import type { TextAppearance } from '@/components/ui/Text';
import { useTickDirection } from '@/hooks/market/useTickDirection';
import type { Coin } from '@/services/api/schema';
import { UsdAmount } from './UsdAmount';

/** The price of a coin from `useLiveCoin`, tinted for a moment whenever it changes. */
export function CoinPrice({ coin, ...appearance }: TextAppearance & { coin: Coin }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.price}>
      {!isMotionReduced && <TickTint coin={coin} />}
      <UsdAmount value={coin.priceUsd} precision="price" {...appearance} />
    </View>
  );
}

function TickTint({ coin }: { coin: Coin }): ReactNode {
  const direction = useTickDirection(coin);
  return direction !== 'flat' && <View style={styles.tint(direction === 'up')} />;
}

const styles = StyleSheet.create((theme) => ({
  price: { flexShrink: 1 },
  tint: (isRising: boolean) => ({
    position: 'absolute',
    top: 0,
    right: -3,
    bottom: 0,
    left: -3,
    borderRadius: theme.radii.tag,
    backgroundColor: isRising ? theme.colors.positiveTint : theme.colors.negativeTint,
  }),
}));
