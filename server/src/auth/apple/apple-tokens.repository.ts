import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../../database/database.js';
import { type AppleTokenRow, appleTokens } from '../auth.tables.js';

@Injectable()
export class AppleTokensRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  async upsertToken(row: AppleTokenRow, transaction: Database): Promise<void> {
    await transaction
      .insert(appleTokens)
      .values(row)
      .onConflictDoUpdate({ target: appleTokens.userId, set: row });
  }

  async findToken(userId: string, transaction: Database): Promise<AppleTokenRow | undefined> {
    const [row] = await transaction
      .select()
      .from(appleTokens)
      .where(eq(appleTokens.userId, userId));
    return row;
  }

  /** After a job's last attempt, the queue would keep it and the token in its payload forever. */
  async deleteFailedJobs(jobName: string): Promise<void> {
    await this.database.execute(sql`
      SELECT graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE task_identifier = ${jobName} AND attempts >= max_attempts
      ))
    `);
  }
}
