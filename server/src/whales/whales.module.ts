import { Module } from '@nestjs/common';
import { BlockPricesRepository } from './scanner/block-prices.repository.js';
import { BlockPricingService } from './scanner/block-pricing.service.js';
import { ScannerJobs } from './scanner/scanner.jobs.js';
import { ScannerRepository } from './scanner/scanner.repository.js';
import { ScannerService } from './scanner/scanner.service.js';
import { WhalesController } from './whales.controller.js';
import { WhalesRepository } from './whales.repository.js';
import { WhalesService } from './whales.service.js';

@Module({
  controllers: [WhalesController],
  providers: [
    WhalesService,
    WhalesRepository,
    ScannerJobs,
    ScannerService,
    ScannerRepository,
    BlockPricingService,
    BlockPricesRepository,
  ],
})
export class WhalesModule {}
