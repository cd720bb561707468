import { Module } from '@nestjs/common';
import { HoldingsController } from './holdings.controller.js';
import { HoldingsRepository } from './holdings.repository.js';
import { HoldingsService } from './holdings.service.js';

@Module({
  controllers: [HoldingsController],
  providers: [HoldingsService, HoldingsRepository],
  exports: [HoldingsService],
})
export class HoldingsModule {}
