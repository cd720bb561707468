import { Injectable, type OnModuleInit } from '@nestjs/common';
import { OnEvent } from '@nestjs/event-emitter';
import { type Database, InjectDatabase } from '../database/database.js';
import { enqueueJob, JobRegistry } from '../jobs/job-registry.js';
import { STORIES_STORED } from '../stories/stories.events.js';
import { PredictionService } from './prediction.service.js';

const PREDICTION_JOB_NAME = 'predict-impact';
const PREDICTION_INTERVAL_MS = 5000;
const OBSERVATION_INTERVAL_MS = 5000;
const MAGNITUDE_INTERVAL_MS = 60_000;

@Injectable()
export class ImpactJobs implements OnModuleInit {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly jobs: JobRegistry,
    private readonly predictions: PredictionService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: PREDICTION_JOB_NAME,
      intervalMs: PREDICTION_INTERVAL_MS,
      run: (signal) => this.predictions.makeMissingPredictions(signal),
    });
    this.jobs.registerRecurringJob({
      name: 'observe-impact',
      intervalMs: OBSERVATION_INTERVAL_MS,
      run: () => this.predictions.recordObservedChanges(),
    });
    // Covers a story that lost a coin, and a crash between a prediction and its story's update.
    this.jobs.registerRecurringJob({
      name: 'update-story-magnitudes',
      intervalMs: MAGNITUDE_INTERVAL_MS,
      run: () => this.predictions.updateStoryMagnitudes(),
    });
  }

  /** Queues an extra run, so that ingestion never waits for the predictor. */
  @OnEvent(STORIES_STORED)
  async enqueuePredictionJob(): Promise<void> {
    await enqueueJob(this.database, PREDICTION_JOB_NAME, {});
  }
}
