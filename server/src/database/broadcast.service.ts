import { EventEmitter, once } from 'node:events';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from './database.js';
import { DedicatedConnection } from './dedicated-connection.js';

const CHANNEL = 'broadcast';
const RECONNECT_DELAY_MS = 1000;

type BroadcastTopic = 'prices' | 'coins' | 'stories' | 'whales' | 'push-outbox';

/**
 * Tells every process, this one included, that the rows of a topic changed. A signal carries no
 * data: subscribers read what they need from the database.
 */
@Injectable()
export class BroadcastService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(BroadcastService.name);
  private readonly emitter = new EventEmitter();
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly connection: DedicatedConnection,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.startListening();
  }

  onModuleDestroy(): void {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.emitter.removeAllListeners();
  }

  /** When `database` is a transaction, the signal is sent on commit. */
  async publish(topic: BroadcastTopic, database: Database = this.database): Promise<void> {
    await database.execute(sql`SELECT pg_notify(${CHANNEL}, ${topic})`);
  }

  /** `listener` is also called after a reconnect, because signals may have been missed. */
  subscribe(topic: BroadcastTopic, listener: () => void | Promise<void>): void {
    this.emitter.on(topic, () => {
      Promise.resolve()
        .then(listener)
        .catch((error: unknown) => this.logger.error({ message: 'Listener failed', topic, error }));
    });
  }

  private async startListening(): Promise<void> {
    const session = await this.connection.getSession();
    await session.query(`LISTEN ${CHANNEL}`);
    session.onNotification((topic) => this.emitter.emit(topic));
    void once(session.signal, 'abort').then(() => this.scheduleReconnect());
  }

  private scheduleReconnect(): void {
    if (!this.isStopped) {
      this.reconnectTimer = setTimeout(() => void this.reconnect(), RECONNECT_DELAY_MS);
    }
  }

  private async reconnect(): Promise<void> {
    try {
      await this.startListening();
      this.emitter.eventNames().forEach((topic) => this.emitter.emit(topic));
    } catch (error) {
      this.logger.warn({ message: 'LISTEN failed', error });
      this.scheduleReconnect();
    }
  }
}
