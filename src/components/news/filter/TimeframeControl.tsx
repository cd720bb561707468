import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { hasSearchText } from '@/domain/news-filter';
import type { StoryTimeframe } from '@/services/api/schema';
import type { FilterControlProps } from './filter-control-props';

const TIMEFRAMES: StoryTimeframe[] = ['1h', '24h', '7d'];

/** A search covers every stored story, so it has no timeframe to choose. */
export function TimeframeControl({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation('news');
  if (hasSearchText(filter)) {
    return (
      <Row gap="xxs">
        <Icon icon={CalendarRange} size={14} color="textMuted" />
        <Text font="medium" color="textMuted">
          {t('search.allDates')}
        </Text>
      </Row>
    );
  }
  return (
    <SegmentedControl
      label={t('filter.timeframe')}
      options={TIMEFRAMES.map((value) => ({ value, label: t(`timeframe.${value}`) }))}
      value={filter.timeframe}
      onChange={(timeframe) => onChange({ timeframe })}
    />
  );
}
