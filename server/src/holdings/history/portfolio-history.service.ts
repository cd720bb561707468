import { Injectable } from '@nestjs/common';
import type { ChartRange } from '../../prices/history/price-history.schemas.js';
import { PortfolioHistoryRepository } from './portfolio-history.repository.js';
import type { PortfolioHistory } from './portfolio-history.schemas.js';
import { buildSamplingPlan } from './sampling-plan.js';

@Injectable()
export class PortfolioHistoryService {
  constructor(private readonly repository: PortfolioHistoryRepository) {}

  async getHistory(userId: string, range: ChartRange): Promise<PortfolioHistory> {
    const samples = await this.repository.listSamples(userId, buildSamplingPlan(range, new Date()));
    return {
      items: samples.map(({ ts, valueUsd }) => ({ ts: new Date(ts).toISOString(), valueUsd })),
      isPartial: samples.some((sample) => sample.isPartial),
    };
  }
}
