import type { LeaderboardEntry } from '@/services/api/schema';

export const MIN_PREVIEW_ROW_COUNT = 4;
const MAX_PREVIEW_ROW_COUNT = 8;
const LAST_PREVIEW_POSITION = 3;

/** Low-data coins often have the most extreme scores, so the preview extends to the third position. */
export function countPreviewRows(entries: Pick<LeaderboardEntry, 'position'>[]): number {
  const rowCount = entries.findIndex((entry) => entry.position === LAST_PREVIEW_POSITION) + 1;
  return Math.min(Math.max(rowCount, MIN_PREVIEW_ROW_COUNT), MAX_PREVIEW_ROW_COUNT);
}
