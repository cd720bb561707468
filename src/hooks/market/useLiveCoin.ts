import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isPriceDelayed, mergePriceTick } from '@/domain/price';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useServerClock } from '@/hooks/app/useServerClock';
import type { Coin } from '@/services/api/schema';
import { useLivePriceStore } from '@/stores/live-price-store';

/** Returns `coins` at their live prices. Only their ticks re-render the caller. Memoize `coins`. */
export function useLiveCoins(coins: Coin[]): Coin[] {
  const { stream } = useRuntime();
  const isFocused = useIsFocused();

  // Screens stay mounted behind the focused one, where ticks would only cost battery.
  useEffect(() => {
    if (isFocused) {
      return stream.subscribeToCoins(coins.map((coin) => coin.id));
    }
  }, [stream, coins, isFocused]);

  const ticks = useLivePriceStore(
    useShallow((ticksById) => coins.map((coin) => ticksById[coin.id])),
  );
  return useMemo(
    () => coins.map((coin, index) => mergePriceTick(coin, ticks[index])),
    [coins, ticks],
  );
}

export function useLiveCoin(coin: Coin): Coin;
export function useLiveCoin(coin: Coin | undefined): Coin | undefined;
export function useLiveCoin(coin: Coin | undefined): Coin | undefined {
  const coins = useMemo(() => (coin ? [coin] : []), [coin]);
  return useLiveCoins(coins)[0];
}

/** True while offline, and from the moment that the price of `updatedAt` is too old. */
export function useIsPriceDelayed(updatedAt: string | undefined): boolean {
  const isOffline = useIsOffline();
  const isTooOld = useServerClock(
    (now) => updatedAt !== undefined && isPriceDelayed(updatedAt, now),
  );
  return isOffline || isTooOld;
}

/** True while offline, and once every price of `coins` is too old. A tick re-renders nothing. */
export function useAreAllPricesDelayed(coins: Coin[]): boolean {
  const isOffline = useIsOffline();
  const areAllTooOld = useServerClock((now) => {
    const ticksById = useLivePriceStore.getState();
    return coins.every((coin) =>
      isPriceDelayed(mergePriceTick(coin, ticksById[coin.id]).updatedAt, now),
    );
  });
  return isOffline || (coins.length > 0 && areAllTooOld);
}
