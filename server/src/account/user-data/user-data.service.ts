import { Injectable } from '@nestjs/common';
import { AlertsService } from '../../alerts/alerts.service.js';
import { AlertEventsService } from '../../alerts/history/alert-events.service.js';
import { HoldingsService } from '../../holdings/holdings.service.js';
import { WatchlistService } from '../../watchlist/watchlist.service.js';
import { UsersService } from '../users.service.js';
import { UserDataRepository } from './user-data.repository.js';
import type { DataExport, DataSummary } from './user-data.schemas.js';

@Injectable()
export class UserDataService {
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

  /** Leaves out only credentials: session token hashes and Apple's refresh token. */
  async buildExport(userId: string): Promise<DataExport> {
    return {
      exportedAt: new Date().toISOString(),
      user: await this.users.getUser(userId),
      providerSubject: await this.users.getProviderSubject(userId),
      watchItems: await this.watchlist.listItems(userId),
      holdings: await this.holdings.listHoldings(userId),
      alerts: await this.alerts.listAlerts(userId),
      alertEvents: await this.alertEvents.listEvents(userId),
      sessions: await this.repository.listSessions(userId),
      subscriptions: await this.repository.listSubscriptions(userId),
      undeliveredPushes: await this.repository.listUndeliveredPushes(userId),
      storyPushes: await this.repository.listStoryPushes(userId),
    };
  }
}
