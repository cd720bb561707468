import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { Checkout } from '@/hooks/premium/useCheckout';
import { ApiError, getErrorMessage } from '@/services/api/api-error';
import { StoreUnavailableError } from '@/services/billing/billing';

const OUTCOME_TONES = {
  active: 'positive',
  pending: 'accent',
  unconfirmed: 'warning',
  nothingToRestore: 'neutral',
  expired: 'neutral',
} as const;

/** Says how the latest purchase or Restore ended. A cancelled purchase needs no message. */
export function CheckoutNotice({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation('premium');
  if (checkout.error instanceof ApiError) {
    return <Notice tone="negative" message={getErrorMessage(checkout.error)} />;
  }
  if (checkout.error instanceof StoreUnavailableError) {
    return <Notice tone="negative" message={t('failure.storeUnavailable')} />;
  }
  if (checkout.isError) {
    return <Notice tone="negative" message={t(`failure.${checkout.variables.type}`)} />;
  }
  if (checkout.isSuccess && checkout.data !== 'cancelled') {
    return <Notice tone={OUTCOME_TONES[checkout.data]} message={t(`outcome.${checkout.data}`)} />;
  }
  return null;
}
