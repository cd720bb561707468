import type { ExchangeDirectory } from '../labels/exchange-directory.js';
import { UNKNOWN_LABEL } from '../labels/labels.js';
import type { BitcoinOutput, BitcoinTransaction } from './bitcoin.schemas.js';
import type { ChainTransfer } from './chain-reader.js';

const MIN_CHANGE_SHARE_PCT = 99n;

interface LabelledOutput {
  satoshis: bigint;
  script: string;
  label: string;
}

/**
 * Returns the transaction's outputs less its change, or null for a coinbase transaction or a
 * self-transfer. The inputs share one owner, so any labelled input names the sender; the largest
 * payment names the recipient.
 */
export function extractBitcoinTransfer(
  { txid, vin, vout }: BitcoinTransaction,
  directory: ExchangeDirectory,
): ChainTransfer | null {
  if (vin.some((input) => input.coinbase !== undefined)) {
    return null;
  }
  const inputs = vin.flatMap(({ prevout }) => (prevout ? [labelOutput(prevout, directory)] : []));
  const outputs = vout.map((output) => labelOutput(output, directory));
  const payments = excludeChange(outputs, inputs);
  const baseUnits = sumSatoshis(payments);
  if (baseUnits === 0n) {
    return null;
  }
  return {
    txHash: txid,
    transferIndex: 0,
    asset: 'BTC',
    baseUnits,
    fromLabel: getLabelOfLargest(inputs.filter(({ label }) => label !== UNKNOWN_LABEL)),
    toLabel: getLabelOfLargest(payments),
  };
}

function labelOutput(output: BitcoinOutput, directory: ExchangeDirectory): LabelledOutput {
  const { hex, address } = output.scriptPubKey;
  return { satoshis: output.value, script: hex, label: directory.getLabel(address) };
}

function excludeChange(outputs: LabelledOutput[], inputs: LabelledOutput[]): LabelledOutput[] {
  const inputScripts = new Set(inputs.map(({ script }) => script));
  const externalOutputs = outputs.filter(({ script }) => !inputScripts.has(script));
  if (outputs.length !== 2 || externalOutputs.length !== 2) {
    return externalOutputs;
  }
  // A wallet that pays a little from a large input sends the remainder to a new address of its own.
  const totalSatoshis = sumSatoshis(outputs);
  const isChange = ({ label, satoshis }: LabelledOutput): boolean =>
    label === UNKNOWN_LABEL && satoshis * 100n >= totalSatoshis * MIN_CHANGE_SHARE_PCT;
  return outputs.filter((output) => !isChange(output));
}

function sumSatoshis(outputs: LabelledOutput[]): bigint {
  return outputs.reduce((sum, { satoshis }) => sum + satoshis, 0n);
}

function getLabelOfLargest(outputs: LabelledOutput[]): string {
  const [largest] = outputs.toSorted((left, right) => Number(right.satoshis - left.satoshis));
  return largest?.label ?? UNKNOWN_LABEL;
}
