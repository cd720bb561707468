import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { convertCurrency } from '@/domain/currency';
import { formatPrefilledPrice, type HoldingFormValues } from '@/domain/holding-form';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';
import { playSelectionHaptic } from '@/utils/haptics';

/** Fills the buy price with the coin's live price in the buy currency, where both are known. */
export function CurrentPriceChip({ coin }: { coin: Coin | undefined }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { values, setFieldValue } = useFormikContext<HoldingFormValues>();
  const { rates } = useDisplayCurrency();
  const priceUsd = useLiveCoin(coin)?.priceUsd;
  const price = priceUsd ? convertCurrency(priceUsd, 'USD', values.buyCurrency, rates) : null;
  if (price === null) {
    return null;
  }

  const fillPrice = (): void => {
    playSelectionHaptic();
    void setFieldValue('avgBuyPrice', formatPrefilledPrice(price));
  };

  return (
    <Row>
      <Chip label={t('form.useCurrentPrice')} onPress={fillPrice} />
    </Row>
  );
}
