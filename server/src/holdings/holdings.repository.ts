import { Injectable } from '@nestjs/common';
import { and, eq, type SQL } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { getOnlyRow } from '../database/rows.js';
import { type HoldingRow, holdings } from './holdings.tables.js';

@Injectable()
export class HoldingsRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listHoldings(userId: string): Promise<HoldingRow[]> {
    return this.database
      .select()
      .from(holdings)
      .where(eq(holdings.userId, userId))
      .orderBy(holdings.buyDate, holdings.id);
  }

  async findHolding(
    userId: string,
    id: string,
    transaction: Database,
  ): Promise<HoldingRow | undefined> {
    const [row] = await transaction.select().from(holdings).where(matchHolding(userId, id));
    return row;
  }

  countHoldings(userId: string, transaction: Database): Promise<number> {
    return transaction.$count(holdings, eq(holdings.userId, userId));
  }

  async insertHolding(row: HoldingRow, transaction: Database): Promise<HoldingRow> {
    return getOnlyRow(await transaction.insert(holdings).values(row).returning());
  }

  /** Returns undefined when the user has no holding with this id. */
  async updateHolding({ userId, id, ...values }: HoldingRow): Promise<HoldingRow | undefined> {
    const [row] = await this.database
      .update(holdings)
      .set(values)
      .where(matchHolding(userId, id))
      .returning();
    return row;
  }

  /** Returns whether the user had a holding with this id. */
  async deleteHolding(userId: string, id: string): Promise<boolean> {
    const { rowCount } = await this.database.delete(holdings).where(matchHolding(userId, id));
    return rowCount === 1;
  }
}

function matchHolding(userId: string, id: string): SQL | undefined {
  return and(eq(holdings.userId, userId), eq(holdings.id, id));
}
