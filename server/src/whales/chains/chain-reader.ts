import type { Chain, WhaleAsset } from '../assets.js';

/** A transfer of any size, before it is priced. */
export interface ChainTransfer {
  txHash: string;
  transferIndex: number;
  asset: WhaleAsset;
  /** The amount in the asset's smallest unit, such as satoshis or wei. */
  baseUnits: bigint;
  fromLabel: string;
  toLabel: string;
}

export interface ChainBlock {
  height: number;
  hash: string;
  /** Undefined for Bitcoin's genesis block. */
  parentHash: string | undefined;
  time: Date;
  transfers: ChainTransfer[];
}

/** Reads a node's current main chain. */
export interface ChainReader {
  readonly chain: Chain;
  /** How many blocks the first scan reads, so that a new installation's feed is not empty. */
  readonly initialBlockCount: number;
  getTipHeight(signal: AbortSignal): Promise<number>;
  getBlockHash(height: number, signal: AbortSignal): Promise<string>;
  getBlock(height: number, signal: AbortSignal): Promise<ChainBlock>;
}
