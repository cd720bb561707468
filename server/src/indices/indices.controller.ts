import { Controller, Get, Param } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { coinIdSchema, createListSchema, type List } from '../api/common.schemas.js';
import { PremiumOnly, Public } from '../auth/access.decorators.js';
import { CycleIndexService } from './cycle-index.service.js';
import { FearGreedService } from './fear-greed.service.js';
import {
  type CoinSentiment,
  coinSentimentSchema,
  type CycleIndex,
  cycleIndexSchema,
  type FearGreed,
  fearGreedSchema,
  type LeaderboardEntry,
  leaderboardEntrySchema,
} from './indices.schemas.js';
import { SentimentService } from './sentiment.service.js';

@Controller()
export class IndicesController {
  constructor(
    private readonly fearGreed: FearGreedService,
    private readonly cycleIndex: CycleIndexService,
    private readonly sentiment: SentimentService,
  ) {}

  @Get('fear-greed')
  @Public()
  @ApiOkResponse({ standardSchema: fearGreedSchema })
  getFearGreed(): Promise<FearGreed> {
    return this.fearGreed.getFearGreed();
  }

  @Get('cycle-index')
  @PremiumOnly()
  @ApiOkResponse({ standardSchema: cycleIndexSchema })
  getCycleIndex(): Promise<CycleIndex> {
    return this.cycleIndex.getCycleIndex();
  }

  @Get('leaderboard')
  @Public()
  @ApiOkResponse({ standardSchema: createListSchema(leaderboardEntrySchema) })
  async getLeaderboard(): Promise<List<LeaderboardEntry>> {
    return { items: await this.sentiment.listLeaderboardEntries() };
  }

  @Get('coins/:id/sentiment')
  @Public()
  @ApiOkResponse({ standardSchema: coinSentimentSchema })
  getCoinSentiment(@Param('id', { schema: coinIdSchema }) id: string): Promise<CoinSentiment> {
    return this.sentiment.getCoinSentiment(id);
  }
}
