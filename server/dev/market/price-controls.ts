import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeUpstream } from '../upstream-server.js';
import type { FakeExchange } from './fake-exchange.js';
import type { SampleMarket } from './sample-market.js';

const CONNECTION_TIMEOUT_MS = 30_000;

const paramsSchema = z.object({ coinId: z.string() });
const pinSchema = z.object({ priceUsd: z.coerce.number().positive() });

/** Pins and unpins prices. An exchange-listed coin changes at once, any other at the next poll. */
export class PriceControls implements FakeUpstream {
  constructor(
    private readonly market: SampleMarket,
    private readonly exchange: FakeExchange,
  ) {}

  getEnvironment(): Record<string, string> {
    return {};
  }

  registerRoutes(server: FastifyInstance): void {
    server.put('/controls/prices/:coinId', async (request, reply) => {
      const coin = this.market.getCoin(paramsSchema.parse(request.params).coinId);
      const { priceUsd } = pinSchema.parse(request.body);
      // The server matches pairs to coins on the first frame, which must agree with the catalog.
      await this.exchange.waitForConnection(AbortSignal.timeout(CONNECTION_TIMEOUT_MS));
      this.market.pinPrice(coin.id, priceUsd);
      this.exchange.sendCurrentTickers();
      return reply.code(204).send();
    });

    server.delete('/controls/prices/:coinId', (request, reply) => {
      this.market.unpinPrice(paramsSchema.parse(request.params).coinId);
      return reply.code(204).send();
    });
  }
}
