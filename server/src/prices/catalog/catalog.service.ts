import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import { BroadcastService } from '../../database/broadcast.service.js';
import { SourceHealthService } from '../../health/source-health.service.js';
import { JobRegistry } from '../../jobs/job-registry.js';
import { PricesService } from '../prices.service.js';
import { CatalogRepository } from './catalog.repository.js';
import { type CatalogEntry, CoinCatalogSource, type CoinListing } from './coin-catalog-source.js';

const SOURCE_NAME = 'coin-catalog';
const POLL_INTERVAL_MS = 60_000;

@Injectable()
export class CatalogService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly source: CoinCatalogSource,
    private readonly repository: CatalogRepository,
    private readonly prices: PricesService,
    private readonly broadcast: BroadcastService,
    private readonly jobs: JobRegistry,
    private readonly health: SourceHealthService,
  ) {}

  onModuleInit(): void {
    const isConfigured = this.config.COIN_CATALOG_URL !== undefined;
    this.health.registerSource(SOURCE_NAME, isConfigured);
    if (isConfigured) {
      this.jobs.registerRecurringJob({
        name: 'poll-coin-catalog',
        intervalMs: POLL_INTERVAL_MS,
        runsFirst: true,
        run: (signal) =>
          this.health.trackAttempt(SOURCE_NAME, signal, () => this.pollCatalog(signal)),
      });
    }
  }

  /** Saves each page as it arrives. Coins lose their rank only after every page was read. */
  private async pollCatalog(signal: AbortSignal): Promise<void> {
    const rankedIds: string[] = [];
    try {
      for await (const entries of this.source.listRankedCoins(signal)) {
        await this.saveEntries(entries);
        rankedIds.push(...entries.map(({ listing }) => listing.id));
      }
      await this.repository.clearRanksExcept(rankedIds);

      const unrankedIds = await this.repository.listReferencedUnrankedIds();
      for await (const entries of this.source.listCoinsByIds(unrankedIds, signal)) {
        await this.saveEntries(entries);
      }
    } finally {
      await this.broadcast.publish('coins');
    }
  }

  private async saveEntries(entries: CatalogEntry[]): Promise<void> {
    if (entries.length === 0) {
      return;
    }
    const listings = await this.preferStoredSparklines(entries.map(({ listing }) => listing));
    await this.repository.saveListings(listings, new Date());
    const quotes = entries.map(({ quote }) => quote).filter((quote) => quote !== null);
    await this.prices.applyQuotes(quotes, 'catalog');
  }

  /** The catalog's sparkline has no timestamps and can be absent, so ours wins if it is as long. */
  private async preferStoredSparklines(listings: CoinListing[]): Promise<CoinListing[]> {
    const coinIds = listings.map(({ id }) => id);
    const pricesByCoinId = await this.repository.listHourlyPrices(coinIds, new Date());
    return listings.map((listing) => {
      const sparkline = pricesByCoinId.get(listing.id) ?? [];
      return sparkline.length >= listing.sparkline.length ? { ...listing, sparkline } : listing;
    });
  }
}
