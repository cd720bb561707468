import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import { ACCOUNT_SYNC_KEY } from '@/services/query/query-client';
import type { Runtime } from '@/services/runtime';
import { useSessionStore } from '@/stores/session-store';

export type CheckoutRequest = { type: 'purchase'; productId: string } | { type: 'restore' };

/** `unconfirmed` means that the store took the payment and the server has not granted Premium. */
export type CheckoutOutcome =
  'active' | 'cancelled' | 'pending' | 'unconfirmed' | 'nothingToRestore' | 'expired';

export type Checkout = UseMutationResult<CheckoutOutcome, Error, CheckoutRequest>;

/** Buys or restores Premium for the signed-in user. */
export function useCheckout(): Checkout {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (request) =>
      request.type === 'purchase'
        ? purchaseProduct(runtime, request.productId)
        : restorePurchase(runtime),
    onSuccess: (outcome) => {
      if (outcome === 'unconfirmed') {
        // The account sync repeats a failed upload until it succeeds.
        void runtime.queryClient.invalidateQueries({ queryKey: ACCOUNT_SYNC_KEY });
      }
    },
  });
}

async function purchaseProduct(
  { accountSync, billing }: Runtime,
  productId: string,
): Promise<CheckoutOutcome> {
  // Nobody pays twice: a guest may sign in to a subscribed account, or an upload may have failed.
  await accountSync.uploadStoreEntitlement();
  if (useSessionStore.getState().user?.isPremium) {
    return 'active';
  }
  const result = await billing.purchase(productId);
  if (result.status !== 'purchased') {
    return result.status;
  }
  const user = await accountSync.uploadReceipt(result.receipt).catch(() => null);
  return user?.isPremium ? 'active' : 'unconfirmed';
}

async function restorePurchase({ accountSync, billing }: Runtime): Promise<CheckoutOutcome> {
  const entitlement = await billing.restore();
  if (entitlement === null) {
    return 'nothingToRestore';
  }
  const user = await accountSync.uploadReceipt(entitlement.receipt);
  return user.isPremium ? 'active' : 'expired';
}
