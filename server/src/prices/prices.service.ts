import { type BeforeApplicationShutdown, Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import PQueue from 'p-queue';
import { lockCoins } from '../coins/lock-coins.js';
import { BroadcastService } from '../database/broadcast.service.js';
import { type Database, InjectDatabase } from '../database/database.js';
import type { PriceQuote, QuoteSource } from './price-quote.js';
import { PRICES_UPDATED, type PricesUpdatedEvent } from './prices.events.js';
import { PricesRepository } from './prices.repository.js';

@Injectable()
export class PricesService implements BeforeApplicationShutdown {
  private readonly eventQueue = new PQueue({ concurrency: 1 });
  private readonly pendingCoinIds = new Set<string>();

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: PricesRepository,
    private readonly broadcast: BroadcastService,
    private readonly events: EventEmitter2,
  ) {}

  beforeApplicationShutdown(): Promise<void> {
    return this.waitForListeners();
  }

  waitForListeners(): Promise<void> {
    return this.eventQueue.onIdle();
  }

  /** Commits a batch with at most one quote per coin. Slow listeners do not delay the next batch. */
  async applyQuotes(quotes: PriceQuote[], source: QuoteSource): Promise<void> {
    const coinIds = await this.database.transaction(async (transaction) => {
      await lockCoins(transaction);
      return this.repository.saveQuotes(quotes, source, transaction);
    });
    if (coinIds.length > 0) {
      await this.announcePrices(coinIds);
    }
  }

  /** Tells every process about the stored prices of `coinIds`. It does not wait for listeners. */
  async announcePrices(coinIds: string[]): Promise<void> {
    await this.broadcast.publish('prices');
    this.scheduleEvent(coinIds);
  }

  /** The coins that change while an event's listeners run are merged into one next event. */
  private scheduleEvent(coinIds: string[]): void {
    coinIds.forEach((coinId) => this.pendingCoinIds.add(coinId));
    if (this.eventQueue.size === 0) {
      void this.eventQueue.add(() => this.emitPendingEvent());
    }
  }

  /** Does not reject, because `@OnEvent` catches and logs a listener's error. */
  private async emitPendingEvent(): Promise<void> {
    const coinIds = [...this.pendingCoinIds];
    this.pendingCoinIds.clear();
    await this.events.emitAsync(PRICES_UPDATED, { coinIds } satisfies PricesUpdatedEvent);
  }
}
