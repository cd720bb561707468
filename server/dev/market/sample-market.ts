import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';
import { LRUCache } from 'lru-cache';
import { calculateCycleTrend, calculateNoise } from './price-curves.js';
import { buildSampleCoins, type SampleCoin } from './sample-coins.js';

/** Every coin has its `referencePriceUsd` at this time. */
const REFERENCE_TIME_MS = Date.parse('2027-01-08');
const PRICE_SIGNIFICANT_DIGITS = 7;
const MARKET_SEED = 0;
const MARKET_DAILY_VOLATILITY = 0.017;
/** What an altcoin adds to the market's moves. */
const OWN_DAILY_VOLATILITY = { major: 0.012, minor: 0.06, speculative: 0.13 };
const MAX_MAJOR_RANK = 9;
/** The sample stories mention these coins, so some of them get a high impact estimate. */
const SPECULATIVE_SYMBOLS = ['DOGE', 'AVAX', 'XMR', 'FIL'];
const MAX_OWN_TREND_MS = 5 * millisecondsInDay;
const STABLECOIN_DEVIATION = 0.0003;
const DAILY_RANGE_SPACING_MS = 5 * millisecondsInMinute;

interface DailyStatistics {
  last: number;
  open: number;
  high: number;
  low: number;
}

/** Prices as a seeded function of time, shared by all fakes so that their data agrees. */
export class SampleMarket {
  private readonly coinsById: Map<string, SampleCoin>;
  private readonly pins = new Map<string, { priceUsd: number; pinnedAt: Date }>();
  private readonly lastDayPrices = new LRUCache<string, number[]>({
    max: 1000,
    ttl: DAILY_RANGE_SPACING_MS,
    memoMethod: (coinId) =>
      this.listPrices(coinId, 1, DAILY_RANGE_SPACING_MS).map(([, priceUsd]) => priceUsd),
  });

  constructor(readonly coins = buildSampleCoins()) {
    this.coinsById = new Map(coins.map((coin) => [coin.id, coin]));
  }

  getCoin(coinId: string): SampleCoin {
    const coin = this.coinsById.get(coinId);
    if (coin === undefined) {
      throw new Error(`No sample coin has the id ${coinId}`);
    }
    return coin;
  }

  getPriceUsd(coinId: string, time: Date): number {
    const pin = this.pins.get(coinId);
    if (pin !== undefined && time >= pin.pinnedAt) {
      return pin.priceUsd;
    }
    const coin = this.getCoin(coinId);
    const logChange =
      calculateLogPrice(coin, time.getTime()) - calculateLogPrice(coin, REFERENCE_TIME_MS);
    const priceUsd = coin.referencePriceUsd * Math.exp(logChange);
    return Number(priceUsd.toPrecision(PRICE_SIGNIFICANT_DIGITS));
  }

  /** Returns `[timeMs, priceUsd]` at each multiple of `spacingMs` in the last `dayCount` days. */
  listPrices(coinId: string, dayCount: number, spacingMs: number): [number, number][] {
    const lastTimeMs = Math.floor(Date.now() / spacingMs) * spacingMs;
    const pointCount = (dayCount * millisecondsInDay) / spacingMs;
    return Array.from({ length: pointCount }, (_, index) => {
      const timeMs = lastTimeMs - (pointCount - 1 - index) * spacingMs;
      return [timeMs, this.getPriceUsd(coinId, new Date(timeMs))];
    });
  }

  getDailyStatistics(coinId: string, now: Date): DailyStatistics {
    const last = this.getPriceUsd(coinId, now);
    const open = this.getPriceUsd(coinId, subHours(now, 24));
    const prices = [last, open, ...this.lastDayPrices.memo(coinId)];
    return { last, open, high: Math.max(...prices), low: Math.min(...prices) };
  }

  /** Holds the price from now on. Earlier prices stay as they were. */
  pinPrice(coinId: string, priceUsd: number): void {
    this.pins.set(coinId, { priceUsd, pinnedAt: new Date() });
  }

  unpinPrice(coinId: string): void {
    this.pins.delete(coinId);
  }
}

/** Returns the logarithm of the price, up to a constant per coin. */
function calculateLogPrice(coin: SampleCoin, timeMs: number): number {
  const { symbol, rank } = coin;
  // The exchange quotes in USDT, so a pinned USD price is exact only while USDT is exactly 1.
  if (symbol === 'USDT') {
    return 0;
  }
  if (symbol === 'DAI' || symbol.includes('USD')) {
    return STABLECOIN_DEVIATION * Math.sin(calculateNoise(rank, timeMs));
  }
  const marketLogPrice =
    calculateCycleTrend(timeMs) + MARKET_DAILY_VOLATILITY * calculateNoise(MARKET_SEED, timeMs);
  if (symbol === 'BTC' || symbol === 'WBTC') {
    return marketLogPrice;
  }
  return marketLogPrice + getOwnVolatility(coin) * calculateNoise(rank, timeMs, MAX_OWN_TREND_MS);
}

function getOwnVolatility({ symbol, rank }: SampleCoin): number {
  if (SPECULATIVE_SYMBOLS.includes(symbol)) {
    return OWN_DAILY_VOLATILITY.speculative;
  }
  return rank <= MAX_MAJOR_RANK ? OWN_DAILY_VOLATILITY.major : OWN_DAILY_VOLATILITY.minor;
}
