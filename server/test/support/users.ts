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
  return { ...user, ...(await createSession(app, user)) };
}

/** Signs `user` in on one more device. */
export async function createSession(app: TestApp, user: { id: string }) {
  return { token: await app.get(SessionsService).createSession(user.id) };
}

/** Returns the body of `GET /me`, which is an error body for an invalid session. */
export async function getUser(app: TestApp, session: { token: string }) {
  const response = await app.request(session).get('/me');
  return response.body;
}

/** Returns the body of a GET request by a new premium user. */
export async function getPremiumBody(app: TestApp, path: string) {
  const response = await app.request(await createUser(app, { isPremium: true })).get(path);
  return response.body;
}
