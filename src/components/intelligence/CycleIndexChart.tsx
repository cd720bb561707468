import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toChartPoints, unwrapCycleValues, wrapCycleValue } from '@/domain/indices';
import type { CycleIndexReading } from '@/services/api/schema';
import { formatUtcDate } from '@/utils/format-date';
import { CYCLE_PHASE_COLORS } from './index-colors';
import { IndexChart } from './IndexChart';

interface CycleIndexChartProps {
  current: CycleIndexReading;
  history: CycleIndexReading[];
}

export function CycleIndexChart({ current, history }: CycleIndexChartProps): ReactNode {
  const { t } = useTranslation('intelligence');
  const [oldestReading = current] = history;
  const startDate = formatUtcDate(oldestReading.date);

  const formatValue = (chartValue: number): string => {
    const value = wrapCycleValue(chartValue);
    const { phase } = history.find((reading) => reading.value === value) ?? current;
    return t('cycle.reading', { value, phase: t(`cycle.phase.${phase}.name`) });
  };

  return (
    <IndexChart
      label={t('cycle.chart', {
        startDate,
        first: formatValue(oldestReading.value),
        last: formatValue(current.value),
      })}
      hasSummary={false}
      points={unwrapCycleValues(toChartPoints(history))}
      formatValue={formatValue}
      color={CYCLE_PHASE_COLORS[current.phase]}
      height={48}
      startCaption={startDate}
      endCaption={formatUtcDate(current.date)}
    />
  );
}
