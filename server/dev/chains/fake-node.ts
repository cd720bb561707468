import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Chain } from '../../src/whales/assets.js';
import { hashSeed } from '../seeded-values.js';
import type { FakeUpstream } from '../upstream-server.js';

const GENESIS_TIME_MS = Date.UTC(2025, 0, 1);
const HEIGHT_DIGIT_COUNT = 8;

const requestSchema = z.object({
  id: z.unknown(),
  method: z.string(),
  params: z.array(z.unknown()),
});

export type RpcOutcome = { result: unknown } | { error: { code: number; message: string } };

export interface FakeBlock<Transaction> {
  height: number;
  hash: string;
  parentHash: string;
  time: Date;
  transactions: Transaction[];
}

/** Adds a block every `intervalMs`. Blocks depend only on their height, so a restart changes none. */
export interface BlockSchedule<Transaction> {
  intervalMs: number;
  buildTransactions(height: number): Transaction[];
}

/**
 * A chain behind a JSON-RPC route. Without a schedule it starts with an empty block at height 0.
 * A block from `mineBlock` replaces the scheduled block of its height and is not persisted.
 */
export abstract class FakeNode<Transaction> implements FakeUpstream {
  private minedBlocks: Omit<FakeBlock<Transaction>, 'parentHash'>[] = [];
  protected abstract readonly chain: Chain;

  constructor(private readonly schedule?: BlockSchedule<Transaction>) {}

  abstract getEnvironment(baseUrl: string): Record<string, string>;

  abstract handleCall(method: string, params: unknown[]): RpcOutcome;

  registerRoutes(server: FastifyInstance): void {
    server.post(`/${this.chain}`, (request, reply) => {
      if (!this.isAuthorized(request.headers.authorization)) {
        return reply.status(401).send();
      }
      const { id, method, params } = requestSchema.parse(request.body);
      return reply.send({ jsonrpc: '2.0', id, ...this.handleCall(method, params) });
    });
  }

  mineBlock(transactions: Transaction[] = [], time = new Date()): void {
    const height = this.getTipHeight() + 1;
    this.minedBlocks.push({
      height,
      hash: buildBlockHash(randomUUID(), height),
      time,
      transactions,
    });
  }

  /** Starts a reorganisation: the blocks mined next replace the last `blockCount` mined ones. */
  dropBlocks(blockCount: number): void {
    this.minedBlocks.splice(-blockCount, blockCount);
  }

  dropAllMinedBlocks(): void {
    this.minedBlocks = [];
  }

  protected isAuthorized(_authorization: string | undefined): boolean {
    return true;
  }

  protected getTipHeight(): number {
    const elapsedMs = Date.now() - GENESIS_TIME_MS;
    const scheduledHeight = this.schedule ? Math.floor(elapsedMs / this.schedule.intervalMs) : 0;
    return Math.max(scheduledHeight, this.minedBlocks.at(-1)?.height ?? 0);
  }

  protected findBlockByHeight(height: number): FakeBlock<Transaction> | null {
    if (!Number.isInteger(height) || height < 0 || height > this.getTipHeight()) {
      return null;
    }
    const minedBlock = this.minedBlocks.find((block) => block.height === height);
    const scheduledTime = new Date(GENESIS_TIME_MS + height * (this.schedule?.intervalMs ?? 0));
    return {
      height,
      hash: this.getBlockHash(height),
      parentHash: height === 0 ? '0'.repeat(64) : this.getBlockHash(height - 1),
      time: minedBlock?.time ?? scheduledTime,
      transactions: minedBlock?.transactions ?? this.schedule?.buildTransactions(height) ?? [],
    };
  }

  protected findBlockByHash(hash: string): FakeBlock<Transaction> | null {
    const block = this.findBlockByHeight(Number.parseInt(hash.slice(0, HEIGHT_DIGIT_COUNT), 16));
    return block?.hash === hash ? block : null;
  }

  private getBlockHash(height: number): string {
    const minedBlock = this.minedBlocks.find((block) => block.height === height);
    return minedBlock?.hash ?? buildBlockHash(`${this.chain}:${height}`, height);
  }
}

/** The hash starts with the height, so a scheduled block can be found by hash without an index. */
function buildBlockHash(seed: string, height: number): string {
  const prefix = height.toString(16).padStart(HEIGHT_DIGIT_COUNT, '0');
  return prefix + hashSeed(seed).slice(HEIGHT_DIGIT_COUNT);
}
