import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import PQueue from 'p-queue';
import pg from 'pg';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { buildConnectionOptions } from './connection-options.js';

interface DatabaseSession {
  query<Row extends pg.QueryResultRow>(text: string, values?: unknown[]): Promise<Row[]>;
  onNotification(listener: (payload: string) => void): void;
  /** Aborts when the connection ends, which also ends its LISTENs and advisory locks. */
  signal: AbortSignal;
}

/** The one connection outside the pool, for state that lasts as long as a PostgreSQL session. */
@Injectable()
export class DedicatedConnection implements OnApplicationShutdown {
  private readonly logger = new Logger(DedicatedConnection.name);
  private current: { client: pg.Client; session: Promise<DatabaseSession> } | null = null;

  constructor(@InjectConfig() private readonly config: AppConfig) {}

  /** Returns the open session, or connects when there is none. */
  getSession(): Promise<DatabaseSession> {
    if (this.current === null) {
      const client = new pg.Client(buildConnectionOptions(this.config.DATABASE_URL));
      this.current = { client, session: this.openSession(client) };
    }
    return this.current.session;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.current?.client.end();
  }

  private async openSession(client: pg.Client): Promise<DatabaseSession> {
    const abortController = new AbortController();
    client.on('error', (error) => this.logger.warn({ message: 'Connection lost', error }));
    client.once('end', () => {
      this.current = null;
      abortController.abort(new Error('The database session ended'));
    });
    await client.connect();

    // A client runs one query at a time.
    const queue = new PQueue({ concurrency: 1 });
    return {
      query: async <Row extends pg.QueryResultRow>(text: string, values?: unknown[]) => {
        const runQuery = (): Promise<pg.QueryResult<Row>> => client.query<Row>(text, values);
        const { rows } = await queue.add(runQuery, { throwOnTimeout: true });
        return rows;
      },
      onNotification: (listener) =>
        client.on('notification', ({ payload = '' }) => listener(payload)),
      signal: abortController.signal,
    };
  }
}
