import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { idSchema } from '../api/common.schemas.js';
import { createPageSchema, type Page } from '../api/pagination.js';
import {
  CurrentPrincipal,
  PremiumOnly,
  type Principal,
  Public,
} from '../auth/access.decorators.js';
import {
  type ExchangeFlows,
  exchangeFlowsSchema,
  type WhaleQuery,
  whaleQuerySchema,
  type WhaleTransfer,
  type WhaleTransferDetail,
  whaleTransferDetailSchema,
  whaleTransferSchema,
} from './whales.schemas.js';
import { WhalesService } from './whales.service.js';

@Controller('whales')
export class WhalesController {
  constructor(private readonly whales: WhalesService) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: createPageSchema(whaleTransferSchema) })
  listWhaleTransfers(
    @CurrentPrincipal() principal: Principal | null,
    @Query({ schema: whaleQuerySchema }) query: WhaleQuery,
  ): Promise<Page<WhaleTransfer>> {
    return principal?.isPremium
      ? this.whales.listTransfers(query)
      : this.whales.listRedactedTransfers(query);
  }

  @Get('flows')
  @PremiumOnly()
  @ApiOkResponse({ standardSchema: exchangeFlowsSchema })
  getExchangeFlows(): Promise<ExchangeFlows> {
    return this.whales.getExchangeFlows();
  }

  @Get(':id')
  @PremiumOnly()
  @ApiOkResponse({ standardSchema: whaleTransferDetailSchema })
  getWhaleTransfer(@Param('id', { schema: idSchema }) id: string): Promise<WhaleTransferDetail> {
    return this.whales.getTransfer(id);
  }
}
