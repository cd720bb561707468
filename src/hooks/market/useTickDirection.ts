import Big from 'big.js';
import { useEffect, useState } from 'react';
import { type Direction, getDirection } from '@/domain/price';

const TINT_DURATION_MS = 500;

export interface ObservedPrice {
  /** Identifies the coin or pair that `price` belongs to. */
  id: string;
  price: string | null;
}

interface Observation extends ObservedPrice {
  direction: Direction;
}

/** Returns the direction of the latest price change for a moment, and otherwise `flat`. */
export function useTickDirection({ id, price }: ObservedPrice): Direction {
  const [observed, setObserved] = useState<Observation>({ id, price, direction: 'flat' });

  if (observed.id !== id || observed.price !== price) {
    // Choosing another coin in a form is not a price change.
    const previousPrice = observed.id === id ? observed.price : null;
    const change = previousPrice === null || price === null ? 0 : Big(price).minus(previousPrice);
    setObserved({ id, price, direction: getDirection(change) });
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
