import { isSameDay } from 'date-fns/isSameDay';
import type { WhaleAsset, WhaleTransfer } from '@/services/api/schema';

export const WHALE_ASSETS: WhaleAsset[] = ['BTC', 'ETH', 'USDT', 'USDC', 'DAI', 'WBTC', 'WETH'];

/** The coin that supplies an asset's logo and that whale alerts match. */
export const ASSET_COIN_IDS: Record<WhaleAsset, string> = {
  BTC: 'bitcoin',
  ETH: 'ethereum',
  USDT: 'tether',
  USDC: 'usd-coin',
  DAI: 'dai',
  WBTC: 'bitcoin',
  WETH: 'ethereum',
};

export interface WhaleFilter {
  /** Undefined matches every asset. */
  asset?: WhaleAsset;
  minUsd: string;
}

export const MIN_USD_OPTIONS = ['500000', '1000000', '10000000', '50000000'];
export const DEFAULT_WHALE_FILTER: WhaleFilter = { minUsd: '1000000' };
/** Matches every transfer that the server stores. */
export const WIDEST_WHALE_FILTER: WhaleFilter = { minUsd: '500000' };

export type WhaleFeedItem =
  | { type: 'heading'; key: string; ts: string }
  | { type: 'transfer'; key: string; transfer: WhaleTransfer };

/** Inserts a heading before the first transfer of each day on the device's calendar. */
export function buildWhaleFeedItems(transfers: WhaleTransfer[]): WhaleFeedItem[] {
  return transfers.flatMap((transfer, index): WhaleFeedItem[] => {
    const transferItem: WhaleFeedItem = { type: 'transfer', key: transfer.id, transfer };
    const previousTransfer = transfers[index - 1];
    if (previousTransfer !== undefined && isSameDay(previousTransfer.ts, transfer.ts)) {
      return [transferItem];
    }
    const day = new Date(transfer.ts).toDateString();
    return [{ type: 'heading', key: day, ts: transfer.ts }, transferItem];
  });
}
