import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Public } from '../auth/access.decorators.js';
import { type FiatRates, fiatRatesSchema } from './fiat-rates.schemas.js';
import { FiatRatesService } from './fiat-rates.service.js';

@Public()
@Controller('fiat-rates')
export class FiatRatesController {
  constructor(private readonly fiatRates: FiatRatesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: fiatRatesSchema })
  listFiatRates(): Promise<FiatRates> {
    return this.fiatRates.listRates();
  }
}
