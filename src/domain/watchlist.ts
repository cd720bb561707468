import type { Coin, WatchItemInput } from '@/services/api/schema';

/** The state that the user asked for. It is not a toggle, so applying it twice changes nothing. */
export interface WatchChange<Item extends WatchItemInput = WatchItemInput> {
  item: Item;
  isWatched: boolean;
}

export function getWatchKey({ coinId, quoteCurrency }: WatchItemInput): string {
  return `${coinId}/${quoteCurrency}`;
}

/** A star is stored as the coin quoted in USD, and is shown in the display currency. */
export function isStarItem(item: WatchItemInput): boolean {
  return item.quoteCurrency === 'USD';
}

/** Returns `ETH` for a star and `ETH/BTC` for a pair. The id stands in until `coin` is loaded. */
export function getWatchSymbol(item: WatchItemInput, coin: Coin | undefined): string {
  const symbol = coin?.symbol ?? item.coinId;
  return isStarItem(item) ? symbol : `${symbol}/${item.quoteCurrency}`;
}

export function findWatchItem<Item extends WatchItemInput>(
  items: Item[],
  input: WatchItemInput,
): Item | undefined {
  return items.find((item) => getWatchKey(item) === getWatchKey(input));
}

/** Keeps `items` in the order of `addedAt`. An item without it is new, and goes last. */
export function applyWatchChange<Item extends WatchItemInput>(
  items: Item[],
  { item, isWatched }: WatchChange<Item>,
): Item[] {
  const existingItem = findWatchItem(items, item);
  if (!isWatched) {
    return items.filter((other) => other !== existingItem);
  }
  if (existingItem !== undefined) {
    return items;
  }
  return [...items, item].sort((left, right) => getAddedTime(left) - getAddedTime(right));
}

function getAddedTime({ addedAt }: WatchItemInput): number {
  return addedAt === undefined ? Number.MAX_SAFE_INTEGER : Date.parse(addedAt);
}
