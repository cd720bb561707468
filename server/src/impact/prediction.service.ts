import { Inject, Injectable, Logger } from '@nestjs/common';
import { subDays, subMilliseconds } from 'date-fns';
import PQueue from 'p-queue';
import { firstValueFrom, from, timeout } from 'rxjs';
import { BroadcastService } from '../database/broadcast.service.js';
import { StoryImpactRepository } from '../stories/story-impact.repository.js';
import { IMPACT_PREDICTOR, type ImpactInput, type ImpactPredictor } from './impact-predictor.js';
import { type ImpactEstimate, impactEstimateSchema } from './impact.schemas.js';
import type { ImpactFailureRow } from './impact.tables.js';
import {
  type PredictionCandidate,
  PredictionInputsRepository,
} from './prediction-inputs.repository.js';
import { PredictionsRepository } from './predictions.repository.js';
import { getRetryTime, MAX_STORY_AGE_MS } from './retry-policy.js';

const BATCH_SIZE = 50;
const CONCURRENCY = 4;
const PREDICTOR_TIMEOUT_MS = 2000;
const CONFIDENCE_DECIMAL_PLACES = 2;

/** Older price history is too sparse to measure a change over hours. */
const OBSERVATION_WINDOW_DAYS = 30;

@Injectable()
export class PredictionService {
  private readonly logger = new Logger(PredictionService.name);

  constructor(
    @Inject(IMPACT_PREDICTOR) private readonly predictor: ImpactPredictor,
    private readonly inputs: PredictionInputsRepository,
    private readonly predictions: PredictionsRepository,
    private readonly storyImpacts: StoryImpactRepository,
    private readonly broadcast: BroadcastService,
  ) {}

  async makeMissingPredictions(signal: AbortSignal): Promise<void> {
    // With a fixed time, a candidate that fails during this run is not listed again by it.
    const startedAt = new Date();
    const queue = new PQueue({ concurrency: CONCURRENCY });
    while (!signal.aborted) {
      const candidates = await this.inputs.listCandidates(startedAt, BATCH_SIZE);
      if (candidates.length === 0) {
        return;
      }
      await queue.addAll(candidates.map((candidate) => () => this.makePrediction(candidate)));
      await this.updateStoryMagnitudes();
    }
  }

  async updateStoryMagnitudes(): Promise<void> {
    const publishedAfter = subMilliseconds(new Date(), MAX_STORY_AGE_MS);
    const changes = await this.predictions.listChangedMagnitudes(publishedAfter);
    for (const { storyId, magnitude } of changes) {
      await this.storyImpacts.saveImpactMagnitude(storyId, magnitude);
    }
    if (changes.length > 0) {
      await this.broadcast.publish('stories');
    }
  }

  async recordObservedChanges(): Promise<void> {
    await this.predictions.saveObservedChanges(subDays(new Date(), OBSERVATION_WINDOW_DAYS));
  }

  private async makePrediction(candidate: PredictionCandidate): Promise<void> {
    const { storyId, coinId, publishedAt } = candidate;
    const hourlyPrices = await this.inputs.findHourlyPrices(coinId, publishedAt);
    if (!hourlyPrices) {
      return this.recordFailure(candidate, 'missing_history');
    }
    const estimate = await this.runPredictor({ ...candidate, hourlyPrices });
    if (!estimate) {
      return this.recordFailure(candidate, 'predictor_error');
    }
    await this.predictions.insertPrediction({
      ...estimate,
      storyId,
      coinId,
      publishedAt,
      confidence: estimate.confidence.toFixed(CONFIDENCE_DECIMAL_PLACES),
      createdAt: new Date(),
    });
  }

  /** Returns null when the predictor throws, times out or returns an invalid estimate. */
  private async runPredictor(input: ImpactInput): Promise<ImpactEstimate | null> {
    try {
      const result = from(this.predictor.predictImpact(input)).pipe(timeout(PREDICTOR_TIMEOUT_MS));
      return impactEstimateSchema.parse(await firstValueFrom(result));
    } catch (error) {
      this.logger.warn({ message: 'Impact predictor failed', error });
      return null;
    }
  }

  private async recordFailure(
    candidate: PredictionCandidate,
    cause: ImpactFailureRow['cause'],
  ): Promise<void> {
    const { storyId, coinId } = candidate;
    const now = new Date();
    const firstFailedAt = candidate.firstFailedAt ?? now;
    const retryAt = getRetryTime(firstFailedAt, now);
    await this.predictions.saveFailure({ storyId, coinId, cause, firstFailedAt, retryAt });
  }
}
