import { once } from 'node:events';
import Big from 'big.js';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { WebSocketServer } from 'ws';
import { z } from 'zod';
import type { FakeUpstream } from '../upstream-server.js';
import type { SampleCoin } from './sample-coins.js';
import type { SampleMarket } from './sample-market.js';

const PATH_PREFIX = '/exchange';
const STREAM_PATH = `${PATH_PREFIX}/ws/!miniTicker@arr`;
const DEFAULT_MAX_LISTED_RANK = 60;
const FRAME_INTERVAL_MS = 1000;
const CANDLE_DURATIONS_MS = {
  '5m': 5 * millisecondsInMinute,
  '1h': millisecondsInHour,
  '1d': millisecondsInDay,
};

const candleQuerySchema = z.object({
  symbol: z.string(),
  interval: z.enum(['5m', '1h', '1d']),
  startTime: z.coerce.number(),
  limit: z.coerce.number().int().max(1000),
});

interface FakeExchangeOptions {
  /** When false, the stream carries only what is passed to `sendFrame`. */
  sendsFrames: boolean;
  maxListedRank?: number;
}

/** Serves the top sample coins as USDT pairs, in the exchange's REST and stream formats. */
export class FakeExchange implements FakeUpstream {
  /** Pairs that are listed with the status BREAK. */
  readonly haltedSymbols = new Set<string>();
  private readonly streamServer = new WebSocketServer({ noServer: true, path: STREAM_PATH });
  private readonly listedCoins: SampleCoin[];

  constructor(
    private readonly market: SampleMarket,
    private readonly options: FakeExchangeOptions = { sendsFrames: true },
  ) {
    const { maxListedRank = DEFAULT_MAX_LISTED_RANK } = options;
    this.listedCoins = market.coins.filter(
      ({ rank, symbol }) => rank <= maxListedRank && symbol !== 'USDT',
    );
  }

  get connectionCount(): number {
    return this.streamServer.clients.size;
  }

  getEnvironment(baseUrl: string): Record<string, string> {
    return {
      EXCHANGE_REST_URL: baseUrl + PATH_PREFIX,
      EXCHANGE_STREAM_URL: baseUrl.replace('http', 'ws') + STREAM_PATH,
      EXCHANGE_REQUESTS_PER_MINUTE: '60000',
    };
  }

  registerRoutes(server: FastifyInstance): void {
    server.get(`${PATH_PREFIX}/api/v3/exchangeInfo`, () => ({
      symbols: this.listedCoins.map((coin) => ({
        symbol: getPairSymbol(coin),
        status: this.haltedSymbols.has(getPairSymbol(coin)) ? 'BREAK' : 'TRADING',
        baseAsset: coin.symbol,
        quoteAsset: 'USDT',
      })),
    }));

    server.get(`${PATH_PREFIX}/api/v3/klines`, (request, reply) => {
      const query = candleQuerySchema.parse(request.query);
      const coin = this.listedCoins.find((candidate) => getPairSymbol(candidate) === query.symbol);
      if (coin === undefined) {
        reply.code(400);
        return { code: -1121, msg: 'Invalid symbol.' };
      }
      return this.buildCandles(coin.id, query);
    });

    this.registerStream(server);
  }

  sendFrame(frame: string): void {
    this.streamServer.clients.forEach((socket) => socket.send(frame));
  }

  sendCurrentTickers(): void {
    this.sendFrame(JSON.stringify(this.listedCoins.map((coin) => this.buildTicker(coin.id))));
  }

  buildTicker(coinId: string): object {
    const now = new Date();
    const { last, open, high, low } = this.market.getDailyStatistics(coinId, now);
    const [c, o, h, l] = [last, open, high, low].map(formatPrice);
    const symbol = getPairSymbol(this.market.getCoin(coinId));
    return { e: '24hrMiniTicker', E: now.getTime(), s: symbol, c, o, h, l, v: '0', q: '0' };
  }

  async waitForConnection(signal: AbortSignal): Promise<void> {
    if (this.connectionCount === 0) {
      await once(this.streamServer, 'connection', { signal });
    }
  }

  closeConnections(): void {
    this.streamServer.clients.forEach((socket) => socket.terminate());
  }

  private registerStream(server: FastifyInstance): void {
    server.server.on('upgrade', (request, socket, head) => {
      this.streamServer.handleUpgrade(request, socket, head, (client) => {
        this.streamServer.emit('connection', client, request);
      });
    });
    server.addHook('preClose', async () => this.closeConnections());

    if (this.options.sendsFrames) {
      this.streamServer.on('connection', () => this.sendCurrentTickers());
      const frameTimer = setInterval(() => this.sendCurrentTickers(), FRAME_INTERVAL_MS);
      server.addHook('preClose', async () => clearInterval(frameTimer));
    }
  }

  /** The newest candle is unfinished, as on a real exchange. */
  private buildCandles(coinId: string, query: z.infer<typeof candleQuerySchema>): unknown[][] {
    const nowMs = Date.now();
    const durationMs = CANDLE_DURATIONS_MS[query.interval];
    const firstOpenMs = Math.ceil(query.startTime / durationMs) * durationMs;
    const availableCount = Math.floor((nowMs - firstOpenMs) / durationMs) + 1;

    return Array.from({ length: Math.min(availableCount, query.limit) }, (_, index) => {
      const openMs = firstOpenMs + index * durationMs;
      const closeMs = openMs + durationMs;
      const open = this.market.getPriceUsd(coinId, new Date(openMs));
      const close = this.market.getPriceUsd(coinId, new Date(Math.min(closeMs, nowMs)));
      const prices = [open, Math.max(open, close), Math.min(open, close), close];
      return [openMs, ...prices.map(formatPrice), '0', closeMs - 1];
    });
  }
}

function getPairSymbol(coin: SampleCoin): string {
  return `${coin.symbol}USDT`;
}

export function formatPrice(price: number): string {
  return new Big(price).toFixed();
}
