import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import { type Product, StoreUnavailableError } from '@/services/billing/billing';

const PERIOD_ORDER = ['yearly', 'monthly'] as const;

/** Returns the store's plans, the yearly one first. Prices are never shown from the device's cache. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useRuntime();
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      const products = await billing.getProducts();
      if (products.length === 0) {
        throw new StoreUnavailableError();
      }
      return PERIOD_ORDER.flatMap((period) => products.filter((item) => item.period === period));
    },
    gcTime: 0,
  });
}
