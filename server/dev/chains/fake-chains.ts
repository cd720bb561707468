import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { createDecimalInputSchema } from '../../src/api/common.schemas.js';
import { describeError } from '../../src/logging/describe-error.js';
import { WHALE_ASSETS, type WhaleAsset } from '../../src/whales/assets.js';
import type { FakeUpstream } from '../upstream-server.js';
import { FakeBitcoinNode } from './fake-bitcoin-node.js';
import { FakeEthereumNode } from './fake-ethereum-node.js';
import { BITCOIN_SCHEDULE, ETHEREUM_SCHEDULE } from './sample-transfers.js';
import { buildBitcoinTransfer, buildEthereumTransfer } from './transactions.js';

const DEFAULT_AMOUNTS: Record<WhaleAsset, string> = {
  BTC: '1250',
  WBTC: '1250',
  ETH: '25000',
  WETH: '25000',
  USDT: '75000000',
  USDC: '75000000',
  DAI: '75000000',
};

const commandSchema = z.object({
  asset: z.enum(WHALE_ASSETS).default('BTC'),
  amount: z.coerce
    .string()
    .pipe(createDecimalInputSchema(18))
    .refine((text) => Number(text) > 0, { error: 'must be positive' })
    .optional(),
  from: z.string().default('unknown'),
  to: z.string().default('Coinbase'),
});

/** Both nodes with sample transfers, a block explorer's page, and the control that mines a transfer. */
export class FakeChains implements FakeUpstream {
  private readonly bitcoin = new FakeBitcoinNode(BITCOIN_SCHEDULE);
  private readonly ethereum = new FakeEthereumNode(ETHEREUM_SCHEDULE);

  registerRoutes(server: FastifyInstance): void {
    this.bitcoin.registerRoutes(server);
    this.ethereum.registerRoutes(server);
    server.get<{ Params: { hash: string } }>('/explorer/:hash', (request, reply) =>
      reply.type('text/plain').send(`Sample transaction ${request.params.hash}`),
    );
    server.post('/controls/whales', (request, reply) => {
      try {
        return reply.send({ txHash: this.mineTransfer(commandSchema.parse(request.body ?? {})) });
      } catch (error) {
        return reply.status(400).send({ message: describeError(error) });
      }
    });
  }

  getEnvironment(baseUrl: string): Record<string, string> {
    return {
      ...this.bitcoin.getEnvironment(baseUrl),
      ...this.ethereum.getEnvironment(baseUrl),
      BITCOIN_EXPLORER_URL: `${baseUrl}/explorer/{hash}`,
      ETHEREUM_EXPLORER_URL: `${baseUrl}/explorer/{hash}`,
    };
  }

  /** Returns the transaction's hash. */
  private mineTransfer({ asset, amount, from, to }: z.infer<typeof commandSchema>): string {
    const options = { amount: amount ?? DEFAULT_AMOUNTS[asset], from, to };
    if (asset === 'BTC') {
      const transaction = buildBitcoinTransfer(options);
      this.bitcoin.mineBlock([transaction]);
      return transaction.txid;
    }
    const transaction = buildEthereumTransfer(asset, options);
    this.ethereum.mineBlock([transaction]);
    return transaction.hash;
  }
}
