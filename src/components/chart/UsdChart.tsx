import type { ReactNode } from 'react';
import { useDisplayCurrency } from '@/hooks/market/useDisplayCurrency';
import { getServerNow } from '@/stores/connection-store';
import { formatDayAndTime } from '@/utils/format-date';
import type { MoneyFormat } from '@/utils/format-money';
import type { ChartFormatters } from './ChartCursor';
import { LineChart, type LineChartProps } from './LineChart';

export interface UsdChartProps
  extends Omit<LineChartProps, keyof ChartFormatters>, Partial<ChartFormatters> {
  precision?: MoneyFormat['precision'];
}

/** A chart of USD values that is labelled in the display currency. */
export function UsdChart({
  precision,
  formatTime = (time) => formatDayAndTime(time, getServerNow()),
  ...props
}: UsdChartProps): ReactNode {
  const { formatUsd } = useDisplayCurrency();
  return (
    <LineChart
      formatValue={(value) => formatUsd(value, { precision })}
      formatTime={formatTime}
      {...props}
    />
  );
}
