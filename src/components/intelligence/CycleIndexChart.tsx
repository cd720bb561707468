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

  const formatReading = ({ value, phase }: CycleIndexReading): string =>
    t('cycle.reading', { value, phase: t(`cycle.phase.${phase}.name`) });

  return (
    <IndexChart
      label={t('cycle.chart', {
        startDate,
        first: formatReading(oldestReading),
        last: formatReading(current),
      })}
      hasSummary={false}
      points={unwrapCycleValues(toChartPoints(history))}
      formatValue={(value) => String(wrapCycleValue(value))}
      color={CYCLE_PHASE_COLORS[current.phase]}
      startCaption={startDate}
      endCaption={formatUtcDate(current.date)}
    />
  );
}
