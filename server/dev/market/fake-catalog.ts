import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { FakeUpstream } from '../upstream-server.js';
import type { SampleCoin } from './sample-coins.js';
import type { SampleMarket } from './sample-market.js';

const PATH_PREFIX = '/catalog';
const MAX_HOURLY_CHART_DAYS = 90;

const require = createRequire(import.meta.url);

const marketsQuerySchema = z.object({
  page: z.coerce.number().int().positive(),
  per_page: z.coerce.number().int().max(250),
  ids: z.string().optional(),
});
const chartQuerySchema = z.object({ days: z.coerce.number().positive().max(365) });
const coinParamsSchema = z.object({ id: z.string() });

/** Serves the sample market in the coin catalog's format. */
export class FakeCatalog implements FakeUpstream {
  /** Coins that are served only when they are requested by id. */
  readonly unrankedIds = new Set<string>();
  /** Fields that replace those of a coin's row, by coin id. */
  readonly rowOverrides = new Map<string, object>();

  constructor(private readonly market: SampleMarket) {}

  getEnvironment(baseUrl: string): Record<string, string> {
    return {
      COIN_CATALOG_URL: baseUrl + PATH_PREFIX,
      COIN_CATALOG_REQUESTS_PER_MINUTE: '60000',
    };
  }

  registerRoutes(server: FastifyInstance): void {
    server.get(`${PATH_PREFIX}/coins/markets`, (request) => {
      const { page, per_page: pageSize, ids } = marketsQuerySchema.parse(request.query);
      return this.market.coins
        .filter(({ id }) => ids?.split(',').includes(id) ?? !this.unrankedIds.has(id))
        .slice((page - 1) * pageSize, page * pageSize)
        .map((coin) => this.buildMarketRow(coin, `http://${request.host}`));
    });

    server.get(`${PATH_PREFIX}/coins/:id/market_chart`, (request) => {
      const { id } = coinParamsSchema.parse(request.params);
      const { days } = chartQuerySchema.parse(request.query);
      return { prices: this.market.listPrices(id, days, getChartSpacingMs(days)) };
    });

    server.get(`${PATH_PREFIX}/logos/:id`, (request, reply) => {
      const { symbol } = this.market.getCoin(coinParamsSchema.parse(request.params).id);
      reply.type('image/png');
      return readFile(
        require.resolve(`cryptocurrency-icons/128/color/${symbol.toLowerCase()}.png`),
      );
    });
  }

  private buildMarketRow(coin: SampleCoin, origin: string): object {
    const now = new Date();
    const { last, open, high, low } = this.market.getDailyStatistics(coin.id, now);
    const dailyTurnover = 0.02 + (coin.rank % 7) * 0.008;
    const hourlyPrices = this.market.listPrices(coin.id, 1, millisecondsInHour);
    return {
      id: coin.id,
      symbol: coin.symbol.toLowerCase(),
      name: coin.name,
      image: coin.hasLogo ? `${origin}${PATH_PREFIX}/logos/${coin.id}` : null,
      current_price: last,
      // Constant, so that the order by market cap stays the order by rank.
      market_cap: Math.round(coin.marketCapUsd),
      market_cap_rank: coin.rank,
      total_volume: Math.round(coin.marketCapUsd * dailyTurnover * (high / low)),
      high_24h: high,
      low_24h: low,
      price_change_percentage_24h: Number(((last / open - 1) * 100).toFixed(5)),
      last_updated: now.toISOString(),
      sparkline_in_7d: { price: hourlyPrices.map(([, priceUsd]) => priceUsd) },
      ...this.rowOverrides.get(coin.id),
    };
  }
}

function getChartSpacingMs(dayCount: number): number {
  if (dayCount <= 1) {
    return 5 * millisecondsInMinute;
  }
  return dayCount <= MAX_HOURLY_CHART_DAYS ? millisecondsInHour : millisecondsInDay;
}
