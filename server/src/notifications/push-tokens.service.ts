import { Injectable } from '@nestjs/common';
import { ApiError } from '../api/api-error.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { acquireTransactionLock } from '../database/transaction-lock.js';
import { PushTokensRepository } from './push-tokens.repository.js';
import type { PushTokenInput } from './push-tokens.schemas.js';

@Injectable()
export class PushTokensService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly repository: PushTokensRepository,
  ) {}

  /** Replaces the session's token, and takes `input.token` from any other session that has it. */
  registerToken(sessionId: string, input: PushTokenInput): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await acquireTransactionLock(transaction, `push-token:${input.token}`);
      const sessionExists = await this.repository.lockSession(sessionId, transaction);
      if (!sessionExists) {
        throw new ApiError('session_unknown', 'The session no longer exists');
      }
      await this.repository.saveToken({ sessionId, ...input }, transaction);
    });
  }
}
