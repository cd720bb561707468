import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import {
  extractSignals,
  HORIZON_HOURS,
  type ImpactSignals,
} from '../../src/impact/impact-features.js';
import { HOURLY_PRICE_COUNT } from '../../src/impact/impact-predictor.js';
import { getPriceWindow, type PriceSeries } from '../../src/indices/price-series.js';
import { findSameEvent } from '../../src/stories/curation/same-event.js';
import { scoreSentiment } from '../../src/stories/curation/sentiment.js';
import { readCsv } from './read-csv.js';

const SAME_EVENT_WINDOW_MS = 3 * millisecondsInHour;

const headlineRowSchema = z
  .object({
    published_at: z.coerce.date(),
    publisher: z.string(),
    title: z.string(),
    coin_symbols: z.string(),
  })
  .transform((row) => ({
    publishedAt: row.published_at,
    publisher: row.publisher,
    title: row.title,
    coinIds: row.coin_symbols.split('|'),
  }));

/** An empty price is read as 0. */
const priceRowSchema = z.object({
  timestamp: z.coerce.date(),
  btc_usd: z.coerce.number(),
  eth_usd: z.coerce.number(),
});

type Headline = z.infer<typeof headlineRowSchema>;
type CoinSymbol = 'BTC' | 'ETH';

export interface ImpactSample {
  publishedAt: Date;
  signals: ImpactSignals;
  changePct: number;
  /** When `changePct` became known. */
  observedAt: Date;
}

/** Returns one sample per headline tagged `coinSymbol` that has complete prices, oldest first. */
export function readImpactSamples(directory: string, coinSymbol: CoinSymbol): ImpactSample[] {
  const prices = readHourlyPrices(directory, coinSymbol);
  const headlines = readCsv(directory, 'impact_headlines.csv', headlineRowSchema)
    .filter((headline) => headline.coinIds.includes(coinSymbol))
    .toSorted((left, right) => left.publishedAt.getTime() - right.publishedAt.getTime());

  return addSourceCounts(headlines).flatMap(({ title, publishedAt, sourceCount }) => {
    // Inputs end at the full hour before publication, and the outcome starts at the one after it.
    const publicationHour = publishedAt.getTime() / millisecondsInHour;
    const hourlyPrices = getPriceWindow(prices, {
      endTimeMs: Math.floor(publicationHour) * millisecondsInHour,
      stepMs: millisecondsInHour,
      priceCount: HOURLY_PRICE_COUNT,
    });
    const startTimeMs = Math.ceil(publicationHour) * millisecondsInHour;
    const endTimeMs = startTimeMs + HORIZON_HOURS * millisecondsInHour;
    const startPrice = prices.get(startTimeMs);
    const endPrice = prices.get(endTimeMs);
    if (!hourlyPrices || !startPrice || !endPrice) {
      return [];
    }
    const sentimentScore = scoreSentiment(title);
    const input = { title, sentimentScore, sourceCount, publishedAt, coinSymbol, hourlyPrices };
    return {
      publishedAt,
      signals: extractSignals(input),
      changePct: 100 * (endPrice / startPrice - 1),
      observedAt: new Date(endTimeMs),
    };
  });
}

function readHourlyPrices(directory: string, coinSymbol: CoinSymbol): PriceSeries {
  const column = coinSymbol === 'BTC' ? 'btc_usd' : 'eth_usd';
  const rows = readCsv(directory, 'prices_hourly.csv', priceRowSchema);
  const pricedRows = rows.filter((row) => row[column] > 0);
  return new Map(pricedRows.map((row) => [row.timestamp.getTime(), row[column]]));
}

/** Counts the publishers that had reported each headline's event by the time of that headline. */
function addSourceCounts(headlines: Headline[]): (Headline & { sourceCount: number })[] {
  let recentEvents: (Headline & { publishers: Set<string> })[] = [];
  return headlines.map((headline) => {
    const windowStartMs = headline.publishedAt.getTime() - SAME_EVENT_WINDOW_MS;
    recentEvents = recentEvents.filter((event) => event.publishedAt.getTime() >= windowStartMs);
    const candidates = recentEvents.filter((event) => !event.publishers.has(headline.publisher));
    const sameEvent = findSameEvent(headline, candidates);
    if (!sameEvent) {
      recentEvents.push({ ...headline, publishers: new Set([headline.publisher]) });
      return { ...headline, sourceCount: 1 };
    }
    sameEvent.publishers.add(headline.publisher);
    return { ...headline, sourceCount: sameEvent.publishers.size };
  });
}
