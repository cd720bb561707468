import icons from 'cryptocurrency-icons/manifest.json' with { type: 'json' };

const COIN_COUNT = 320;
const USD_PER_BILLION = 1e9;

type FeaturedCoin = [
  id: string,
  symbol: string,
  name: string,
  priceUsd: number,
  capBillions: number,
];

/** In rank order. */
const FEATURED_COINS: FeaturedCoin[] = [
  ['bitcoin', 'BTC', 'Bitcoin', 64_000, 1280],
  ['ethereum', 'ETH', 'Ethereum', 3150, 380],
  ['tether', 'USDT', 'Tether', 1, 165],
  ['ripple', 'XRP', 'XRP', 1.84, 110],
  ['binancecoin', 'BNB', 'BNB', 612, 86],
  ['solana', 'SOL', 'Solana', 142, 77],
  ['usd-coin', 'USDC', 'USDC', 1, 64],
  ['dogecoin', 'DOGE', 'Dogecoin', 0.162, 24.5],
  ['tron', 'TRX', 'TRON', 0.238, 22.4],
  ['cardano', 'ADA', 'Cardano', 0.52, 18.8],
  ['chainlink', 'LINK', 'Chainlink', 15.4, 10.6],
  ['avalanche-2', 'AVAX', 'Avalanche', 22.7, 9.6],
  ['bitcoin-cash', 'BCH', 'Bitcoin Cash', 445, 8.9],
  ['wrapped-bitcoin', 'WBTC', 'Wrapped Bitcoin', 64_000, 8.2],
  ['stellar', 'XLM', 'Stellar', 0.245, 7.8],
  ['shiba-inu', 'SHIB', 'Shiba Inu', 0.00001234, 7.3],
  ['litecoin', 'LTC', 'Litecoin', 86, 6.6],
  ['polkadot', 'DOT', 'Polkadot', 3.9, 6.1],
  ['monero', 'XMR', 'Monero', 305, 5.6],
  ['dai', 'DAI', 'Dai', 1, 5.1],
  ['uniswap', 'UNI', 'Uniswap', 7.2, 4.5],
  ['aave', 'AAVE', 'Aave', 218, 3.3],
  ['ethereum-classic', 'ETC', 'Ethereum Classic', 17.6, 2.7],
  ['internet-computer', 'ICP', 'Internet Computer', 4.6, 2.45],
  ['cosmos', 'ATOM', 'Cosmos Hub', 4.3, 2.05],
  ['vechain', 'VET', 'VeChain', 0.0221, 1.9],
  ['matic-network', 'MATIC', 'Polygon', 0.19, 1.75],
  ['algorand', 'ALGO', 'Algorand', 0.186, 1.62],
  ['filecoin', 'FIL', 'Filecoin', 2.2, 1.5],
  ['maker', 'MKR', 'Maker', 1560, 1.32],
  ['zcash', 'ZEC', 'Zcash', 74, 1.2],
  ['quant-network', 'QNT', 'Quant', 78, 1.12],
  ['blockstack', 'STX', 'Stacks', 0.58, 1.04],
  ['the-graph', 'GRT', 'The Graph', 0.088, 0.92],
  ['theta-token', 'THETA', 'Theta Network', 0.76, 0.76],
  ['the-sandbox', 'SAND', 'The Sandbox', 0.27, 0.69],
  ['tezos', 'XTZ', 'Tezos', 0.6, 0.63],
  ['decentraland', 'MANA', 'Decentraland', 0.29, 0.56],
  ['curve-dao-token', 'CRV', 'Curve DAO', 0.37, 0.52],
  ['apecoin', 'APE', 'ApeCoin', 0.59, 0.47],
  ['neo', 'NEO', 'NEO', 6.1, 0.43],
  ['compound-governance-token', 'COMP', 'Compound', 42, 0.4],
  ['chiliz', 'CHZ', 'Chiliz', 0.038, 0.37],
  ['1inch', '1INCH', '1inch', 0.23, 0.32],
  ['dash', 'DASH', 'Dash', 23.5, 0.29],
  ['kusama', 'KSM', 'Kusama', 15.2, 0.26],
  ['havven', 'SNX', 'Synthetix', 0.68, 0.235],
  ['basic-attention-token', 'BAT', 'Basic Attention', 0.145, 0.215],
  ['0x', 'ZRX', '0x Protocol', 0.235, 0.2],
  ['yearn-finance', 'YFI', 'yearn.finance', 5300, 0.18],
];

/** The icon package also draws fiat currencies and a placeholder. */
const NON_COIN_SYMBOLS = ['USD', 'EUR', 'GBP', 'JPY', 'CNY', 'RUB', 'GOLD'];

export interface SampleCoin {
  id: string;
  symbol: string;
  name: string;
  rank: number;
  referencePriceUsd: number;
  marketCapUsd: number;
  hasLogo: boolean;
}

type UnrankedCoin = Omit<SampleCoin, 'rank' | 'hasLogo'>;

/** Well-known coins first, then coins of the icon package with invented figures. */
export function buildSampleCoins(): SampleCoin[] {
  const coins: UnrankedCoin[] = FEATURED_COINS.map(([id, symbol, name, priceUsd, capBillions]) => ({
    id,
    symbol,
    name,
    referencePriceUsd: priceUsd,
    marketCapUsd: capBillions * USD_PER_BILLION,
  }));

  // Sorting by colour gives a stable order that is not alphabetical.
  const coinIcons = icons
    .filter(({ symbol }) => /^[A-Z]{3,5}$/.test(symbol) && !NON_COIN_SYMBOLS.includes(symbol))
    .toSorted((left, right) => left.color.slice(-2).localeCompare(right.color.slice(-2)));
  for (const [index, { symbol, name }] of coinIcons.entries()) {
    const id = name.toLowerCase().replaceAll(/[^a-z0-9]+/g, '-');
    if (!coins.some((coin) => coin.id === id || coin.symbol === symbol)) {
      const referencePriceUsd = 10 ** (((index * 0.618) % 1) * 4 - 2.7);
      coins.push({ id, symbol, name, referencePriceUsd, marketCapUsd: 170e6 * 0.99 ** index });
    }
  }

  return coins.slice(0, COIN_COUNT).map((coin, index) => ({
    ...coin,
    rank: index + 1,
    hasLogo: icons.some(({ symbol }) => symbol === coin.symbol),
  }));
}
