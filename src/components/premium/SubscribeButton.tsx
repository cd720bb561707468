import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Product } from '@/services/billing/billing';
import { formatMoney } from '@/utils/format-money';

interface SubscribeButtonProps {
  /** Undefined until the store has listed its plans. */
  product: Product | undefined;
  isLoading: boolean;
  isDisabled: boolean;
  onPress: (productId: string) => void;
}

export function SubscribeButton({
  product,
  isLoading,
  isDisabled,
  onPress,
}: SubscribeButtonProps): ReactNode {
  const { t } = useTranslation('premium');
  const label = product
    ? t(`subscribe.${product.period}`, { price: formatMoney(product.price, product.currency) })
    : t('subscribe.noPlan');
  return (
    <Button
      label={label}
      isLoading={isLoading}
      isDisabled={isDisabled || product === undefined}
      onPress={() => product && onPress(product.id)}
    />
  );
}
