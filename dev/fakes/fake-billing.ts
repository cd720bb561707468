import {
  type Billing,
  type StoreEntitlement,
  StoreUnavailableError,
} from '@/services/billing/billing';
import type { Controls } from '../controls';
import { useDevSettings } from '../dev-settings';

export function createFakeBilling(controls: Controls): Billing {
  const getEntitlement = async (): Promise<StoreEntitlement | null> => {
    const { receipt } = await controls.getReceipt(useDevSettings.getState().testUser);
    return receipt === null ? null : { receipt };
  };

  return {
    getEntitlement,
    getProducts: async () => {
      assertStoreAvailable();
      return (await controls.listProducts()).items;
    },
    restore: async () => {
      assertStoreAvailable();
      return getEntitlement();
    },
    purchase: async (productId) => {
      assertStoreAvailable();
      const { testUser, purchaseOutcome } = useDevSettings.getState();
      if (purchaseOutcome === 'failed') {
        throw new Error('The fake store declined the payment');
      }
      if (purchaseOutcome === 'pending' || purchaseOutcome === 'cancelled') {
        return { status: purchaseOutcome };
      }
      return { status: 'purchased', ...(await controls.purchaseProduct(testUser, productId)) };
    },
  };
}

function assertStoreAvailable(): void {
  if (useDevSettings.getState().purchaseOutcome === 'unavailable') {
    throw new StoreUnavailableError();
  }
}
