import { Readable } from 'node:stream';
import { Injectable, Logger } from '@nestjs/common';
import { AlertsService } from '../../alerts/alerts.service.js';
import { AlertEventsService } from '../../alerts/history/alert-events.service.js';
import { HoldingsService } from '../../holdings/holdings.service.js';
import { WatchlistService } from '../../watchlist/watchlist.service.js';
import { UsersService } from '../users.service.js';
import { UserDataRepository } from './user-data.repository.js';
import type { DataExport, DataSummary } from './user-data.schemas.js';

@Injectable()
export class UserDataService {
  private readonly logger = new Logger(UserDataService.name);

  constructor(
    private readonly repository: UserDataRepository,
    private readonly users: UsersService,
    private readonly watchlist: WatchlistService,
    private readonly holdings: HoldingsService,
    private readonly alerts: AlertsService,
    private readonly alertEvents: AlertEventsService,
  ) {}

  getSummary(userId: string): Promise<DataSummary> {
    return this.repository.countRows(userId);
  }

  /** Returns the JSON text of a `DataExport`. It is a stream because the alert history is unbounded. */
  async streamExport(userId: string): Promise<Readable> {
    const chunks = this.appendAlertEvents(
      JSON.stringify(await this.getBoundedData(userId)),
      userId,
    );
    return Readable.from(chunks, { objectMode: false }).on('error', (error) =>
      this.logger.error({ message: 'Export failed', error }),
    );
  }

  private async *appendAlertEvents(objectJson: string, userId: string): AsyncGenerator<string> {
    yield `${objectJson.slice(0, -1)},"alertEvents":[`;
    let separator = '';
    for await (const events of this.alertEvents.readEventBatches(userId)) {
      yield separator + events.map((event) => JSON.stringify(event)).join(',');
      separator = ',';
    }
    yield ']}';
  }

  /** Leaves out only credentials: session token hashes and Apple's refresh token. */
  private async getBoundedData(userId: string): Promise<Omit<DataExport, 'alertEvents'>> {
    return {
      exportedAt: new Date().toISOString(),
      user: await this.users.getUser(userId),
      providerSubject: await this.users.getProviderSubject(userId),
      watchItems: await this.watchlist.listItems(userId),
      holdings: await this.holdings.listHoldings(userId),
      alerts: await this.alerts.listAlerts(userId),
      sessions: await this.repository.listSessions(userId),
      subscriptions: await this.repository.listSubscriptions(userId),
      undeliveredPushes: await this.repository.listUndeliveredPushes(userId),
      storyPushes: await this.repository.listStoryPushes(userId),
    };
  }
}
