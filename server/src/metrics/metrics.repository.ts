import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { type PushChannel, pushOutbox } from '../notifications/notifications.tables.js';

@Injectable()
export class MetricsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async countUndeliveredPushes(channel: PushChannel): Promise<number> {
    return this.database.$count(pushOutbox, eq(pushOutbox.channel, channel));
  }
}
