import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../database/database.js';
import { type FiatRateRow, fiatRates, type PublishedRate } from './fiat-rates.tables.js';

@Injectable()
export class FiatRatesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the newest rates first. */
  listRates(): Promise<FiatRateRow[]> {
    return this.database
      .select()
      .from(fiatRates)
      .orderBy(sql`${fiatRates.date} DESC`, fiatRates.currency);
  }

  /** A rate never replaces one with a later date. */
  async saveRates(rates: PublishedRate[]): Promise<void> {
    await this.database
      .insert(fiatRates)
      .values(rates)
      .onConflictDoUpdate({
        target: fiatRates.currency,
        set: {
          unitsPerUsd: sql`excluded.units_per_usd`,
          date: sql`excluded.date`,
          previousUnitsPerUsd: sql`${fiatRates.unitsPerUsd}`,
          replacedAt: new Date(),
        },
        setWhere: sql`excluded.date >= ${fiatRates.date}
          AND (excluded.date, excluded.units_per_usd) <> (${fiatRates.date}, ${fiatRates.unitsPerUsd})`,
      });
  }
}
