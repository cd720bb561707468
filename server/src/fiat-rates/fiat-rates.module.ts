import { Module } from '@nestjs/common';
import { FiatRatesController } from './fiat-rates.controller.js';
import { FiatRatesRepository } from './fiat-rates.repository.js';
import { FiatRatesService } from './fiat-rates.service.js';

@Module({
  controllers: [FiatRatesController],
  providers: [FiatRatesService, FiatRatesRepository],
})
export class FiatRatesModule {}
