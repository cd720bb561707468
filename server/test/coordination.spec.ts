import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { AdvisoryLockService } from '../src/database/advisory-lock.service.js';
import { BroadcastService } from '../src/database/broadcast.service.js';
import { DedicatedConnection } from '../src/database/dedicated-connection.js';
import { setUpTestApp } from './support/test-app.js';

const app = setUpTestApp();

async function dropDedicatedConnection() {
  const session = await app.get(DedicatedConnection).getSession();
  const [backend] = await session.query('SELECT pg_backend_pid() AS pid');
  const sessionEnded = once(session.signal, 'abort');
  await app.database.execute(sql`SELECT pg_terminate_backend(${backend!.pid})`);
  await sessionEnded;
}

describe('BroadcastService', () => {
  it('calls the subscribers of a published topic', async () => {
    const listener = vi.fn();
    app.get(BroadcastService).subscribe('stories', listener);

    await app.get(BroadcastService).publish('stories');

    await expect.poll(() => listener).toHaveBeenCalledOnce();
  });

  it('calls subscribers after a reconnect', async () => {
    const listener = vi.fn();
    app.get(BroadcastService).subscribe('whales', listener);

    await dropDedicatedConnection();

    await expect.poll(() => listener).toHaveBeenCalledOnce();
  });
});

describe('AdvisoryLockService', () => {
  it('skips an operation while its lock is held', async () => {
    const locks = app.get(AdvisoryLockService);
    const nestedOperation = vi.fn();

    await locks.runIfUnlocked('example', () => locks.runIfUnlocked('example', nestedOperation));

    expect(nestedOperation).not.toHaveBeenCalled();
  });

  it('aborts the signal of an operation whose connection drops', async () => {
    let wasAborted = false;

    await app.get(AdvisoryLockService).runIfUnlocked('example', async (lockSignal) => {
      await dropDedicatedConnection();
      wasAborted = lockSignal.aborted;
    });

    expect(wasAborted).toBe(true);
  });
});
