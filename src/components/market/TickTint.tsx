import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { type ObservedPrice, useTickDirection } from '@/hooks/market/useTickDirection';

/** Tints the background of `children` for a moment whenever `price` changes. */
export function TickTint({
  children,
  ...observedPrice
}: ObservedPrice & { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.frame}>
      {!isMotionReduced && <TintLayer {...observedPrice} />}
      {children}
    </View>
  );
}

function TintLayer(observedPrice: ObservedPrice): ReactNode {
  const direction = useTickDirection(observedPrice);
  return direction !== 'flat' && <View style={styles.tint(direction === 'up')} />;
}

const styles = StyleSheet.create((theme) => ({
  frame: { flexShrink: 1, maxWidth: '100%' },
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
