import { describe, expect, it } from 'vitest';
import { ExchangeDirectory } from '../labels/exchange-directory.js';
import { extractEthereumTransfers, TRANSFER_TOPIC, ZERO_ADDRESS } from './ethereum-transfers.js';
import { ethereumReceiptSchema, ethereumTransactionSchema } from './ethereum.schemas.js';

const SENDER = `0x${'1'.repeat(40)}`;
const RECIPIENT = `0x${'2'.repeat(40)}`;
const BINANCE = '0x28C6c06298d514Db089934071355E5743bf21d60';
const USDT = '0xdAC17F958D2ee523a2206206994597C13D831ec7';
const WETH = '0xc02aaa39b223fe8d0a0e5c4f27ead9083c756cc2';
const HASH = `0x${'a'.repeat(64)}`;

function padToWord(hex: string) {
  return `0x${hex.slice(2).padStart(64, '0')}`;
}

function buildLog(from = SENDER, to = RECIPIENT, address = USDT) {
  return {
    address,
    topics: [TRANSFER_TOPIC, padToWord(from), padToWord(to)],
    data: padToWord('0x64'),
  };
}

function extractTransfers(transactionFields: object, receiptFields: object = {}) {
  const transaction = {
    hash: HASH,
    from: SENDER,
    to: RECIPIENT,
    value: '0x0',
    ...transactionFields,
  };
  const receipt = {
    transactionHash: HASH,
    blockHash: HASH,
    status: '0x1',
    logs: [],
    ...receiptFields,
  };
  return extractEthereumTransfers(
    ethereumTransactionSchema.parse(transaction),
    ethereumReceiptSchema.parse(receipt),
    new ExchangeDirectory(),
  );
}

function extractFromLogs(...logs: object[]) {
  return extractTransfers({}, { logs });
}

describe('extractEthereumTransfers', () => {
  it('reads an ETH value beyond double precision exactly', () => {
    expect(extractTransfers({ value: '0x3635c9adc5dea00001' })).toMatchObject([
      { asset: 'ETH', baseUnits: 1_000_000_000_000_000_000_001n },
    ]);
  });

  it('ignores the value of a failed transaction', () => {
    expect(extractTransfers({ value: '0x64' }, { status: '0x0' })).toEqual([]);
  });

  it('counts ETH that funds a new contract', () => {
    const transfers = extractTransfers({ value: '0x64', to: null }, { contractAddress: RECIPIENT });

    expect(transfers).toMatchObject([{ asset: 'ETH', baseUnits: 100n, toLabel: 'unknown' }]);
  });

  it('returns both sides of a swap as separate transfers', () => {
    const transfers = extractFromLogs(buildLog(), buildLog(RECIPIENT, SENDER, WETH));

    expect(transfers).toMatchObject([
      { asset: 'USDT', transferIndex: 0 },
      { asset: 'WETH', transferIndex: 1 },
    ]);
  });

  it('ignores tokens that leave and return', () => {
    expect(extractFromLogs(buildLog(SENDER, RECIPIENT), buildLog(RECIPIENT, SENDER))).toEqual([]);
  });

  it.each([
    ['an untracked token', { address: RECIPIENT }],
    ['a removed log', { removed: true }],
    ['an ERC-721 transfer', { topics: [...buildLog().topics, HASH], data: '0x' }],
    ['another event', { topics: buildLog().topics.with(0, HASH) }],
  ])('ignores %s', (_title, overrides) => {
    expect(extractFromLogs({ ...buildLog(), ...overrides })).toEqual([]);
  });

  it.each([
    ['Binance', 'unknown', BINANCE, RECIPIENT],
    ['mint', 'Binance', ZERO_ADDRESS, BINANCE],
    ['unknown', 'burn', SENDER, ZERO_ADDRESS],
    ['Binance', 'burn', BINANCE, '0x000000000000000000000000000000000000dEaD'],
  ])('labels a transfer from %s to %s', (fromLabel, toLabel, from, to) => {
    expect(extractFromLogs(buildLog(from, to))).toMatchObject([{ fromLabel, toLabel }]);
  });

  it.each([
    [
      'Issue',
      'mint',
      'unknown',
      '0xcb8241adb0c3fdb35b70c24ce35c5eb0c17af7431c99f827d44a445ca624176a',
    ],
    [
      'Redeem',
      'unknown',
      'burn',
      '0x702d5967f45f6513a38ffc42d6ba9bf230bd40e8f53b16363c7eb4fd2deb9a44',
    ],
  ])("labels USDT's %s event as from %s to %s", (_event, fromLabel, toLabel, topic) => {
    const transfers = extractFromLogs({ ...buildLog(), topics: [topic] });

    expect(transfers).toMatchObject([{ asset: 'USDT', baseUnits: 100n, fromLabel, toLabel }]);
  });
});
