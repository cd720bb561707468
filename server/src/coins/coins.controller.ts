import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { coinIdSchema } from '../api/common.schemas.js';
import { CacheSession, Public } from '../auth/access.decorators.js';
import { CoinListCache } from './coin-list-cache.js';
import { CoinLogosService } from './coin-logos.service.js';
import {
  type CoinList,
  type CoinListQuery,
  coinListQuerySchema,
  coinListSchema,
} from './coins.schemas.js';
import { CoinsService } from './coins.service.js';

const LOGO_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

@Public()
@CacheSession()
@Controller('coins')
export class CoinsController {
  constructor(
    private readonly coins: CoinsService,
    private readonly listCache: CoinListCache,
    private readonly logos: CoinLogosService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: coinListSchema })
  async listCoins(
    @Query({ schema: coinListQuerySchema }) { ids }: CoinListQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<CoinList | Buffer> {
    if (ids !== undefined) {
      return this.coins.listCoinsByIds(ids);
    }
    const { json, gzippedJson } = await this.listCache.getBody();
    reply.type('application/json; charset=utf-8').header('Vary', 'Accept-Encoding');
    if (!reply.request.headers['accept-encoding']?.includes('gzip')) {
      return json;
    }
    reply.header('Content-Encoding', 'gzip');
    return gzippedJson;
  }

  @Get(':id/logo')
  @ApiOkResponse({ content: { 'image/*': { schema: { type: 'string', format: 'binary' } } } })
  async getCoinLogo(
    @Param('id', { schema: coinIdSchema }) id: string,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const { contentType, bytes } = await this.logos.getLogo(id);
    reply.type(contentType).headers({
      'Cache-Control': `public, max-age=${LOGO_MAX_AGE_SECONDS}`,
      'Cross-Origin-Resource-Policy': 'cross-origin',
      'X-Content-Type-Options': 'nosniff',
    });
    return bytes;
  }
}
