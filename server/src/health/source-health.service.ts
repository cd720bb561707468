import { Injectable, Logger } from '@nestjs/common';
import { describeSourceError } from './describe-source-error.js';
import type { SourceHealth } from './health.schemas.js';
import type { SourceStatusRow } from './health.tables.js';
import { SourceStatusRepository } from './source-status.repository.js';

/** Keeps each upstream source's state in the database, so API processes see what workers saw. */
@Injectable()
export class SourceHealthService {
  private readonly logger = new Logger(SourceHealthService.name);
  private readonly sources: { name: string; isConfigured: boolean }[] = [];

  constructor(private readonly repository: SourceStatusRepository) {}

  /** Call in `onModuleInit`. `/health` is public, so `name` must hold no credential. */
  registerSource(name: string, isConfigured: boolean): void {
    this.sources.push({ name, isConfigured });
    if (!isConfigured) {
      this.logger.log({ message: 'Source is off because it is not configured', source: name });
    }
  }

  async recordSuccess(name: string): Promise<void> {
    await this.repository.saveStatus({ name, lastSuccessAt: new Date(), error: null });
  }

  async recordFailure(name: string, error: unknown): Promise<void> {
    this.logger.warn({ message: 'Source failed', source: name, error });
    await this.repository.saveStatus({ name, error: describeSourceError(error) });
  }

  /** Runs `readSource` and records its outcome. Throws if `signal` aborted the read. */
  async trackAttempt(
    name: string,
    signal: AbortSignal,
    readSource: () => Promise<void>,
  ): Promise<void> {
    try {
      await readSource();
      await this.recordSuccess(name);
    } catch (error) {
      signal.throwIfAborted();
      await this.recordFailure(name, error);
    }
  }

  async listSources(): Promise<SourceHealth[]> {
    const rows = await this.repository.listStatuses();
    return this.sources.map(({ name, isConfigured }) => {
      if (!isConfigured) {
        return { name, status: 'off', lastSuccessAt: null, error: null };
      }
      return toSourceHealth(
        name,
        rows.find((row) => row.name === name),
      );
    });
  }
}

function toSourceHealth(name: string, row: SourceStatusRow | undefined): SourceHealth {
  if (row === undefined) {
    return { name, status: 'pending', lastSuccessAt: null, error: null };
  }
  return {
    name,
    status: row.error === null ? 'ok' : 'failing',
    lastSuccessAt: row.lastSuccessAt?.toISOString() ?? null,
    error: row.error,
  };
}
