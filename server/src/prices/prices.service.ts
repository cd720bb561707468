import { Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { lockCoins } from '../coins/lock-coins.js';
import { BroadcastService } from '../database/broadcast.service.js';
import { type Database, InjectDatabase } from '../database/database.js';
import type { PriceQuote, QuoteSource } from './price-quote.js';
import { PRICES_UPDATED, type PricesUpdatedEvent } from './prices.events.js';
import { PricesRepository } from './prices.repository.js';

@Injectable()
export class PricesService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: PricesRepository,
    private readonly broadcast: BroadcastService,
    private readonly events: EventEmitter2,
  ) {}

  /** Commits a batch with at most one quote per coin, then waits for the event's listeners. */
  async applyQuotes(quotes: PriceQuote[], source: QuoteSource): Promise<void> {
    const coinIds = await this.database.transaction(async (transaction) => {
      await lockCoins(transaction);
      return this.repository.saveQuotes(quotes, source, transaction);
    });
    if (coinIds.length > 0) {
      await this.announcePrices(coinIds);
    }
  }

  /** Tells every process about the stored prices of `coinIds`, and waits for this one's listeners. */
  async announcePrices(coinIds: string[]): Promise<void> {
    await this.broadcast.publish('prices');
    await this.events.emitAsync(PRICES_UPDATED, { coinIds } satisfies PricesUpdatedEvent);
  }
}
