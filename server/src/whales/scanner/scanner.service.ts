import { Injectable, Logger } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { BroadcastService } from '../../database/broadcast.service.js';
import type { Chain } from '../assets.js';
import type { ChainBlock, ChainReader } from '../chains/chain-reader.js';
import { WHALE_TRANSFERS_STORED } from '../whales.events.js';
import type { ScannedBlockRow } from '../whales.tables.js';
import { BlockPricingService } from './block-pricing.service.js';
import { ScannerRepository } from './scanner.repository.js';

/** Splits a long catch-up into several scans, each of which reports to `/health`. */
const MAX_BLOCKS_PER_SCAN = 200;

@Injectable()
export class ScannerService {
  private readonly logger = new Logger(ScannerService.name);

  constructor(
    private readonly repository: ScannerRepository,
    private readonly pricing: BlockPricingService,
    private readonly events: EventEmitter2,
    private readonly broadcast: BroadcastService,
  ) {}

  /** Stores the blocks between the cursor and the tip. After a failure, the next scan resumes at the same block. */
  async scanChain(reader: ChainReader, signal: AbortSignal): Promise<void> {
    const tipHeight = await reader.getTipHeight(signal);
    const cursor = await this.rewindToMainChain(reader, tipHeight, signal);
    const initialHeight = Math.max(0, tipHeight - reader.initialBlockCount + 1);
    const firstHeight = cursor ? cursor.height + 1 : initialHeight;
    const lastHeight = Math.min(tipHeight, firstHeight + MAX_BLOCKS_PER_SCAN - 1);

    let expectedParentHash = cursor?.hash;
    for (let height = firstHeight; height <= lastHeight; height += 1) {
      const block = await reader.getBlock(height, signal);
      if (expectedParentHash !== undefined && block.parentHash !== expectedParentHash) {
        // The chain reorganised during this scan; the next one rewinds.
        throw new Error(`Block ${height} does not extend the scanned block ${height - 1}`);
      }
      await this.storeBlock(reader.chain, block);
      expectedParentHash = block.hash;
    }
  }

  /** Deletes the scanned blocks that the node has replaced, and returns the highest that remains. */
  private async rewindToMainChain(
    reader: ChainReader,
    tipHeight: number,
    signal: AbortSignal,
  ): Promise<ScannedBlockRow | undefined> {
    const { chain } = reader;
    const blocks = await this.repository.listScannedBlocks(chain);
    const [cursor] = blocks;
    // A node that lags, as one behind a load balancer may, has not dropped the blocks above its tip.
    const comparableBlocks = blocks.filter(({ height }) => height <= tipHeight);
    if (cursor && comparableBlocks.length === 0) {
      throw new Error(
        `The node's tip ${tipHeight} is far below the scanned height ${cursor.height}`,
      );
    }
    const forkHeight = await findForkHeight(reader, comparableBlocks, signal);
    if (forkHeight === null) {
      return cursor;
    }
    this.logger.log({ message: 'Chain reorganised', chain, forkHeight });
    await this.repository.deleteBlocksFrom(chain, forkHeight);
    await this.publishChange();
    return blocks.find(({ height }) => height < forkHeight);
  }

  private async storeBlock(chain: Chain, block: ChainBlock): Promise<void> {
    const transfers = await this.pricing.selectWhaleTransfers(chain, block);
    await this.repository.saveBlock({ chain, height: block.height, hash: block.hash }, transfers);
    if (transfers.length > 0) {
      await this.publishChange();
    }
  }

  private async publishChange(): Promise<void> {
    await this.events.emitAsync(WHALE_TRANSFERS_STORED);
    await this.broadcast.publish('whales');
  }
}

/** Returns the lowest height at which the node has another block, or null. `blocks` are highest first. */
async function findForkHeight(
  reader: ChainReader,
  blocks: ScannedBlockRow[],
  signal: AbortSignal,
): Promise<number | null> {
  let forkHeight: number | null = null;
  for (const { height, hash } of blocks) {
    if ((await reader.getBlockHash(height, signal)) === hash) {
      break;
    }
    forkHeight = height;
  }
  return forkHeight;
}
