import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertCondition } from '@/domain/alert';
import { calculatePresetPrice } from '@/domain/alert-form';
import { calculatePercentChange, getDirection } from '@/domain/price';
import { useEquivalentHint } from '@/hooks/alert/useEquivalentHint';
import { useCoin } from '@/hooks/market/useCoins';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import { formatPercent } from '@/utils/format-number';
import { AlreadyTrueNotice } from './AlreadyTrueNotice';
import { PresetField } from './PresetField';

const PRESET_PERCENTS = [-10, -5, 5, 10];

interface PriceLevelFieldsProps {
  coinId: string;
  condition: AlertCondition;
}

export function PriceLevelFields({ coinId, condition }: PriceLevelFieldsProps): ReactNode {
  const { t } = useTranslation('alerts');
  const priceUsd = useLiveCoin(useCoin(coinId))?.priceUsd ?? null;
  const hint = useEquivalentHint(condition.threshold, 'price');

  const presets =
    priceUsd === null
      ? []
      : PRESET_PERCENTS.map((percent) => ({
          label: formatPercent(percent, { decimalPlaces: 0, showsPlus: true }),
          value: calculatePresetPrice(priceUsd, percent),
        }));
  const distance = calculatePercentChange(priceUsd, condition.threshold)?.round(1);
  const suffix = distance
    ? t(`form.price.distance.${getDirection(distance)}`, {
        percent: formatPercent(distance.abs(), { decimalPlaces: 1 }),
      })
    : t('form.usd');

  return (
    <>
      <PresetField
        name="threshold"
        label={t('form.price.label')}
        suffix={suffix}
        hint={hint}
        presets={presets}
      />
      <AlreadyTrueNotice condition={condition} currentValue={priceUsd} />
    </>
  );
}
