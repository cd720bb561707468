import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { createListSchema, idSchema, type List } from '../api/common.schemas.js';
import { CurrentPrincipal, type Principal } from '../auth/access.decorators.js';
import {
  type WatchItem,
  type WatchItemInput,
  watchItemInputSchema,
  watchItemSchema,
} from './watchlist.schemas.js';
import { WatchlistService } from './watchlist.service.js';

@Controller('watch')
export class WatchlistController {
  constructor(private readonly watchlist: WatchlistService) {}

  @Get()
  @ApiOkResponse({ standardSchema: createListSchema(watchItemSchema) })
  async listWatchItems(@CurrentPrincipal() { userId }: Principal): Promise<List<WatchItem>> {
    return { items: await this.watchlist.listItems(userId) };
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: watchItemSchema })
  addWatchItem(
    @CurrentPrincipal() { userId }: Principal,
    @Body({ schema: watchItemInputSchema }) input: WatchItemInput,
  ): Promise<WatchItem> {
    return this.watchlist.addItem(userId, input);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  removeWatchItem(
    @CurrentPrincipal() { userId }: Principal,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.watchlist.removeItem(userId, id);
  }
}
