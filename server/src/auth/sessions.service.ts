import { hash, randomBytes } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../api/api-error.js';
import type { Database } from '../database/database.js';
import { JobRegistry } from '../jobs/job-registry.js';
import type { Principal } from './access.decorators.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTES = 32;
const MAX_IDLE_MS = 180 * millisecondsInDay;
/** `lastUsedAt` is written at most this often, so most requests write nothing. */
const LAST_USE_RESOLUTION_MS = millisecondsInDay;
const MAX_CACHED_SESSION_COUNT = 20_000;
const CACHED_SESSION_TTL_MS = 10 * millisecondsInMinute;

/** A guest has neither a principal nor an error. */
interface Authentication {
  principal: Principal | null;
  error?: ApiError;
}

@Injectable()
export class SessionsService implements OnModuleInit {
  private readonly principalsByHeaderHash = new LRUCache<string, Principal>({
    max: MAX_CACHED_SESSION_COUNT,
    ttl: CACHED_SESSION_TTL_MS,
  });

  constructor(
    private readonly repository: SessionsRepository,
    private readonly jobs: JobRegistry,
  ) {}

  onModuleInit(): void {
    // An expired session keeps its row: `session_unknown` would make the app drop its queued writes.
    // So no cascade ends its push token.
    this.jobs.registerRecurringJob({
      name: 'expire-push-tokens',
      intervalMs: millisecondsInHour,
      run: () =>
        this.repository.deletePushTokensIdleSince(subMilliseconds(new Date(), MAX_IDLE_MS)),
    });
  }

  /** Returns the new session's bearer token. Only its hash is stored. */
  async createSession(userId: string, transaction?: Database): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.repository.insertSession(userId, hashToken(token), new Date(), transaction);
    return token;
  }

  revokeSession(sessionId: string): Promise<void> {
    return this.repository.deleteSession(sessionId);
  }

  async authenticate(authorizationHeader: string | undefined): Promise<Authentication> {
    if (authorizationHeader === undefined) {
      return { principal: null };
    }
    const token = authorizationHeader.replace(/^Bearer +/i, '');
    const session = await this.repository.findSession(hashToken(token));
    if (session === undefined) {
      return { principal: null, error: new ApiError('session_unknown', 'No such session exists') };
    }

    const { lastUsedAt, ...principal } = session;
    const now = new Date();
    const idleMs = now.getTime() - lastUsedAt.getTime();
    if (idleMs >= MAX_IDLE_MS) {
      return { principal: null, error: new ApiError('session_expired', 'The session has expired') };
    }
    if (idleMs >= LAST_USE_RESOLUTION_MS) {
      await this.repository.updateLastUsedAt(principal.sessionId, now);
    }
    return { principal };
  }

  /** May return a session that has since ended, so the result must grant no access. */
  async authenticateFromCache(authorizationHeader: string | undefined): Promise<Authentication> {
    if (authorizationHeader === undefined) {
      return { principal: null };
    }
    const headerHash = hashToken(authorizationHeader);
    const cachedPrincipal = this.principalsByHeaderHash.get(headerHash);
    if (cachedPrincipal !== undefined) {
      return { principal: cachedPrincipal };
    }
    const authentication = await this.authenticate(authorizationHeader);
    if (authentication.principal !== null) {
      this.principalsByHeaderHash.set(headerHash, authentication.principal);
    }
    return authentication;
  }
}

function hashToken(token: string): string {
  return hash('sha256', token);
}
