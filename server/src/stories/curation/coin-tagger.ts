export interface TaggableCoin {
  id: string;
  symbol: string;
  name: string;
  rank: number | null;
}

/** Returns the ids of the coins that `title` names, in order of first mention. */
export type CoinTagger = (title: string) => string[];

export function createCoinTagger(coins: TaggableCoin[]): CoinTagger {
  return (title) => {
    const paddedTitle = ` ${title.replace(/[^\p{L}\p{N}]+/gu, ' ')} `;
    return coins
      .map((coin) => ({
        id: coin.id,
        index: Math.max(
          paddedTitle.toLowerCase().indexOf(` ${coin.name.toLowerCase()} `),
          paddedTitle.indexOf(` ${coin.symbol.toUpperCase()} `),
        ),
      }))
      .filter((mention) => mention.index >= 0)
      .toSorted((first, second) => first.index - second.index)
      .map((mention) => mention.id);
  };
}
