import { Logger } from '@nestjs/common';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { z } from 'zod';
import type { ExchangeDirectory } from '../labels/exchange-directory.js';
import { extractBitcoinTransfer } from './bitcoin-transfers.js';
import {
  bitcoinBlockSchema,
  bitcoinHashSchema,
  type BitcoinTransaction,
} from './bitcoin.schemas.js';
import type { ChainBlock, ChainReader } from './chain-reader.js';
import type { JsonRpcClient } from './json-rpc-client.js';

const VERBOSITY_WITH_PREVOUT = 3;

export class BitcoinReader implements ChainReader {
  readonly chain = 'bitcoin';
  /** About three hours. */
  readonly initialBlockCount = 18;
  private readonly logger = new Logger(BitcoinReader.name);

  constructor(
    private readonly client: JsonRpcClient,
    private readonly directory: ExchangeDirectory,
  ) {}

  getTipHeight(signal: AbortSignal): Promise<number> {
    return this.client.callMethod('getblockcount', [], z.int32().nonnegative(), signal);
  }

  getBlockHash(height: number, signal: AbortSignal): Promise<string> {
    return this.client.callMethod('getblockhash', [height], bitcoinHashSchema, signal);
  }

  async getBlock(height: number, signal: AbortSignal): Promise<ChainBlock> {
    const hash = await this.getBlockHash(height, signal);
    const params = [hash, VERBOSITY_WITH_PREVOUT];
    const block = await this.client.callMethod('getblock', params, bitcoinBlockSchema, signal);
    if (block.tx.some(isMissingPrevout)) {
      this.logger.warn({
        message:
          'getblock returned no prevout, so amounts include change; use Bitcoin Core 23 or later',
        height,
      });
    }
    return {
      height,
      hash,
      parentHash: block.previousblockhash,
      time: fromUnixTime(block.time),
      transfers: block.tx.flatMap(
        (transaction) => extractBitcoinTransfer(transaction, this.directory) ?? [],
      ),
    };
  }
}

function isMissingPrevout({ vin }: BitcoinTransaction): boolean {
  return vin.some((input) => input.coinbase === undefined && input.prevout === undefined);
}
