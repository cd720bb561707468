import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import type { AppConfig } from '../../config/app-config.js';
import { InjectConfig } from '../../config/config.module.js';
import type { Database } from '../../database/database.js';
import { enqueueJob, JobRegistry } from '../../jobs/job-registry.js';
import { type AppleAuthClient, createAppleAuthClient } from './apple-auth.client.js';
import { AppleTokensRepository } from './apple-tokens.repository.js';

const REVOCATION_JOB_NAME = 'revoke-apple-token';

/** Also the payload of the revocation job, which outlives the user and so holds no user id. */
const appleTokenSchema = z.object({ clientId: z.string(), encryptedToken: z.string() });

export type AppleToken = z.infer<typeof appleTokenSchema>;

/** Keeps a user's Apple refresh token for one purpose: Apple requires its revocation on deletion. */
@Injectable()
export class AppleTokensService implements OnModuleInit {
  private readonly logger = new Logger(AppleTokensService.name);
  private readonly client: AppleAuthClient | null;

  constructor(
    @InjectConfig() config: AppConfig,
    private readonly repository: AppleTokensRepository,
    private readonly jobs: JobRegistry,
  ) {
    this.client = createAppleAuthClient(config);
  }

  onModuleInit(): void {
    this.jobs.registerQueuedJob({
      name: REVOCATION_JOB_NAME,
      run: (payload) => this.revokeToken(appleTokenSchema.parse(payload)),
    });
    this.jobs.registerRecurringJob({
      name: 'discard-failed-revocations',
      intervalMs: millisecondsInHour,
      run: () => this.repository.deleteFailedJobs(REVOCATION_JOB_NAME),
    });
  }

  /** Returns null when no Apple key is configured or the exchange fails, so sign-in continues. */
  async exchangeCode(clientId: string, authorizationCode: string): Promise<AppleToken | null> {
    if (this.client === null) {
      return null;
    }
    try {
      const encryptedToken = await this.client.fetchEncryptedToken(clientId, authorizationCode);
      return { clientId, encryptedToken };
    } catch (error) {
      this.logger.warn({ message: 'Authorization code exchange failed', error });
      return null;
    }
  }

  saveToken(userId: string, token: AppleToken, transaction: Database): Promise<void> {
    return this.repository.upsertToken({ userId, ...token }, transaction);
  }

  async enqueueRevocation(userId: string, transaction: Database): Promise<void> {
    const row = await this.repository.findToken(userId, transaction);
    if (row) {
      const token: AppleToken = { clientId: row.clientId, encryptedToken: row.encryptedToken };
      await enqueueJob(transaction, REVOCATION_JOB_NAME, token);
    }
  }

  private async revokeToken({ clientId, encryptedToken }: AppleToken): Promise<void> {
    if (this.client === null) {
      throw new Error('Cannot revoke an Apple token: APPLE_PRIVATE_KEY is not set');
    }
    await this.client.revokeEncryptedToken(clientId, encryptedToken);
  }
}
