import { Module } from '@nestjs/common';
import { CoinsModule } from '../coins/coins.module.js';
import { PriceHistoryController } from './history/price-history.controller.js';
import { PriceHistoryService } from './history/price-history.service.js';
import { PricePointsRepository } from './history/price-points.repository.js';

@Module({
  imports: [CoinsModule],
  controllers: [PriceHistoryController],
  providers: [PriceHistoryService, PricePointsRepository],
})
export class PricesModule {}
