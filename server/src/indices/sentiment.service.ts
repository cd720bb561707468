import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '../api/api-error.js';
import { getSentimentLabel } from '../stories/curation/sentiment.js';
import { MIN_SENTIMENT_STORY_COUNT } from './coin-sentiment.query.js';
import type { CoinSentiment, LeaderboardEntry } from './indices.schemas.js';
import { type CoinSentimentRow, SentimentRepository } from './sentiment.repository.js';

const LEADERBOARD_MAX_RANK = 20;

@Injectable()
export class SentimentService {
  constructor(private readonly repository: SentimentRepository) {}

  async getCoinSentiment(coinId: string): Promise<CoinSentiment> {
    const row = await this.repository.findCoinSentiment(coinId, new Date());
    if (!row) {
      throw createNotFoundError('coin', coinId);
    }
    return toCoinSentiment(row);
  }

  async listLeaderboardEntries(): Promise<LeaderboardEntry[]> {
    const rows = await this.repository.listTopCoinSentiment(LEADERBOARD_MAX_RANK, new Date());
    const entries = rows.map(toCoinSentiment);
    const numberedEntries = entries.filter((entry) => !entry.isLowData);
    return entries.map((entry) => ({
      ...entry,
      position: entry.isLowData ? null : numberedEntries.indexOf(entry) + 1,
    }));
  }
}

function toCoinSentiment(row: CoinSentimentRow): CoinSentiment {
  return {
    ...row,
    label: row.meanScore === null ? null : getSentimentLabel(Number(row.meanScore)),
    isLowData: row.storyCount < MIN_SENTIMENT_STORY_COUNT,
  };
}
