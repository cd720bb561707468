import { randomUUID } from 'node:crypto';
import { users } from '../../src/auth/auth.tables.js';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { getOnlyRow } from '../../src/database/rows.js';
import type { TestApp } from './test-app.js';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Inserts a user with one session. */
export async function createUser(app: TestApp, overrides: Partial<typeof users.$inferInsert> = {}) {
  const rows = await app.database
    .insert(users)
    .values({
      authProvider: 'google',
      providerSubject: randomUUID(),
      createdAt: new Date(),
      ...overrides,
    })
    .returning();
  const user = getOnlyRow(rows);
  return { ...user, token: await app.get(SessionsService).createSession(user.id) };
}
