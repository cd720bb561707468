import { Module } from '@nestjs/common';
import { BitcoinClosesRepository } from './bitcoin-closes.repository.js';
import { CycleIndexService } from './cycle-index.service.js';
import { FearGreedService } from './fear-greed.service.js';
import { IndicesController } from './indices.controller.js';
import { ReadingsRepository } from './readings.repository.js';
import { SentimentRepository } from './sentiment.repository.js';
import { SentimentService } from './sentiment.service.js';

@Module({
  controllers: [IndicesController],
  providers: [
    FearGreedService,
    CycleIndexService,
    SentimentService,
    BitcoinClosesRepository,
    ReadingsRepository,
    SentimentRepository,
  ],
})
export class IndicesModule {}
