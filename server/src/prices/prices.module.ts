import { Module } from '@nestjs/common';
import { CoinsModule } from '../coins/coins.module.js';
import { CatalogClient } from './catalog/catalog-client.js';
import { CatalogRepository } from './catalog/catalog.repository.js';
import { CatalogService } from './catalog/catalog.service.js';
import { CoinCatalogSource } from './catalog/coin-catalog-source.js';
import { ExchangeClient } from './exchange/exchange-client.js';
import { ExchangePairsRepository } from './exchange/exchange-pairs.repository.js';
import { ExchangePairsService } from './exchange/exchange-pairs.service.js';
import { ExchangeStreamService } from './exchange/exchange-stream.service.js';
import { PriceStreamSource } from './exchange/price-stream-source.js';
import { BackfillService } from './history/backfill.service.js';
import { BackfillsRepository } from './history/backfills.repository.js';
import { DownsamplingService } from './history/downsampling.service.js';
import { PriceHistoryController } from './history/price-history.controller.js';
import { PriceHistoryService } from './history/price-history.service.js';
import { PricePointsRepository } from './history/price-points.repository.js';
import { PricesRepository } from './prices.repository.js';
import { PricesService } from './prices.service.js';

@Module({
  imports: [CoinsModule],
  controllers: [PriceHistoryController],
  providers: [
    PricesService,
    PricesRepository,
    { provide: CoinCatalogSource, useClass: CatalogClient },
    CatalogService,
    CatalogRepository,
    { provide: PriceStreamSource, useClass: ExchangeClient },
    ExchangeStreamService,
    ExchangePairsService,
    ExchangePairsRepository,
    PriceHistoryService,
    PricePointsRepository,
    BackfillService,
    BackfillsRepository,
    DownsamplingService,
  ],
})
export class PricesModule {}
