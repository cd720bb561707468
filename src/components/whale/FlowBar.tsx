import Big from 'big.js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ExchangeFlow } from '@/services/api/schema';
import type { ColorName } from '@/styles/tokens';

export const FLOW_COLORS = { inflow: 'warning', outflow: 'info' } as const;

/** Inflow beside outflow, in proportion. Decorative: the amounts near it carry the values. */
export function FlowBar({ flow, height }: { flow: ExchangeFlow; height: number }): ReactNode {
  const totalUsd = Big(flow.inflowUsd).plus(flow.outflowUsd);
  if (totalUsd.eq(0)) {
    return <View style={[styles.segment('overlay'), { height }]} />;
  }
  const inflowShare = Big(flow.inflowUsd).div(totalUsd).toNumber();
  return (
    <View style={[styles.bar, { height }]}>
      {inflowShare > 0 && (
        <View style={[styles.segment(FLOW_COLORS.inflow), { flex: inflowShare }]} />
      )}
      {inflowShare < 1 && (
        <View style={[styles.segment(FLOW_COLORS.outflow), { flex: 1 - inflowShare }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: 'row', gap: 3 },
  segment: (color: ColorName) => ({
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[color],
  }),
}));
