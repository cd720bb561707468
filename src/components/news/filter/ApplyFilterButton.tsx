import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { NewsFilter } from '@/domain/news-filter';
import { useStoryCount } from '@/hooks/news/useStoryCount';

interface ApplyFilterButtonProps {
  filter: NewsFilter;
  onPress: () => void;
}

/** Says how many stories match `filter`, once that is known. */
export function ApplyFilterButton({ filter, onPress }: ApplyFilterButtonProps): ReactNode {
  const { t } = useTranslation('news');
  const storyCount = useStoryCount(filter);
  if (storyCount === undefined) {
    return <Button label={t('filter.applyUncounted')} onPress={onPress} />;
  }
  const { count, isCapped } = storyCount;
  return (
    <Button
      label={t(isCapped ? 'filter.applyCapped' : 'filter.apply', { count })}
      onPress={onPress}
    />
  );
}
