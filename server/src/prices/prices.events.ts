/** Emitted, and awaited, after each batch of prices is committed to `coins`. */
export const PRICES_UPDATED = 'prices.updated';

export interface PricesUpdatedEvent {
  coinIds: string[];
}
