import { and, eq, type SQL } from 'drizzle-orm';
import { storyCoins } from '../stories/stories.tables.js';
import type { impactFailures, impactPredictions } from './impact.tables.js';

/** Builds the condition that joins `table` to `story_coins`. */
export function matchStoryCoin(
  table: typeof impactPredictions | typeof impactFailures,
): SQL | undefined {
  return and(eq(table.storyId, storyCoins.storyId), eq(table.coinId, storyCoins.coinId));
}
