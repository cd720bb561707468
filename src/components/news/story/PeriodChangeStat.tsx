import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PercentChange } from '@/components/ui/PercentChange';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { type ChangePeriod, getRemainingMs } from '@/domain/story-prices';
import { formatDuration } from '@/utils/format-date';

interface PeriodChangeStatProps {
  period: ChangePeriod;
  percent: string | null | undefined;
  storyAgeMs: number;
  isLoading: boolean;
}

/** The price change over `period` or, until that ends, the time remaining. */
export function PeriodChangeStat({
  period,
  percent = null,
  storyAgeMs,
  isLoading,
}: PeriodChangeStatProps): ReactNode {
  const { t } = useTranslation('news');
  const label = t(`story.after.${period}`);
  const remainingMs = getRemainingMs(period, storyAgeMs);
  if (remainingMs > 0) {
    return (
      <Stat label={label}>
        <Text font="medium" color="textMuted">
          {t('story.remaining', { duration: formatDuration(remainingMs) })}
        </Text>
      </Stat>
    );
  }
  return (
    <Stat label={label}>
      {isLoading ? (
        <SkeletonBlock width={56} height={20} />
      ) : (
        <PercentChange size="sm" percent={percent} />
      )}
    </Stat>
  );
}
