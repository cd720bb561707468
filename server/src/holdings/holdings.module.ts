import { Module } from '@nestjs/common';
import { PortfolioHistoryController } from './history/portfolio-history.controller.js';
import { PortfolioHistoryRepository } from './history/portfolio-history.repository.js';
import { PortfolioHistoryService } from './history/portfolio-history.service.js';
import { HoldingsController } from './holdings.controller.js';
import { HoldingsRepository } from './holdings.repository.js';
import { HoldingsService } from './holdings.service.js';

@Module({
  controllers: [HoldingsController, PortfolioHistoryController],
  providers: [
    HoldingsService,
    HoldingsRepository,
    PortfolioHistoryService,
    PortfolioHistoryRepository,
  ],
  exports: [HoldingsService],
})
export class HoldingsModule {}
