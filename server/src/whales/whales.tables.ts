import {
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns.js';
import { CHAINS, WHALE_ASSETS } from './assets.js';

export const chainEnum = pgEnum('chain', CHAINS);
export const whaleAssetEnum = pgEnum('whale_asset', WHALE_ASSETS);

export const whaleTransfers = pgTable(
  'whale_transfers',
  {
    /** Random, because guests see it: an id derived from `txHash` would identify the transaction. */
    id: uuid().primaryKey().defaultRandom(),
    chain: chainEnum().notNull(),
    asset: whaleAssetEnum().notNull(),
    /** The coin that prices the asset and that whale alerts match. */
    coinId: text().notNull(),
    amount: numeric().notNull(),
    usdValue: numeric().notNull(),
    /** The coin's trading volume when the transfer was stored. */
    volume24hUsd: numeric('volume_24h_usd'),
    /** An exchange's name, `mint`, `burn` or `unknown`. */
    fromLabel: text().notNull(),
    toLabel: text().notNull(),
    txHash: text().notNull(),
    /** The position among the transaction's transfers, which is the same in any block. */
    transferIndex: integer().notNull().default(0),
    blockHeight: integer().notNull().default(0),
    /** The time of the block. */
    ts: timestamptz().notNull(),
    /** When the scanner first stored the transfer. */
    detectedAt: timestamptz().notNull(),
  },
  (table) => [
    index().on(table.ts, table.id),
    index().on(table.asset, table.ts, table.id),
    index().on(table.usdValue),
    index().on(table.detectedAt),
    index().on(table.chain, table.blockHeight),
  ],
);

/** The most recent blocks that were scanned. The highest of a chain is the scanner's cursor. */
export const scannedBlocks = pgTable(
  'scanned_blocks',
  {
    chain: chainEnum().notNull(),
    height: integer().notNull(),
    hash: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.chain, table.height] })],
);

/**
 * The identity of each transfer that a reorganisation removed. Most are mined again within a block
 * or two; restoring `id` and `detectedAt` keeps a sent push's link valid and repeats no alert.
 */
export const orphanedTransfers = pgTable(
  'orphaned_transfers',
  {
    id: uuid().primaryKey(),
    txHash: text().notNull(),
    transferIndex: integer().notNull(),
    detectedAt: timestamptz().notNull(),
  },
  (table) => [index().on(table.txHash)],
);

export type WhaleTransferRow = typeof whaleTransfers.$inferSelect;
export type ScannedBlockRow = typeof scannedBlocks.$inferSelect;
export type NewWhaleTransfer = typeof whaleTransfers.$inferInsert;
