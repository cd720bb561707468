import { Injectable } from '@nestjs/common';
import { CoinsRepository } from '../coins/coins.repository.js';
import type { PriceTick } from './stream.schemas.js';

/** The JSON text of `PriceTick`s, by coin id. */
export type EncodedTicks = ReadonlyMap<string, string>;

/** Holds every coin's current tick, serialised once for all clients. */
@Injectable()
export class TickCache {
  currentTicks: EncodedTicks = new Map();

  constructor(private readonly coins: CoinsRepository) {}

  /** Returns the ticks that changed since the previous call. */
  async reloadTicks(): Promise<EncodedTicks> {
    const ticks = new Map<string, string>();
    for (const { id, priceUsd, change24hPct, updatedAt } of await this.coins.listPrices()) {
      if (priceUsd !== null) {
        const tick: PriceTick = { id, priceUsd, change24hPct, updatedAt: updatedAt.toISOString() };
        ticks.set(id, JSON.stringify(tick));
      }
    }
    const changedTicks = [...ticks].filter(([id, tick]) => tick !== this.currentTicks.get(id));
    this.currentTicks = ticks;
    return new Map(changedTicks);
  }
}
