import { fromUnixTime } from 'date-fns/fromUnixTime';
import { z } from 'zod';
import type { ExchangeDirectory } from '../labels/exchange-directory.js';
import type { ChainBlock, ChainReader } from './chain-reader.js';
import { extractEthereumTransfers } from './ethereum-transfers.js';
import {
  ethereumBlockSchema,
  ethereumHeaderSchema,
  ethereumReceiptSchema,
  integerQuantitySchema,
} from './ethereum.schemas.js';
import type { JsonRpcClient } from './json-rpc-client.js';

const receiptsSchema = z.array(ethereumReceiptSchema);

export function encodeQuantity(value: number | bigint): string {
  return `0x${value.toString(16)}`;
}

export class EthereumReader implements ChainReader {
  readonly chain = 'ethereum';
  /** About 20 minutes. */
  readonly initialBlockCount = 100;

  constructor(
    private readonly client: JsonRpcClient,
    private readonly directory: ExchangeDirectory,
  ) {}

  getTipHeight(signal: AbortSignal): Promise<number> {
    return this.client.callMethod('eth_blockNumber', [], integerQuantitySchema, signal);
  }

  async getBlockHash(height: number, signal: AbortSignal): Promise<string> {
    const params = [encodeQuantity(height), false];
    const header = await this.client.callMethod(
      'eth_getBlockByNumber',
      params,
      ethereumHeaderSchema,
      signal,
    );
    return header.hash;
  }

  async getBlock(height: number, signal: AbortSignal): Promise<ChainBlock> {
    const blockNumber = encodeQuantity(height);
    const [block, receipts] = await Promise.all([
      this.client.callMethod(
        'eth_getBlockByNumber',
        [blockNumber, true],
        ethereumBlockSchema,
        signal,
      ),
      this.client.callMethod('eth_getBlockReceipts', [blockNumber], receiptsSchema, signal),
    ]);
    const receiptsByHash = new Map(receipts.map((receipt) => [receipt.transactionHash, receipt]));
    const transfers = block.transactions.flatMap((transaction) => {
      const receipt = receiptsByHash.get(transaction.hash);
      // A reorganisation between the two calls yields the receipts of another block.
      if (receipt?.blockHash !== block.hash) {
        throw new Error(`eth_getBlockReceipts does not match the transactions of block ${height}`);
      }
      return extractEthereumTransfers(transaction, receipt, this.directory);
    });
    const { hash, parentHash, timestamp } = block;
    return { height, hash, parentHash, time: fromUnixTime(timestamp), transfers };
  }
}
