import { describe, expect, it } from 'vitest';
import { ExchangeDirectory } from '../labels/exchange-directory.js';
import { extractBitcoinTransfer } from './bitcoin-transfers.js';
import { bitcoinTransactionSchema } from './bitcoin.schemas.js';

const directory = new ExchangeDirectory([
  { address: 'kraken', exchange: 'Kraken' },
  { address: 'binance', exchange: 'Binance' },
]);

type BitcoinsByAddress = Record<string, number>;

function buildOutputs(values: BitcoinsByAddress) {
  return Object.entries(values).map(([address, value]) => ({
    value,
    scriptPubKey: { hex: `script-${address}`, address },
  }));
}

function extractFromWire(vin: object[], vout: object[]) {
  const transaction = bitcoinTransactionSchema.parse({ txid: 'a'.repeat(64), vin, vout });
  return extractBitcoinTransfer(transaction, directory);
}

function extractTransfer(inputs: BitcoinsByAddress, outputs: BitcoinsByAddress) {
  const vin = buildOutputs(inputs).map((prevout) => ({ prevout }));
  return extractFromWire(vin, buildOutputs(outputs));
}

describe('extractBitcoinTransfer', () => {
  it.each<[string, BitcoinsByAddress, bigint]>([
    ['excludes an output to an input script', { recipient: 1, sender: 999 }, 1_0000_0000n],
    ['excludes one of two outputs that holds 99%', { recipient: 10, other: 990 }, 10_0000_0000n],
    [
      'includes one of two outputs just under 99%',
      { recipient: 10.01, other: 989.99 },
      1000_0000_0000n,
    ],
    ['includes a labelled output that holds 99%', { recipient: 1, kraken: 999 }, 1000_0000_0000n],
    [
      'includes a 99% output when the other is change',
      { recipient: 999, sender: 1 },
      999_0000_0000n,
    ],
    ['includes a 99% output among three', { first: 1, second: 1, third: 998 }, 1000_0000_0000n],
    ['sums without floating-point error', { first: 0.1, second: 0.2, third: 1.15 }, 1_4500_0000n],
  ])('%s', (_title, outputs, expectedSatoshis) => {
    expect(extractTransfer({ sender: 1000 }, outputs)?.baseUnits).toBe(expectedSatoshis);
  });

  it('ignores a self-transfer', () => {
    expect(extractTransfer({ first: 600, second: 400 }, { first: 1000 })).toBeNull();
  });

  it('ignores a coinbase transaction', () => {
    expect(extractFromWire([{ coinbase: '03ab' }], buildOutputs({ miner: 50 }))).toBeNull();
  });

  it('recognises change to a script that has no address', () => {
    const output = { value: 40, scriptPubKey: { hex: '41ac' } };

    const transfer = extractFromWire(
      [{ prevout: { ...output, value: 50 } }],
      [output, ...buildOutputs({ recipient: 10 })],
    );

    expect(transfer?.baseUnits).toBe(10_0000_0000n);
  });

  it('reports an unknown sender when the node sends no prevout', () => {
    const transfer = extractFromWire([{}], buildOutputs({ recipient: 50 }));

    expect(transfer).toMatchObject({ baseUnits: 50_0000_0000n, fromLabel: 'unknown' });
  });

  it('names the sender from a labelled input that is not the largest', () => {
    expect(extractTransfer({ deposit: 90, kraken: 10 }, { recipient: 100 })?.fromLabel).toBe(
      'Kraken',
    );
  });

  it.each([
    [{ binance: 60, other: 40 }, 'Binance'],
    [{ binance: 40, other: 60 }, 'unknown'],
  ])('names the recipient of %j from the largest payment', (outputs, expectedLabel) => {
    expect(extractTransfer({ sender: 100 }, outputs)?.toLabel).toBe(expectedLabel);
  });
});
