import type { CoinRow } from '../../coins/coins.tables.js';
import { createCoinTagger } from '../curation/coin-tagger.js';

export type CatalogCoin = Pick<CoinRow, 'id' | 'symbol' | 'name' | 'rank'>;

/** The coins that a story can be tagged with. */
export interface CoinCatalog {
  isEmpty: boolean;
  findMentionedCoins(title: string): CatalogCoin[];
}

export function createCoinCatalog(coins: CatalogCoin[]): CoinCatalog {
  const coinsById = new Map(coins.map((coin) => [coin.id, coin]));
  const tagCoins = createCoinTagger(coins);
  return {
    isEmpty: coins.length === 0,
    findMentionedCoins: (title) => tagCoins(title).flatMap((id) => coinsById.get(id) ?? []),
  };
}
