import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '@/components/ui/Amount';
import { Card } from '@/components/ui/Card';
import { PercentChange } from '@/components/ui/PercentChange';
import { Stat, StatRow } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { type HoldingFormValues, parseDecimalField } from '@/domain/holding-form';
import { calculateCostBasis, calculateValuation } from '@/domain/position';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import type { Coin } from '@/services/api/schema';
import { formatDecimalInput } from '@/utils/decimal-input';

/** Values the holding as it is typed, and repeats its numbers without grouping, as they were read. */
export function HoldingPreview({ coin }: { coin: Coin | undefined }): ReactNode {
  const { t } = useTranslation('portfolio');
  const { values } = useFormikContext<HoldingFormValues>();
  const displayCurrency = useDisplayCurrency();
  const priceUsd = useLiveCoin(coin)?.priceUsd ?? null;

  const { currency } = displayCurrency;
  const { buyCurrency } = values;
  const quantity = parseDecimalField('quantity', values.quantity);
  const avgBuyPrice = parseDecimalField('avgBuyPrice', values.avgBuyPrice);
  const isComplete = quantity !== undefined && avgBuyPrice !== undefined;
  const costBasis = isComplete
    ? calculateCostBasis([{ quantity, avgBuyPrice, buyCurrency }], displayCurrency)
    : null;
  const valuation = costBasis && calculateValuation(costBasis, priceUsd, displayCurrency);

  return (
    <Card role="group" aria-label={t('preview.label')}>
      <StatRow>
        <Stat label={t('preview.cost')}>
          <Amount value={costBasis?.cost ?? null} currency={currency} />
        </Stat>
        <Stat label={t('preview.value')}>
          <Amount value={valuation?.value ?? null} currency={currency} />
        </Stat>
        <Stat label={t('preview.pnl')}>
          <Amount isChange value={valuation?.pnl.amount ?? null} currency={currency} />
          {valuation?.pnl.amount && <PercentChange percent={valuation.pnl.percent} />}
        </Stat>
      </StatRow>
      {isComplete && (
        <Text size="xs" color="textMuted">
          {t('preview.reading', {
            quantity: formatDecimalInput(quantity),
            symbol: coin?.symbol ?? t('preview.units'),
            price: formatDecimalInput(avgBuyPrice),
            currency: buyCurrency,
          })}
        </Text>
      )}
    </Card>
  );
}
