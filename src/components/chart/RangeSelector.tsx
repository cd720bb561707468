import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ChartRange } from '@/services/api/schema';

const CHART_RANGES: ChartRange[] = ['1D', '7D', '30D', '1Y'];

interface RangeSelectorProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeSelector(props: RangeSelectorProps): ReactNode {
  const { t } = useTranslation();
  const options = CHART_RANGES.map((range) => ({ value: range, label: t(`range.${range}`) }));
  return <SegmentedControl label={t('range.label')} options={options} {...props} />;
}
