import Big from 'big.js';
import { useEffect, useState } from 'react';
import { type Direction, getDirection } from '@/domain/price';
import type { Coin } from '@/services/api/schema';

const TINT_DURATION_MS = 500;

interface ObservedPrice extends Pick<Coin, 'id' | 'priceUsd'> {
  direction: Direction;
}

/** Returns the direction of the coin's latest price change for a moment, and otherwise `flat`. */
export function useTickDirection({ id, priceUsd }: Coin): Direction {
  const [observed, setObserved] = useState<ObservedPrice>({ id, priceUsd, direction: 'flat' });

  if (observed.id !== id || observed.priceUsd !== priceUsd) {
    // A recycled list row receives another coin, which is not a price change.
    const previousPrice = observed.id === id ? observed.priceUsd : null;
    const change =
      previousPrice === null || priceUsd === null ? 0 : Big(priceUsd).minus(previousPrice);
    setObserved({ id, priceUsd, direction: getDirection(change) });
  }

  useEffect(() => {
    if (observed.direction === 'flat') {
      return;
    }
    const timer = setTimeout(
      () => setObserved({ ...observed, direction: 'flat' }),
      TINT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [observed]);

  return observed.direction;
}
