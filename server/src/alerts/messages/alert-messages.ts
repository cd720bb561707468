import Big from 'big.js';
import type { PushContent } from '../../notifications/notifications.tables.js';
import { BURN_LABEL, MINT_LABEL, UNKNOWN_LABEL } from '../../whales/labels/labels.js';
import type { AlertEventRow, AlertType } from '../alerts.tables.js';
import type { TransferSummary } from '../evaluation/occurrence-alerts.repository.js';
import type { ReadingType } from '../readings/reading.js';
import {
  formatCompactUsd,
  formatDecimal,
  formatUsd,
  preserveSide,
  roundPrice,
} from './number-format.js';

const PUSH_TITLES: Record<AlertType, string> = {
  price_level: 'Price alert',
  pct_move: 'Price move',
  coin_sentiment: 'News sentiment',
  fear_greed: 'Fear & Greed',
  whale: 'Whale alert',
  breaking_news: 'Breaking news',
};

interface FiredReading extends Pick<AlertEventRow, 'coinSymbol' | 'windowHours'> {
  type: ReadingType;
  threshold: string;
  value: string;
  direction: 'up' | 'down';
}

const READING_DESCRIBERS: Record<ReadingType, (reading: FiredReading) => string> = {
  price_level: describePriceLevel,
  pct_move: describePercentMove,
  coin_sentiment: (reading) => describeScore(`${reading.coinSymbol} news sentiment`, reading),
  fear_greed: (reading) => describeScore('The Fear & Greed Index', reading),
};

export function getPushTitle({ type, coinSymbol }: AlertEventRow): string {
  return coinSymbol === null ? PUSH_TITLES[type] : `${coinSymbol} · ${PUSH_TITLES[type]}`;
}

export function describeReading(reading: FiredReading): string {
  return READING_DESCRIBERS[reading.type](reading);
}

export function describeTransfer(transfer: Omit<TransferSummary, 'id'>): string {
  const { asset, usdValue, fromLabel, toLabel } = transfer;
  const amount = new Big(transfer.amount);
  const roundedAmount = amount.round(amount.lt(1000) ? 2 : 0);
  const subject = `${formatDecimal(roundedAmount)} ${asset} (${formatCompactUsd(usdValue)})`;
  if (fromLabel === MINT_LABEL) {
    return `${subject} was minted to ${describeWallet(toLabel)}`;
  }
  if (toLabel === BURN_LABEL) {
    return `${subject} was burned by ${describeWallet(fromLabel)}`;
  }
  if (fromLabel === toLabel) {
    return `${subject} moved between ${fromLabel} wallets`;
  }
  return `${subject} moved from ${describeWallet(fromLabel)} to ${describeWallet(toLabel)}`;
}

export function buildLapsePush(disabledCount: number): PushContent {
  const message =
    disabledCount === 1
      ? '1 alert was turned off. Renew Premium to turn it back on.'
      : `${disabledCount} alerts were turned off. Renew Premium to turn them back on.`;
  return { title: 'Premium has ended', message, path: 'alerts' };
}

function describePriceLevel(reading: FiredReading): string {
  const threshold = new Big(reading.threshold);
  const price = new Big(reading.value);
  const priceText = formatUsd(preserveSide(price, roundPrice(price), threshold));
  return describeCrossing(
    `${reading.coinSymbol}`,
    reading.direction,
    formatUsd(threshold),
    priceText,
  );
}

function describeScore(subject: string, { direction, threshold, value }: FiredReading): string {
  const thresholdText = formatDecimal(new Big(threshold));
  return describeCrossing(
    subject,
    direction,
    thresholdText,
    formatValueAgainstThreshold(new Big(value), threshold),
  );
}

function describePercentMove(reading: FiredReading): string {
  const { coinSymbol, direction, threshold, value, windowHours } = reading;
  const verb = direction === 'up' ? 'rose' : 'fell';
  const percent = formatValueAgainstThreshold(new Big(value).abs(), threshold);
  const window = windowHours === 1 ? '1 hour' : `${windowHours} hours`;
  return `${coinSymbol} ${verb} ${percent}% in ${window}, past your ${formatDecimal(new Big(threshold))}% alert`;
}

function describeCrossing(
  subject: string,
  direction: 'up' | 'down',
  thresholdText: string,
  valueText: string,
): string {
  // A falling value crosses when it reaches the threshold.
  if (valueText === thresholdText) {
    return `${subject} fell to ${thresholdText}`;
  }
  const verb = direction === 'up' ? 'rose above' : 'fell below';
  return `${subject} ${verb} ${thresholdText} and is now ${valueText}`;
}

function formatValueAgainstThreshold(value: Big, threshold: string): string {
  return formatDecimal(preserveSide(value, value.round(2), new Big(threshold)));
}

function describeWallet(label: string): string {
  return label === UNKNOWN_LABEL ? 'an unknown wallet' : label;
}
