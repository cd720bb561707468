import Big, { type BigSource } from 'big.js';
import type { WhaleTransfer, WhaleTransferDetail } from '@/services/api/schema';
import { formatDecimal, formatPercent, MISSING_VALUE } from '@/utils/format-number';

const NON_EXCHANGE_LABELS = ['unknown', 'mint', 'burn'] as const;
const MAX_TOKEN_DECIMAL_PLACES = 18;
const MIN_DISPLAYED_SHARE_PCT = '0.01';
const HASH_EDGE_LENGTH = 6;

type NonExchangeLabel = (typeof NON_EXCHANGE_LABELS)[number];

export type TransferDirection =
  'mint' | 'burn' | 'inflow' | 'outflow' | 'betweenExchanges' | 'withinExchange' | 'betweenWallets';

/** Every other label is an exchange's name. */
export function isNonExchangeLabel(label: string): label is NonExchangeLabel {
  return NON_EXCHANGE_LABELS.some((knownLabel) => knownLabel === label);
}

export function getTransferDirection(fromLabel: string, toLabel: string): TransferDirection {
  if (fromLabel === 'mint') {
    return 'mint';
  }
  if (toLabel === 'burn') {
    return 'burn';
  }
  if (isNonExchangeLabel(fromLabel)) {
    return isNonExchangeLabel(toLabel) ? 'betweenWallets' : 'inflow';
  }
  if (isNonExchangeLabel(toLabel)) {
    return 'outflow';
  }
  return fromLabel === toLabel ? 'withinExchange' : 'betweenExchanges';
}

/** Rounds down to one significant digit, so that the alert would have matched `usdValue`. */
export function suggestAlertThreshold(usdValue: BigSource): string {
  return Big(usdValue).prec(1, Big.roundDown).toFixed();
}

/** Returns the details that a list item already holds, or undefined when it is redacted. */
export function toPartialDetail(transfer: WhaleTransfer): WhaleTransferDetail | undefined {
  const { amount, usdValue, txHash } = transfer;
  if (amount === null || usdValue === null || txHash === null) {
    return undefined;
  }
  return { ...transfer, amount, usdValue, txHash, volumeSharePct: null, explorerUrl: null };
}

/** Rounds a transfer's amount for a list row, like `212.4` or `45,000,000`. */
export function formatRoundedAmount(amount: BigSource): string {
  return formatDecimal(amount, { min: 0, max: Big(amount).gte(1000) ? 0 : 1 });
}

export function formatExactAmount(amount: BigSource): string {
  return formatDecimal(amount, { min: 0, max: MAX_TOKEN_DECIMAL_PLACES });
}

export function formatVolumeShare(sharePct: string | null): string {
  if (sharePct === null) {
    return MISSING_VALUE;
  }
  return Big(sharePct).lt(MIN_DISPLAYED_SHARE_PCT)
    ? `<${formatPercent(MIN_DISPLAYED_SHARE_PCT)}`
    : formatPercent(sharePct);
}

export function abbreviateHash(txHash: string): string {
  return `${txHash.slice(0, HASH_EDGE_LENGTH)}…${txHash.slice(-HASH_EDGE_LENGTH)}`;
}
