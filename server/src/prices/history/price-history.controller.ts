import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { coinIdSchema } from '../../api/common.schemas.js';
import { Public } from '../../auth/access.decorators.js';
import {
  type PriceHistory,
  type PriceHistoryQuery,
  priceHistoryQuerySchema,
  priceHistorySchema,
} from './price-history.schemas.js';
import { PriceHistoryService } from './price-history.service.js';

@Public()
@Controller('coins/:id/history')
export class PriceHistoryController {
  constructor(private readonly history: PriceHistoryService) {}

  @Get()
  @ApiOkResponse({ standardSchema: priceHistorySchema })
  getPriceHistory(
    @Param('id', { schema: coinIdSchema }) id: string,
    @Query({ schema: priceHistoryQuerySchema }) query: PriceHistoryQuery,
  ): Promise<PriceHistory> {
    return this.history.getHistory(id, query);
  }
}
