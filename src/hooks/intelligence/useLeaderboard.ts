import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { LeaderboardEntry } from '@/services/api/schema';
import { usePolledQuery } from './usePolledQuery';

/** Both lists keep the server's order. */
export interface Leaderboard {
  entriesWithStories: LeaderboardEntry[];
  entriesWithoutStories: LeaderboardEntry[];
}

export function useLeaderboard(): UseQueryResult<Leaderboard> {
  const { api } = useRuntime();
  return usePolledQuery({
    queryKey: ['leaderboard'],
    queryFn: async () => {
      const { items } = await api.request('GET /leaderboard');
      return {
        entriesWithStories: items.filter((entry) => entry.storyCount > 0),
        entriesWithoutStories: items.filter((entry) => entry.storyCount === 0),
      };
    },
    isReady: ({ entriesWithStories }) => entriesWithStories.some((entry) => !entry.isLowData),
  });
}
