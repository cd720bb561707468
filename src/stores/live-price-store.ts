import { create } from 'zustand';
import type { PriceTick } from '@/services/api/schema';

/** The latest tick by coin id. It is outside the query cache, so ticks are never persisted. */
export const useLivePriceStore = create<Record<string, PriceTick>>(() => ({}));

export function applyPriceTicks(ticks: PriceTick[]): void {
  useLivePriceStore.setState(Object.fromEntries(ticks.map((tick) => [tick.id, tick])));
}
