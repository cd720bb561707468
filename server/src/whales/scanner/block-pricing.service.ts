import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { min } from 'date-fns/min';
import { ASSET_DEFINITIONS, type Chain, MIN_WHALE_VALUE_USD, STABLECOIN_IDS } from '../assets.js';
import type { ChainBlock } from '../chains/chain-reader.js';
import type { NewWhaleTransfer } from '../whales.tables.js';
import { BlockPricesRepository, type CoinPrices } from './block-prices.repository.js';

const LATEST_PRICE_TOLERANCE_MINUTES = 2;
/** Backfilled history has a point about every hour. */
const PRICE_TOLERANCE_MINUTES = 90;
const MISSING_PRICE_TIMEOUT_MS = 5 * millisecondsInMinute;

interface Quote {
  priceUsd: string;
  volume24hUsd: string | null;
}

@Injectable()
export class BlockPricingService {
  private readonly missingSinceByCoinId = new Map<string, number>();

  constructor(private readonly repository: BlockPricesRepository) {}

  /** Returns the transfers that reach the whale minimum. Throws while an asset has no price. */
  async selectWhaleTransfers(chain: Chain, block: ChainBlock): Promise<NewWhaleTransfer[]> {
    const detectedAt = new Date();
    // A Bitcoin miner may date a block up to two hours ahead.
    const ts = min([block.time, detectedAt]);
    const quotesByCoinId = new Map<string, Quote>();
    const whaleTransfers: NewWhaleTransfer[] = [];

    for (const { baseUnits, ...transfer } of block.transfers) {
      const { coinId, decimals } = ASSET_DEFINITIONS[transfer.asset];
      const quote = quotesByCoinId.get(coinId) ?? (await this.getQuote(coinId, ts));
      quotesByCoinId.set(coinId, quote);
      const amount = new Big(`${baseUnits}e-${decimals}`);
      const usdValue = amount.times(quote.priceUsd);
      if (usdValue.gte(MIN_WHALE_VALUE_USD)) {
        whaleTransfers.push({
          ...transfer,
          chain,
          coinId,
          amount: amount.toFixed(),
          usdValue: usdValue.round(2).toFixed(),
          volume24hUsd: quote.volume24hUsd,
          blockHeight: block.height,
          ts,
          detectedAt,
        });
      }
    }
    return whaleTransfers;
  }

  private async getQuote(coinId: string, time: Date): Promise<Quote> {
    const prices = await this.repository.findPrices(coinId, time, PRICE_TOLERANCE_MINUTES);
    const volume24hUsd = prices?.volume24hUsd ?? null;
    const priceUsd = prices ? choosePriceAt(prices, time) : null;
    if (priceUsd === null) {
      return { priceUsd: this.getFallbackPrice(coinId, time, prices), volume24hUsd };
    }
    this.missingSinceByCoinId.delete(coinId);
    return { priceUsd, volume24hUsd };
  }

  /**
   * Throws until the catalog and the backfill have had time to supply the price. After that, a gap
   * in history or an unlisted stablecoin must not stall the chain, so the latest price or $1 is used.
   */
  private getFallbackPrice(coinId: string, time: Date, prices: CoinPrices | undefined): string {
    const missingSince = this.missingSinceByCoinId.get(coinId) ?? Date.now();
    this.missingSinceByCoinId.set(coinId, missingSince);
    const peggedPriceUsd = STABLECOIN_IDS.includes(coinId) ? '1' : null;
    const priceUsd = prices?.priceUsd ?? peggedPriceUsd;
    if (priceUsd === null || Date.now() - missingSince < MISSING_PRICE_TIMEOUT_MS) {
      throw new Error(`No price of ${coinId} is stored for ${time.toISOString()}`);
    }
    return priceUsd;
  }
}

function choosePriceAt(prices: CoinPrices, time: Date): string | null {
  const { priceUsd, updatedAt, historicalPriceUsd } = prices;
  const distanceMinutes = Math.abs(differenceInMinutes(updatedAt, time));
  if (distanceMinutes < LATEST_PRICE_TOLERANCE_MINUTES) {
    return priceUsd ?? historicalPriceUsd;
  }
  if (distanceMinutes < PRICE_TOLERANCE_MINUTES) {
    return historicalPriceUsd ?? priceUsd;
  }
  return historicalPriceUsd;
}
