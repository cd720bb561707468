import type { ReactNode } from 'react';
import type { TextAppearance } from '@/components/ui/Text';
import type { Coin } from '@/services/api/schema';
import { TickTint } from './TickTint';
import { UsdAmount } from './UsdAmount';

/** The price of a coin from `useLiveCoin`, tinted for a moment whenever it changes. */
export function CoinPrice({ coin, ...appearance }: TextAppearance & { coin: Coin }): ReactNode {
  return (
    <TickTint id={coin.id} price={coin.priceUsd}>
      <UsdAmount value={coin.priceUsd} precision="price" {...appearance} />
    </TickTint>
  );
}
