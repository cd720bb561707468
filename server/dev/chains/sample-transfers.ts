import { millisecondsInMinute } from 'date-fns/constants';
import type { EthereumAsset } from '../../src/whales/assets.js';
import { getSeededInteger } from '../seeded-values.js';
import type { BlockSchedule } from './fake-node.js';
import {
  buildBitcoinTransfer,
  buildEthereumTransfer,
  type FakeBitcoinTransaction,
  type FakeEthereumTransaction,
  type TransferOptions,
} from './transactions.js';

const ETHEREUM_BLOCKS_PER_TRANSFER = 5;
const MIN_AMOUNT_FRACTION = 0.75;
const AMOUNT_STEP_COUNT = 1e9;

interface Template {
  /** Worth less than $150M, so that an end-to-end test can set a threshold that no sample reaches. */
  maxAmount: number;
  from?: string;
  to?: string;
}

const BITCOIN_TEMPLATES: Template[] = [
  { maxAmount: 980, to: 'Coinbase' },
  { maxAmount: 42, from: 'Binance' },
  { maxAmount: 260 },
  { maxAmount: 130, from: 'Bitfinex' },
  { maxAmount: 18, to: 'Bybit' },
  { maxAmount: 720, from: 'Binance', to: 'Binance' },
  { maxAmount: 75, from: 'OKX', to: 'Kraken' },
  { maxAmount: 840, from: 'Coinbase' },
  { maxAmount: 29 },
  { maxAmount: 190, to: 'Binance' },
  { maxAmount: 510, from: 'Kraken' },
];

const ETHEREUM_TEMPLATES: (Template & { asset: EthereumAsset })[] = [
  { asset: 'USDT', maxAmount: 52_000_000, from: 'Binance' },
  { asset: 'ETH', maxAmount: 11_000, from: 'Kraken' },
  { asset: 'USDC', maxAmount: 21_000_000, to: 'OKX' },
  { asset: 'WBTC', maxAmount: 64 },
  { asset: 'ETH', maxAmount: 900, to: 'Coinbase' },
  { asset: 'USDC', maxAmount: 80_000_000, from: 'mint' },
  { asset: 'USDT', maxAmount: 720_000, to: 'KuCoin' },
  { asset: 'WETH', maxAmount: 2400 },
  { asset: 'DAI', maxAmount: 6_500_000 },
  { asset: 'ETH', maxAmount: 4800, from: 'Binance' },
  { asset: 'USDT', maxAmount: 142_000_000, to: 'Bitfinex' },
  { asset: 'USDC', maxAmount: 3_200_000, from: 'Coinbase' },
  { asset: 'ETH', maxAmount: 19_000, from: 'Coinbase', to: 'Coinbase' },
  { asset: 'WBTC', maxAmount: 150, from: 'Binance' },
  { asset: 'USDC', maxAmount: 34_000_000, to: 'burn' },
  { asset: 'USDT', maxAmount: 12_000_000, from: 'HTX', to: 'Binance' },
  { asset: 'ETH', maxAmount: 1600, to: 'Gemini' },
  { asset: 'DAI', maxAmount: 940_000, to: 'Kraken' },
  { asset: 'USDT', maxAmount: 2_400_000 },
];

export const BITCOIN_SCHEDULE: BlockSchedule<FakeBitcoinTransaction> = {
  intervalMs: 10 * millisecondsInMinute,
  buildTransactions(height) {
    const template = BITCOIN_TEMPLATES[height % BITCOIN_TEMPLATES.length];
    return template ? [buildBitcoinTransfer(sampleTransfer(template, `BTC:${height}`))] : [];
  },
};

export const ETHEREUM_SCHEDULE: BlockSchedule<FakeEthereumTransaction> = {
  intervalMs: 12_000,
  buildTransactions(height) {
    const transferNumber = Math.floor(height / ETHEREUM_BLOCKS_PER_TRANSFER);
    const template = ETHEREUM_TEMPLATES[transferNumber % ETHEREUM_TEMPLATES.length];
    if (!template || height % ETHEREUM_BLOCKS_PER_TRANSFER !== 0) {
      return [];
    }
    return [buildEthereumTransfer(template.asset, sampleTransfer(template, `ETH:${height}`))];
  },
};

/** Half of the amounts are round numbers, as on the real chains. */
function sampleTransfer({ maxAmount, from, to }: Template, seed: string): TransferOptions {
  const step = getSeededInteger(`${seed}:amount`, 0, AMOUNT_STEP_COUNT);
  const fraction = MIN_AMOUNT_FRACTION + (1 - MIN_AMOUNT_FRACTION) * (step / AMOUNT_STEP_COUNT);
  const significantDigits = step % 2 === 0 ? 2 : 9;
  const amount = Number((maxAmount * fraction).toPrecision(significantDigits));
  return { amount: String(amount), from, to, seed };
}
