import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Put,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { createListSchema, idSchema, type List } from '../api/common.schemas.js';
import {
  CurrentPrincipal,
  type Principal,
  ThrottleAsUnavailable,
} from '../auth/access.decorators.js';
import {
  type Holding,
  type HoldingInput,
  holdingInputSchema,
  holdingSchema,
  type HoldingUpdate,
  holdingUpdateSchema,
} from './holdings.schemas.js';
import { HoldingsService } from './holdings.service.js';

@Controller('holdings')
export class HoldingsController {
  constructor(private readonly holdings: HoldingsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: createListSchema(holdingSchema) })
  async listHoldings(@CurrentPrincipal() { userId }: Principal): Promise<List<Holding>> {
    return { items: await this.holdings.listHoldings(userId) };
  }

  @Post()
  @ThrottleAsUnavailable()
  @ApiCreatedResponse({ standardSchema: holdingSchema })
  createHolding(
    @CurrentPrincipal() { userId }: Principal,
    @Body({ schema: holdingInputSchema }) input: HoldingInput,
  ): Promise<Holding> {
    return this.holdings.createHolding(userId, input);
  }

  @Put(':id')
  @ThrottleAsUnavailable()
  @ApiOkResponse({ standardSchema: holdingSchema })
  updateHolding(
    @CurrentPrincipal() { userId }: Principal,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: holdingUpdateSchema }) update: HoldingUpdate,
  ): Promise<Holding> {
    return this.holdings.updateHolding(userId, { ...update, id });
  }

  @Delete(':id')
  @ThrottleAsUnavailable()
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteHolding(
    @CurrentPrincipal() { userId }: Principal,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.holdings.deleteHolding(userId, id);
  }
}
