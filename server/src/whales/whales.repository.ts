import { Injectable } from '@nestjs/common';
import { and, type Column, desc, eq, gte, lte, ne, notInArray, type SQL, sql } from 'drizzle-orm';
import { matchAfterCursor } from '../api/pagination.js';
import { type Database, InjectDatabase } from '../database/database.js';
import type { WhaleAsset } from './assets.js';
import { RESERVED_LABELS } from './labels/labels.js';
import type { WhaleQuery } from './whales.schemas.js';
import { type WhaleTransferRow, whaleTransfers } from './whales.tables.js';

export interface AssetFlowRow {
  asset: WhaleAsset;
  inflowUsd: string;
  outflowUsd: string;
}

@Injectable()
export class WhalesRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  listTransfers(query: WhaleQuery): Promise<WhaleTransferRow[]> {
    const { asset, minUsd, coinId, from, to, cursor, limit } = query;
    const { ts, id } = whaleTransfers;
    return this.database
      .select()
      .from(whaleTransfers)
      .where(
        and(
          asset ? eq(whaleTransfers.asset, asset) : undefined,
          minUsd ? gte(whaleTransfers.usdValue, minUsd) : undefined,
          coinId ? eq(whaleTransfers.coinId, coinId) : undefined,
          from ? gte(ts, from) : undefined,
          to ? lte(ts, to) : undefined,
          matchAfterCursor(ts, id, cursor),
        ),
      )
      .orderBy(desc(ts), desc(id))
      .limit(limit);
  }

  async findTransfer(id: string): Promise<WhaleTransferRow | undefined> {
    const [row] = await this.database
      .select()
      .from(whaleTransfers)
      .where(eq(whaleTransfers.id, id));
    return row;
  }

  /** A transfer between two exchanges is both an outflow and an inflow; one within an exchange is neither. */
  sumExchangeFlows(since: Date): Promise<AssetFlowRow[]> {
    const { asset, fromLabel, toLabel, ts } = whaleTransfers;
    return this.database
      .select({
        asset,
        inflowUsd: sumUsdWhereExchange(toLabel),
        outflowUsd: sumUsdWhereExchange(fromLabel),
      })
      .from(whaleTransfers)
      .where(and(gte(ts, since), ne(fromLabel, toLabel)))
      .groupBy(asset);
  }
}

function sumUsdWhereExchange(label: Column): SQL<string> {
  const isExchange = notInArray(label, RESERVED_LABELS);
  return sql`coalesce(sum(${whaleTransfers.usdValue}) FILTER (WHERE ${isExchange}), 0)`;
}
