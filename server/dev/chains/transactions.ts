import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { z } from 'zod';
import { ASSET_DEFINITIONS, type Chain, type EthereumAsset } from '../../src/whales/assets.js';
import type { bitcoinTransactionSchema } from '../../src/whales/chains/bitcoin.schemas.js';
import { encodeQuantity } from '../../src/whales/chains/ethereum-reader.js';
import { TRANSFER_TOPIC, ZERO_ADDRESS } from '../../src/whales/chains/ethereum-transfers.js';
import type {
  EthereumLog,
  ethereumTransactionSchema,
} from '../../src/whales/chains/ethereum.schemas.js';
import { BUILT_IN_ADDRESSES } from '../../src/whales/labels/built-in-wallets.js';
import { BURN_LABEL, MINT_LABEL, UNKNOWN_LABEL } from '../../src/whales/labels/labels.js';
import { hashSeed } from '../seeded-values.js';

const CHANGE_BTC = 2.5;
const FEE_BTC = 0.0001;

/** A transaction as `getblock` returns it. The fake passes any further fields through. */
export type FakeBitcoinTransaction = z.input<typeof bitcoinTransactionSchema>;

/** A transaction in wire format, together with the fields of its receipt. */
export interface FakeEthereumTransaction extends z.input<typeof ethereumTransactionSchema> {
  status: string;
  logs: EthereumLog[];
}

export interface TransferOptions {
  /** In whole units of the asset. */
  amount: string;
  /** A label: the name of a built-in exchange, `unknown` (the default), or on Ethereum `mint`. */
  from?: string;
  /** As `from`, with `burn` in place of `mint`. */
  to?: string;
  /** Determines the hash and the unknown addresses. Random by default. */
  seed?: string;
}

export function buildBitcoinOutput(
  address: string,
  value: number,
): FakeBitcoinTransaction['vout'][number] {
  return { value, scriptPubKey: { hex: `0014${hashSeed(address).slice(0, 40)}`, address } };
}

/** Builds a payment whose change returns to the sender. */
export function buildBitcoinTransfer(options: TransferOptions): FakeBitcoinTransaction {
  const { hash, sender, recipient } = resolveTransfer('bitcoin', options);
  const value = Number(options.amount);
  return {
    txid: hash,
    vin: [{ prevout: buildBitcoinOutput(sender, value + CHANGE_BTC + FEE_BTC) }],
    vout: [buildBitcoinOutput(recipient, value), buildBitcoinOutput(sender, CHANGE_BTC)],
  };
}

export function buildEthereumTransfer(
  asset: EthereumAsset,
  options: TransferOptions,
): FakeEthereumTransaction {
  const { hash, sender, recipient } = resolveTransfer('ethereum', options);
  const { contract, decimals } = ASSET_DEFINITIONS[asset];
  const value = encodeQuantity(BigInt(new Big(options.amount).times(`1e${decimals}`).toFixed(0)));
  const transaction = { hash: `0x${hash}`, from: sender, status: '0x1' };
  if (contract === undefined) {
    return { ...transaction, to: recipient, value, logs: [] };
  }
  const topics = [TRANSFER_TOPIC, padToWord(sender), padToWord(recipient)];
  const log = { address: contract, topics, data: padToWord(value), removed: false };
  return { ...transaction, to: contract, value: '0x0', logs: [log] };
}

function padToWord(hex: string): string {
  return `0x${hex.slice(2).padStart(64, '0')}`;
}

/** An exchange sends from its first address and receives at its last, so it can pay itself. */
function resolveTransfer(
  chain: Chain,
  { from = UNKNOWN_LABEL, to = UNKNOWN_LABEL, seed = randomUUID() }: TransferOptions,
): { hash: string; sender: string; recipient: string } {
  const sender = listAddresses(chain, from, `${seed}:from`).at(0);
  const recipient = listAddresses(chain, to, `${seed}:to`).at(-1);
  if (sender === undefined || recipient === undefined) {
    const labels = [UNKNOWN_LABEL, ...Object.keys(BUILT_IN_ADDRESSES[chain])].join(', ');
    throw new Error(`from "${from}" and to "${to}" must each be one of: ${labels}`);
  }
  return { hash: hashSeed(seed), sender, recipient };
}

function listAddresses(chain: Chain, label: string, seed: string): string[] {
  if (label === UNKNOWN_LABEL) {
    const prefix = chain === 'bitcoin' ? 'bc1q' : '0x';
    return [prefix + hashSeed(seed).slice(0, 40)];
  }
  if (chain === 'ethereum' && (label === MINT_LABEL || label === BURN_LABEL)) {
    return [ZERO_ADDRESS];
  }
  return BUILT_IN_ADDRESSES[chain][label] ?? [];
}
