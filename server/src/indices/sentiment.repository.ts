import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { and, avg, count, eq, gte, lt, lte, type SQL, sql } from 'drizzle-orm';
import { coins } from '../coins/coins.tables.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { getOnlyRow } from '../database/rows.js';
import { feedStates } from '../stories/feeds/feeds.tables.js';
import { stories } from '../stories/stories.tables.js';
import { selectCoinSentiment, SENTIMENT_WINDOW_HOURS } from './coin-sentiment.query.js';

interface MeanSentiment {
  meanScore: string | null;
  storyCount: number;
}

export interface CoinSentimentRow extends MeanSentiment {
  coinId: string;
  symbol: string;
  name: string;
}

@Injectable()
export class SentimentRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async findCoinSentiment(coinId: string, time: Date): Promise<CoinSentimentRow | undefined> {
    const [row] = await this.listCoinSentiment(eq(coins.id, coinId), time);
    return row;
  }

  /** Orders by mean score, then by rank. Coins without stories come last. */
  listTopCoinSentiment(maxRank: number, time: Date): Promise<CoinSentimentRow[]> {
    return this.listCoinSentiment(lte(coins.rank, maxRank), time);
  }

  /** Averages every story of the 24 hours before `time`, tagged or not. */
  async getMarketSentiment(time: Date): Promise<MeanSentiment> {
    const windowStart = subHours(time, SENTIMENT_WINDOW_HOURS);
    const rows = await this.database
      .select({ meanScore: avg(stories.sentimentScore), storyCount: count() })
      .from(stories)
      .where(and(gte(stories.publishedAt, windowStart), lt(stories.publishedAt, time)));
    return getOnlyRow(rows);
  }

  /** Counts the feeds that have been polled and have no poll outstanding from before `time`. */
  async countFeedsPolledUntil(time: Date): Promise<number> {
    return this.database.$count(feedStates, gte(feedStates.nextPollAt, time));
  }

  private listCoinSentiment(coinFilter: SQL, time: Date): Promise<CoinSentimentRow[]> {
    const sentiment = selectCoinSentiment(this.database, time);
    return this.database
      .select({
        coinId: coins.id,
        symbol: coins.symbol,
        name: coins.name,
        meanScore: sentiment.meanScore,
        storyCount: sql<number>`coalesce(${sentiment.storyCount}, 0)`,
      })
      .from(coins)
      .leftJoin(sentiment, eq(sentiment.coinId, coins.id))
      .where(coinFilter)
      .orderBy(sql`${sentiment.meanScore} DESC NULLS LAST`, coins.rank);
  }
}
