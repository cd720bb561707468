import { inArray } from 'drizzle-orm';
import { createDeletedAccountError } from '../api/api-error.js';
import type { Database } from '../database/database.js';
import { type UserRow, users } from './auth.tables.js';

/**
 * Locks the user's row until `transaction` ends. This serialises the user's writes, so a limit
 * holds under concurrent requests. Take this lock before any other row's, or deadlocks are possible.
 */
export async function lockUser(transaction: Database, userId: string): Promise<UserRow> {
  const [user] = await lockUsers(transaction, [userId]);
  if (user === undefined) {
    throw createDeletedAccountError();
  }
  return user;
}

/** Locks and returns those of `userIds` that still exist, in id order to avoid deadlocks. */
export function lockUsers(transaction: Database, userIds: string[]): Promise<UserRow[]> {
  return transaction
    .select()
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}
