import { eq } from 'drizzle-orm';
import { ApiError } from '../api/api-error.js';
import type { Database } from '../database/database.js';
import { type UserRow, users } from './auth.tables.js';

/**
 * Locks the user's row until `transaction` ends. This serialises the user's writes, so a limit
 * holds under concurrent requests. Take this lock before any other, or deadlocks are possible.
 */
export async function lockUser(transaction: Database, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (user === undefined) {
    throw new ApiError('session_unknown', 'The account no longer exists');
  }
  return user;
}
