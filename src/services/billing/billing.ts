export interface Product {
  id: string;
  period: 'monthly' | 'yearly';
  /** A decimal string in `currency`. */
  price: string;
  currency: string;
}

/** The store's signed statement of a subscription. Only the server interprets it. */
export interface StoreEntitlement {
  receipt: string;
}

export type PurchaseResult =
  ({ status: 'purchased' } & StoreEntitlement) | { status: 'pending' } | { status: 'cancelled' };

export class StoreUnavailableError extends Error {
  constructor() {
    super('The store is unavailable');
  }
}

/** A method rejects with `StoreUnavailableError` when there is no store, and otherwise on failure. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt the user. Resolves to null when there is nothing to restore. */
  restore(): Promise<StoreEntitlement | null>;
  /** Never prompts. Resolves to null when the store account has never subscribed. */
  getEntitlement(): Promise<StoreEntitlement | null>;
}
