import { useTranslation } from 'react-i18next';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import type { MoneyFormat } from '@/utils/format-money';

/** States a USD threshold in the display currency. Returns undefined when that is USD. */
export function useEquivalentHint(
  thresholdUsd: string | null,
  precision: MoneyFormat['precision'],
): string | undefined {
  const { t } = useTranslation('alerts');
  const { currency, formatUsd } = useDisplayCurrency();
  if (thresholdUsd === null || currency === 'USD') {
    return undefined;
  }
  return t('form.equivalent', { amount: formatUsd(thresholdUsd, { precision }) });
}
