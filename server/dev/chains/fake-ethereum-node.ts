import { getUnixTime } from 'date-fns/getUnixTime';
import { encodeQuantity } from '../../src/whales/chains/ethereum-reader.js';
import { type FakeBlock, FakeNode, type RpcOutcome } from './fake-node.js';
import type { FakeEthereumTransaction } from './transactions.js';

export class FakeEthereumNode extends FakeNode<FakeEthereumTransaction> {
  protected readonly chain = 'ethereum';

  getEnvironment(baseUrl: string): Record<string, string> {
    return { ETHEREUM_RPC_URL: `${baseUrl}/${this.chain}` };
  }

  handleCall(method: string, [blockNumber, includesTransactions]: unknown[]): RpcOutcome {
    const block = this.findBlockByHeight(Number(blockNumber));
    switch (method) {
      case 'eth_blockNumber':
        return { result: encodeQuantity(this.getTipHeight()) };
      case 'eth_getBlockByNumber':
        return { result: block && encodeBlock(block, includesTransactions === true) };
      case 'eth_getBlockReceipts':
        return { result: block && encodeReceipts(block) };
      default:
        return { error: { code: -32_601, message: `the method ${method} does not exist` } };
    }
  }
}

function encodeBlock(
  block: FakeBlock<FakeEthereumTransaction>,
  includesTransactions: boolean,
): object {
  return {
    number: encodeQuantity(block.height),
    hash: `0x${block.hash}`,
    parentHash: `0x${block.parentHash}`,
    timestamp: encodeQuantity(getUnixTime(block.time)),
    transactions: block.transactions.map(({ hash, from, to, value }) =>
      includesTransactions ? { hash, from, to, value } : hash,
    ),
  };
}

function encodeReceipts(block: FakeBlock<FakeEthereumTransaction>): object[] {
  return block.transactions.map(({ hash, status, logs }) => ({
    transactionHash: hash,
    blockHash: `0x${block.hash}`,
    blockNumber: encodeQuantity(block.height),
    status,
    logs,
  }));
}
