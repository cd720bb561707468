import { Injectable } from '@nestjs/common';
import type { Database } from '../../database/database.js';
import { MIN_SENTIMENT_STORY_COUNT } from '../../indices/coin-sentiment.query.js';
import type { Alert, AlertCondition } from '../alerts.schemas.js';
import type { AlertType } from '../alerts.tables.js';
import type { Reading, Series } from './reading.js';
import { ReadingsRepository } from './readings.repository.js';

export type CurrentInput = Pick<Alert, 'currentValue' | 'storyCount'>;

/** Supplies the same values to evaluation and to the alert list. */
@Injectable()
export class ReadingsService {
  constructor(private readonly repository: ReadingsRepository) {}

  /** Returns the current reading of each of `series` that has one. */
  async listReadings(
    type: AlertType,
    series: Series[],
    now: Date,
    database: Database,
  ): Promise<Reading[]> {
    switch (type) {
      case 'price_level':
        return this.repository.listPrices(getCoinIds(series), now, database);
      case 'pct_move':
        return this.repository.listPercentMoves(series, now, database);
      case 'coin_sentiment':
        return this.listSentimentReadings(getCoinIds(series), now, database);
      case 'fear_greed':
        return this.repository.listFearGreed(now, database);
      default:
        return [];
    }
  }

  /** Reads the inputs of `conditions`, type by type, and returns a lookup function. */
  async loadCurrentInputs(
    conditions: AlertCondition[],
    database: Database,
  ): Promise<(condition: AlertCondition) => CurrentInput> {
    const now = new Date();
    const readingsByType = new Map<AlertType, Reading[]>();
    for (const type of new Set(conditions.map((condition) => condition.type))) {
      const series = conditions.filter((condition) => condition.type === type);
      readingsByType.set(type, await this.listReadings(type, series, now, database));
    }
    const sentiments = readingsByType.has('coin_sentiment')
      ? await this.repository.listSentiments(getCoinIds(conditions), now, database)
      : [];

    return ({ type, coinId, windowHours }) => {
      const reading = readingsByType
        .get(type)
        ?.find((candidate) => candidate.coinId === coinId && candidate.windowHours === windowHours);
      const storyCount =
        sentiments.find((candidate) => candidate.coinId === coinId)?.storyCount ?? 0;
      return {
        currentValue: reading?.value ?? null,
        storyCount: type === 'coin_sentiment' ? storyCount : null,
      };
    };
  }

  async getCurrentInput(condition: AlertCondition, database: Database): Promise<CurrentInput> {
    const getInput = await this.loadCurrentInputs([condition], database);
    return getInput(condition);
  }

  private async listSentimentReadings(
    coinIds: string[],
    now: Date,
    database: Database,
  ): Promise<Reading[]> {
    const sentiments = await this.repository.listSentiments(coinIds, now, database);
    return sentiments
      .filter(({ storyCount }) => storyCount >= MIN_SENTIMENT_STORY_COUNT)
      .map(({ coinId, meanScore }) => ({
        coinId,
        windowHours: null,
        value: meanScore,
        observedAt: now.toISOString(),
      }));
  }
}

function getCoinIds(series: Series[]): string[] {
  return series.flatMap(({ coinId }) => coinId ?? []);
}
