import { Module } from '@nestjs/common';
import { BitcoinClosesRepository } from './bitcoin-closes.repository.js';
import { CycleIndexService } from './cycle-index.service.js';
import { FearGreedService } from './fear-greed.service.js';
import { IndexReadingsRepository } from './index-readings.repository.js';
import { IndicesController } from './indices.controller.js';
import { SentimentRepository } from './sentiment.repository.js';
import { SentimentService } from './sentiment.service.js';

@Module({
  controllers: [IndicesController],
  providers: [
    FearGreedService,
    CycleIndexService,
    SentimentService,
    BitcoinClosesRepository,
    IndexReadingsRepository,
    SentimentRepository,
  ],
})
export class IndicesModule {}
