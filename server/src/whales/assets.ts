/** The smallest transfer that is stored, and so the lowest threshold of a whale alert. */
export const MIN_WHALE_VALUE_USD = 500_000;

export const CHAINS = ['bitcoin', 'ethereum'] as const;
export const WHALE_ASSETS = ['BTC', 'ETH', 'USDT', 'USDC', 'DAI', 'WBTC', 'WETH'] as const;

export type Chain = (typeof CHAINS)[number];
export type WhaleAsset = (typeof WHALE_ASSETS)[number];
export type EthereumAsset = Exclude<WhaleAsset, 'BTC'>;

interface AssetDefinition {
  /** The catalog coin that prices the asset. */
  coinId: string;
  decimals: number;
  /** The lower-case address of a token's contract on Ethereum. */
  contract?: string;
}

/** Catalogs leave wrapped tokens out of their ranks, so WBTC and WETH count as the coins they wrap. */
export const ASSET_DEFINITIONS: Record<WhaleAsset, AssetDefinition> = {
  BTC: { coinId: 'bitcoin', decimals: 8 },
  ETH: { coinId: 'ethereum', decimals: 18 },
  USDT: { coinId: 'tether', decimals: 6, contract: '0xdac17f958d2ee523a2206206994597c13d831ec7' },
  USDC: { coinId: 'usd-coin', decimals: 6, contract: '0xa0b86991c6218b36c1d19d4a2e9eb0ce3606eb48' },
  DAI: { coinId: 'dai', decimals: 18, contract: '0x6b175474e89094c44da98b954eedeac495271d0f' },
  WBTC: { coinId: 'bitcoin', decimals: 8, contract: '0x2260fac5e5542a773aa44fbcfedf7c193bc2c599' },
  WETH: {
    coinId: 'ethereum',
    decimals: 18,
    contract: '0xc02aaa39b223fe8d0a0e5c4f27ead9083c756cc2',
  },
};

export const STABLECOIN_IDS = ['tether', 'usd-coin', 'dai'];
