import { millisecondsInDay } from 'date-fns/constants';
import type { ChartRange, Story } from '@/services/api/schema';
import type { Period } from './period';

const RANGE_DAY_COUNTS: Record<ChartRange, number> = { '1D': 1, '7D': 7, '30D': 30, '1Y': 365 };
const PERIOD_COUNT = 6;

/** Splits the range that ends at `now` into periods that do not overlap, the oldest first. */
export function splitChartRange(range: ChartRange, now: number): Period[] {
  const periodMs = (RANGE_DAY_COUNTS[range] * millisecondsInDay) / PERIOD_COUNT;
  return Array.from({ length: PERIOD_COUNT }, (_, index) => {
    const startTime = now - (PERIOD_COUNT - index) * periodMs;
    return {
      from: new Date(startTime + 1).toISOString(),
      to: new Date(startTime + periodMs).toISOString(),
    };
  });
}

/** Prefers a breaking story, then the one with the most sources, then the first of `stories`. */
export function findTopStory(stories: Story[]): Story | undefined {
  const [topStory] = [...stories].sort(
    (left, right) =>
      Number(right.breaking) - Number(left.breaking) || right.sourceCount - left.sourceCount,
  );
  return topStory;
}
