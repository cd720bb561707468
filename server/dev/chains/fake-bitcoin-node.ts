import { getUnixTime } from 'date-fns/getUnixTime';
import { FakeNode, type RpcOutcome } from './fake-node.js';
import type { FakeBitcoinTransaction } from './transactions.js';

const RPC_USERNAME = 'candlewire';
const RPC_PASSWORD = 'sample/p@ssword';

/** Requires Basic authentication, as Bitcoin Core does. */
export class FakeBitcoinNode extends FakeNode<FakeBitcoinTransaction> {
  protected readonly chain = 'bitcoin';

  getEnvironment(baseUrl: string): Record<string, string> {
    const url = new URL(this.chain, baseUrl);
    url.username = RPC_USERNAME;
    url.password = RPC_PASSWORD;
    return { BITCOIN_RPC_URL: url.href };
  }

  handleCall(method: string, [blockId]: unknown[]): RpcOutcome {
    switch (method) {
      case 'getblockcount':
        return { result: this.getTipHeight() };
      case 'getblockhash':
        return this.handleGetBlockHash(Number(blockId));
      case 'getblock':
        return this.handleGetBlock(String(blockId));
      default:
        return { error: { code: -32_601, message: 'Method not found' } };
    }
  }

  protected override isAuthorized(authorization: string | undefined): boolean {
    return authorization === `Basic ${btoa(`${RPC_USERNAME}:${RPC_PASSWORD}`)}`;
  }

  private handleGetBlockHash(height: number): RpcOutcome {
    const block = this.findBlockByHeight(height);
    if (!block) {
      return { error: { code: -8, message: 'Block height out of range' } };
    }
    return { result: block.hash };
  }

  private handleGetBlock(hash: string): RpcOutcome {
    const block = this.findBlockByHash(hash);
    if (!block) {
      return { error: { code: -5, message: 'Block not found' } };
    }
    return {
      result: {
        hash,
        height: block.height,
        confirmations: this.getTipHeight() - block.height + 1,
        previousblockhash: block.height === 0 ? undefined : block.parentHash,
        time: getUnixTime(block.time),
        tx: block.transactions,
      },
    };
  }
}
