import type { QueryKey } from '@tanstack/react-query';
import { getUserQueryPrefix } from '../query/query-client';

export function getHoldingsQueryKey(userId: string | null): QueryKey {
  return [...getUserQueryPrefix(userId), 'holdings'];
}

/** The prefix of the history query of every range. */
export function getPortfolioHistoryQueryPrefix(userId: string | null): QueryKey {
  return [...getUserQueryPrefix(userId), 'portfolio-history'];
}
