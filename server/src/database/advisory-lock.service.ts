import { Injectable } from '@nestjs/common';
import { DedicatedConnection } from './dedicated-connection.js';

type LockedOperation = (lockSignal: AbortSignal) => Promise<void>;

@Injectable()
export class AdvisoryLockService {
  /** PostgreSQL grants a session a lock that it already holds, so this process tracks its own. */
  private readonly heldLockNames = new Set<string>();

  constructor(private readonly connection: DedicatedConnection) {}

  /**
   * Runs `operation` unless any process holds the lock `name`. The signal passed to `operation`
   * aborts if the lock is lost with its connection.
   */
  async runIfUnlocked(name: string, operation: LockedOperation): Promise<void> {
    if (this.heldLockNames.has(name)) {
      return;
    }
    this.heldLockNames.add(name);
    try {
      await this.runWithSessionLock(name, operation);
    } finally {
      this.heldLockNames.delete(name);
    }
  }

  private async runWithSessionLock(name: string, operation: LockedOperation): Promise<void> {
    const session = await this.connection.getSession();
    const [lock] = await session.query<{ acquired: boolean }>(
      'SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS acquired',
      [name],
    );
    if (!lock?.acquired) {
      return;
    }
    try {
      await operation(session.signal);
    } finally {
      if (!session.signal.aborted) {
        await session.query('SELECT pg_advisory_unlock(hashtextextended($1, 0))', [name]);
      }
    }
  }
}
