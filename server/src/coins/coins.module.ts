import { Module } from '@nestjs/common';
import { CoinListCache } from './coin-list-cache.js';
import { CoinLogosService } from './coin-logos.service.js';
import { CoinsController } from './coins.controller.js';
import { CoinsRepository } from './coins.repository.js';
import { CoinsService } from './coins.service.js';

@Module({
  controllers: [CoinsController],
  providers: [CoinsService, CoinsRepository, CoinListCache, CoinLogosService],
  exports: [CoinsRepository],
})
export class CoinsModule {}
