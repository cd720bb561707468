import { Injectable } from '@nestjs/common';
import { and, desc, eq, gte, inArray, lt, lte } from 'drizzle-orm';
import { type Database, InjectDatabase } from '../../database/database.js';
import type { Chain } from '../assets.js';
import {
  type NewWhaleTransfer,
  orphanedTransfers,
  type ScannedBlockRow,
  scannedBlocks,
  whaleTransfers,
} from '../whales.tables.js';

/** The deepest reorganisation that can be traced. Ethereum finalises a block within about 100. */
const RETAINED_BLOCK_COUNT = 200;
/** Keeps a statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

@Injectable()
export class ScannerRepository {
  constructor(@InjectDatabase() private readonly database: Database) {}

  /** Returns the highest block first. */
  listScannedBlocks(chain: Chain): Promise<ScannedBlockRow[]> {
    return this.database
      .select()
      .from(scannedBlocks)
      .where(eq(scannedBlocks.chain, chain))
      .orderBy(desc(scannedBlocks.height));
  }

  /**
   * Commits the transfers together with the cursor. If two processes scan the same block, the
   * primary key of `scanned_blocks` rolls the second one back.
   */
  saveBlock(block: ScannedBlockRow, transfers: NewWhaleTransfer[]): Promise<void> {
    return this.database.transaction(async (transaction) => {
      await transaction.insert(scannedBlocks).values(block);
      const isExpired = lte(scannedBlocks.height, block.height - RETAINED_BLOCK_COUNT);
      await transaction
        .delete(scannedBlocks)
        .where(and(eq(scannedBlocks.chain, block.chain), isExpired));
      for (let offset = 0; offset < transfers.length; offset += INSERT_BATCH_SIZE) {
        await insertTransfers(transaction, transfers.slice(offset, offset + INSERT_BATCH_SIZE));
      }
    });
  }

  /** Deletes the blocks at and above `height`, with their transfers. */
  deleteBlocksFrom(chain: Chain, height: number): Promise<void> {
    const { id, txHash, transferIndex, detectedAt, blockHeight } = whaleTransfers;
    const isOrphaned = and(eq(whaleTransfers.chain, chain), gte(blockHeight, height));
    return this.database.transaction(async (transaction) => {
      await transaction
        .delete(scannedBlocks)
        .where(and(eq(scannedBlocks.chain, chain), gte(scannedBlocks.height, height)));
      const identities = transaction
        .select({ id, txHash, transferIndex, detectedAt })
        .from(whaleTransfers)
        .where(isOrphaned);
      await transaction.insert(orphanedTransfers).select(identities);
      await transaction.delete(whaleTransfers).where(isOrphaned);
    });
  }

  async deleteTransfersBefore(time: Date): Promise<void> {
    await this.database.delete(whaleTransfers).where(lt(whaleTransfers.ts, time));
    await this.database.delete(orphanedTransfers).where(lt(orphanedTransfers.detectedAt, time));
  }
}

/** A transfer that was orphaned gets its earlier `id` and `detectedAt` back. */
async function insertTransfers(
  transaction: Database,
  transfers: NewWhaleTransfer[],
): Promise<void> {
  const txHashes = transfers.map(({ txHash }) => txHash);
  const identities = await transaction
    .delete(orphanedTransfers)
    .where(inArray(orphanedTransfers.txHash, txHashes))
    .returning();
  const rows = transfers.map((transfer) => {
    const identity = identities.find(
      ({ txHash, transferIndex }) =>
        txHash === transfer.txHash && transferIndex === transfer.transferIndex,
    );
    return { ...transfer, ...identity };
  });
  await transaction.insert(whaleTransfers).values(rows);
}
