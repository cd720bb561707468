import type { BigSource } from 'big.js';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '@/utils/format-number';
import { useAreBalancesHidden } from './useAreBalancesHidden';

const MASK = '••••';

/** Formats like `0.5 BTC`. A quantity reveals a balance, so it is hidden with the balances. */
export function useQuantityText(quantity: BigSource, symbol = ''): string {
  const { t } = useTranslation('portfolio');
  const isHidden = useAreBalancesHidden();
  return t('quantity', { quantity: isHidden ? MASK : formatQuantity(quantity), symbol }).trim();
}
