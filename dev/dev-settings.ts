import type { PushPermission } from '@/services/push/push';
import { createPersistedStore } from '@/stores/persisted-store';

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed' | 'unavailable';

export interface DevSettings {
  /** The subject that the fake identity provider signs in, and the account at the fake store. */
  testUser: string;
  purchaseOutcome: PurchaseOutcome;
  pushPermission: PushPermission;
  pushToken: string;
  lastPushSequence: number;
}

export const useDevSettings = createPersistedStore<DevSettings>(
  {
    testUser: 'first-user',
    purchaseOutcome: 'purchased',
    pushPermission: 'undetermined',
    pushToken: `device-${Math.random().toString(36).slice(2)}`,
    lastPushSequence: 0,
  },
  { name: 'dev-settings', version: 1 },
);
