import type { Chain } from '../assets.js';

/**
 * The best-known public addresses of each exchange. The Bitcoin labels are from GraphSense TagPacks
 * (graphsense/graphsense-tagpacks, MIT). The Ethereum labels are Etherscan's, as collected in
 * brianleect/etherscan-labels and dawsbot/eth-labels (both MIT).
 */
export const BUILT_IN_ADDRESSES: Record<Chain, Record<string, string[]>> = {
  bitcoin: {
    Binance: [
      'bc1qm34lsc65zpw79lxes69zkqmk6ee3ewf0j77s3h',
      '34xp4vRoCGJym3xR7yCVPFHoCNxv4Twseo',
      '3M219KR5vEneNb47ewrPfWyb5jQ2DjxRP6',
      '3LYJfcfHPXYJreMsASk2jkn69LWEYKzexb',
    ],
    Bitfinex: [
      '1Kr6QSydW9bFQG1mXiPNNu6WpJGmUa9i1g',
      '3JZq4atUahhuA9rLhXLMhhTo133J9rF97j',
      'bc1qgdjqv0av3q56jvd82tkdjpy7gdp9ut8tlqmgrpmv24sq90ecnvqqjwvw97',
    ],
    Bitstamp: ['3Nxwenay9Z8Lc9JBiywExpnEFiLp6Afp8v'],
    Bybit: ['1GrwDkr33gT6LuumniYjKEGjTLhsL5kmqC'],
    Coinbase: ['12BZD75sbMmdj5dy1d5cS2Lo4YWs1FDbDn'],
    'Crypto.com': ['bc1qr4dl5wa7kl8yu792dceg9z5knl2gkn220lk7a9'],
    Deribit: ['bc1qa3phj5uhnuauk6r62cku6r6fl9rawqx4n6d690'],
    HTX: ['12qTdZHx6f77aQ74CPCZGSY47VaRwYjVD8'],
    Kraken: ['14eQD1QQb8QFVG8YFwGz7skyzsvBLWLwJS'],
    KuCoin: ['38fJPq4dYGPoJizEUGCL9yWkqg73cJmC2n'],
    OKX: ['16rF2zwSJ9goQ9fZfYoti5LsUqqegb5RnA'],
  },
  ethereum: {
    Binance: [
      '0x28c6c06298d514db089934071355e5743bf21d60',
      '0x21a31ee1afc51d94c2efccaa2092ad1028285549',
      '0xdfd5293d8e347dfe59e90efd55b2956a1343963d',
      '0xbe0eb53f46cd790cd13851d5eff43d12404d33e8',
      '0xf977814e90da44bfa03b6295a0616a897441acec',
    ],
    Bitfinex: [
      '0x77134cbc06cb00b66f4c7e623d5fdbf6777635ec',
      '0x742d35cc6634c0532925a3b844bc454e4438f44e',
    ],
    Bitstamp: ['0x00bdb5699745f5b860228c8f939abf1b9ae374ed'],
    Coinbase: [
      '0xa9d1e08c7793af67e9d92fe308d5697fb81d3e43',
      '0x71660c4005ba85c37ccec55d0c4493e66fe775d3',
      '0x503828976d22510aad0201ac7ec88293211d23da',
      '0xb5d85cbf7cb3ee0d56b3bb207d5fc4b82f43f511',
    ],
    'Crypto.com': [
      '0x6262998ced04146fa42253a5c0af90ca02dfd2a3',
      '0x46340b20830761efd32832a74d7169b29feb9758',
    ],
    Deribit: ['0x58f56615180a8eea4c462235d9e215f72484b4a3'],
    'Gate.io': ['0x0d0707963952f2fba59dd06f2b425ace40b492fe'],
    Gemini: [
      '0xd24400ae8bfebb18ca49be86258a3c749cf46853',
      '0x5f65f7b609678448494de4c87521cdf6cef1e932',
    ],
    HTX: ['0xab5c66752a9e8167967685f1450532fb96d5d24f'],
    Kraken: [
      '0x267be1c1d684f78cb4f6a176c4911b741e4ffdc0',
      '0x2910543af39aba0cd09dbb2d50200b3e800a63d2',
      '0xda9dfa130df4de4673b89022ee50ff26f6ea73cf',
    ],
    KuCoin: ['0xd6216fc19db775df9774a6e33526131da7d19a2c'],
    OKX: [
      '0x6cc5f688a315f3dc28a7781717a9a798a59fda7b',
      '0xa7efae728d2936e78bda97dc267687568dd593f3',
    ],
  },
};
