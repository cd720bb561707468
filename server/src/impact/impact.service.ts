import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { ApiError, createNotFoundError } from '../api/api-error.js';
import { FLAT_BELOW_PCT, HIGH_FROM_PCT, MEDIUM_FROM_PCT } from './impact-bands.js';
import { ImpactRepository } from './impact.repository.js';
import type { ImpactPrediction, StoryImpact, TrackRecord } from './impact.schemas.js';
import type { ImpactPredictionRow } from './impact.tables.js';
import { isPredictionPending } from './retry-policy.js';
import { calculateTrackRecord, TRACK_RECORD_WINDOW_DAYS } from './track-record.js';

const MAGNITUDE_BANDS = {
  low: { minPct: 0, maxPct: MEDIUM_FROM_PCT },
  medium: { minPct: MEDIUM_FROM_PCT, maxPct: HIGH_FROM_PCT },
  high: { minPct: HIGH_FROM_PCT, maxPct: null },
};

@Injectable()
export class ImpactService {
  constructor(private readonly repository: ImpactRepository) {}

  /** Throws `impact_unavailable` when the estimate of every coin of the story failed. */
  async getStoryImpact(storyId: string): Promise<StoryImpact> {
    const publishedAt = await this.repository.findPublicationTime(storyId);
    if (!publishedAt) {
      throw createNotFoundError('story', storyId);
    }
    const rows = await this.repository.listCoinImpacts(storyId);
    const unpredictedRows = rows.filter((row) => row.prediction === null);
    const failedRows = unpredictedRows.filter(
      (row) => !isPredictionPending(publishedAt, row.failure, new Date()),
    );
    if (rows.length > 0 && failedRows.length === rows.length) {
      throw new ApiError('impact_unavailable', `No estimate could be made for story ${storyId}`);
    }
    return {
      status: failedRows.length < unpredictedRows.length ? 'pending' : 'ready',
      items: rows.flatMap((row) => row.prediction ?? []).map(toImpactPrediction),
      unavailableCoinIds: failedRows.map((row) => row.coinId),
      magnitudeBands: MAGNITUDE_BANDS,
      flatBelowPct: FLAT_BELOW_PCT,
    };
  }

  async getTrackRecord(): Promise<TrackRecord> {
    const windowStart = subDays(new Date(), TRACK_RECORD_WINDOW_DAYS);
    return calculateTrackRecord(await this.repository.listOutcomeGroups(windowStart));
  }
}

function toImpactPrediction(row: ImpactPredictionRow): ImpactPrediction {
  return {
    ...row,
    publishedAt: row.publishedAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}
