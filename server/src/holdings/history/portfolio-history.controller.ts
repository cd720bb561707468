import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal } from '../../auth/access.decorators.js';
import {
  type PortfolioHistory,
  type PortfolioHistoryQuery,
  portfolioHistoryQuerySchema,
  portfolioHistorySchema,
} from './portfolio-history.schemas.js';
import { PortfolioHistoryService } from './portfolio-history.service.js';

@Controller('portfolio/history')
export class PortfolioHistoryController {
  constructor(private readonly history: PortfolioHistoryService) {}

  @Get()
  @ApiOkResponse({ standardSchema: portfolioHistorySchema })
  getPortfolioHistory(
    @CurrentPrincipal() { userId }: Principal,
    @Query({ schema: portfolioHistoryQuerySchema }) { range }: PortfolioHistoryQuery,
  ): Promise<PortfolioHistory> {
    return this.history.getHistory(userId, range);
  }
}
