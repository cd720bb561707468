import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { toggleValue } from '@/domain/news-filter';
import { SENTIMENT_SIDES } from '@/domain/story';
import { SENTIMENT_APPEARANCES } from '../SentimentBadge';
import type { FilterControlProps } from './filter-control-props';

export function SentimentControl({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation('news');
  return (
    <Row wraps>
      {SENTIMENT_SIDES.map((side) => (
        <Chip
          key={side}
          role="checkbox"
          icon={SENTIMENT_APPEARANCES[side].icon}
          label={t(`sentiment.${side}`)}
          isSelected={filter.sentiments.includes(side)}
          onPress={() => onChange({ sentiments: toggleValue(filter.sentiments, side) })}
        />
      ))}
    </Row>
  );
}
