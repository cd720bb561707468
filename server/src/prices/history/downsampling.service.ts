import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInHour } from 'date-fns/constants';
import { CoinsRepository } from '../../coins/coins.repository.js';
import { JobRegistry } from '../../jobs/job-registry.js';
import { PricePointsRepository } from './price-points.repository.js';

const DOWNSAMPLING_INTERVAL_MS = millisecondsInHour;

@Injectable()
export class DownsamplingService implements OnModuleInit {
  constructor(
    private readonly coins: CoinsRepository,
    private readonly points: PricePointsRepository,
    private readonly jobs: JobRegistry,
  ) {}

  onModuleInit(): void {
    this.jobs.registerRecurringJob({
      name: 'downsample-prices',
      intervalMs: DOWNSAMPLING_INTERVAL_MS,
      run: (signal) => this.downsampleAllCoins(signal),
    });
  }

  private async downsampleAllCoins(signal: AbortSignal): Promise<void> {
    for (const { id } of await this.coins.listPrices()) {
      signal.throwIfAborted();
      await this.points.downsamplePoints(id, new Date());
    }
  }
}
