import { useTranslation } from 'react-i18next';
import { getSubscriptionStatus } from '@/domain/subscription';
import type { User } from '@/services/api/schema';
import { getServerNow } from '@/stores/connection-store';
import { formatDate } from '@/utils/format-date';
import { useProducts } from './useProducts';

interface PlanDescription {
  /** Such as "Premium, yearly". */
  name: string;
  /** Such as "Renews 8 Jan 2028". */
  status: string;
}

export function usePlanDescription(user: User): PlanDescription {
  const { t } = useTranslation('premium');
  const product = useProducts().data?.find(({ id }) => id === user.entitlement?.productId);
  const status = getSubscriptionStatus(user, getServerNow());
  const plan = user.isPremium ? (product?.period ?? 'premium') : 'free';
  return {
    name: t(`planName.${plan}`),
    status:
      'expiresAt' in status
        ? t(`status.${status.state}`, { date: formatDate(status.expiresAt) })
        : t(`status.${status.state}`),
  };
}
