import { Injectable } from '@nestjs/common';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import { RateLimitedClient } from '../../http-client/rate-limited-client.js';
import { candlesSchema, tradingPairsSchema } from './exchange.schemas.js';
import type {
  Candle,
  CandleQuery,
  PriceStreamSource,
  Ticker,
  TradingPair,
} from './price-stream-source.js';
import { readTickerStream } from './read-ticker-stream.js';

const CANDLES_PER_PAGE = 1000;
/** The response lists every pair of the exchange with its trading rules. */
const MAX_EXCHANGE_INFO_BYTES = 32 * 1024 * 1024;

/** Reads an exchange in the format of Binance's spot market data API. */
@Injectable()
export class ExchangeClient implements PriceStreamSource {
  private readonly client: RateLimitedClient;

  constructor(@InjectConfig() private readonly config: AppConfig) {
    this.client = new RateLimitedClient(config.EXCHANGE_REQUESTS_PER_MINUTE);
  }

  listTradingPairs(signal: AbortSignal): Promise<TradingPair[]> {
    return this.client.requestJson(
      {
        baseURL: this.config.EXCHANGE_REST_URL,
        url: '/api/v3/exchangeInfo',
        params: { symbolStatus: 'TRADING', showPermissionSets: false },
        maxContentLength: MAX_EXCHANGE_INFO_BYTES,
        priority: 'polling',
        signal,
      },
      tradingPairsSchema,
    );
  }

  async listCandles(query: CandleQuery, signal: AbortSignal): Promise<Candle[]> {
    const { symbol, interval, opensFrom } = query;
    const page = await this.client.requestJson(
      {
        baseURL: this.config.EXCHANGE_REST_URL,
        url: '/api/v3/klines',
        params: { symbol, interval, startTime: opensFrom.getTime(), limit: CANDLES_PER_PAGE },
        priority: 'backfill',
        signal,
      },
      candlesSchema,
    );
    const pageEnd = page.at(-1)?.closesAt ?? opensFrom;
    const isLastPage = pageEnd <= opensFrom || pageEnd >= new Date();
    if (isLastPage) {
      return page;
    }
    return [...page, ...(await this.listCandles({ ...query, opensFrom: pageEnd }, signal))];
  }

  streamTickers(signal: AbortSignal): AsyncIterable<Ticker[]> {
    if (this.config.EXCHANGE_STREAM_URL === undefined) {
      throw new Error('EXCHANGE_STREAM_URL is not set');
    }
    return readTickerStream(this.config.EXCHANGE_STREAM_URL, signal);
  }
}
