import { type Billing, StoreUnavailableError } from './billing';

/** The app includes no billing library, so a store build can sell nothing. */
export const unavailableBilling: Billing = {
  getProducts: () => Promise.reject(new StoreUnavailableError()),
  purchase: () => Promise.reject(new StoreUnavailableError()),
  restore: () => Promise.reject(new StoreUnavailableError()),
  getEntitlement: () => Promise.resolve(null),
};
