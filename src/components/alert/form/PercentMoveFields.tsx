import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AlertCondition, findWindowStartPrice } from '@/domain/alert';
import { describeCurrentValue, formatThreshold, formatWindow } from '@/domain/alert-text';
import { calculatePercentChange } from '@/domain/price';
import { useServerNow } from '@/hooks/app/useServerClock';
import { useCoin } from '@/hooks/market/useCoins';
import { useLiveCoin } from '@/hooks/market/useLiveCoin';
import { usePriceHistory } from '@/hooks/market/usePriceHistory';
import { AlreadyTrueNotice } from './AlreadyTrueNotice';
import { PresetField } from './PresetField';

const PRESET_PERCENTS = [2, 5, 10, 20];
const PRESET_WINDOW_HOURS = [1, 4, 24, 168];

interface PercentMoveFieldsProps {
  coinId: string;
  condition: AlertCondition;
}

export function PercentMoveFields({ coinId, condition }: PercentMoveFieldsProps): ReactNode {
  const { t } = useTranslation('alerts');
  const { windowHours } = condition;
  const now = useServerNow();
  const priceUsd = useLiveCoin(useCoin(coinId))?.priceUsd ?? null;
  const range = windowHours !== null && windowHours < 24 ? '1D' : '7D';
  const points = usePriceHistory(coinId, { range }).data?.points ?? [];
  const startPrice = windowHours === null ? null : findWindowStartPrice(points, windowHours, now);
  const currentMove = calculatePercentChange(startPrice, priceUsd);

  return (
    <>
      <PresetField
        name="threshold"
        label={t('form.move.label')}
        suffix={describeCurrentValue('pct_move', currentMove)}
        presets={PRESET_PERCENTS.map((value) => ({
          value,
          label: formatThreshold('pct_move', value),
        }))}
      />
      <PresetField
        name="windowHours"
        label={t('form.window.label')}
        suffix={t('form.window.unit')}
        inputMode="numeric"
        presets={PRESET_WINDOW_HOURS.map((value) => ({ value, label: formatWindow(value) }))}
      />
      <AlreadyTrueNotice condition={condition} currentValue={currentMove} />
    </>
  );
}
