import { describe, expect, it } from 'vitest';
import { createCoinTagger } from './coin-tagger.js';

const COINS = Object.entries({
  btc: 'Bitcoin',
  eth: 'Ethereum',
  xrp: 'XRP',
  sol: 'Solana',
  steth: 'Lido Staked Ether',
  wbtc: 'Wrapped Bitcoin',
  xlm: 'Stellar',
  bch: 'Bitcoin Cash',
  near: 'NEAR Protocol',
  gram: 'Gram (prev. Toncoin)',
  sky: 'Sky',
  op: 'Optimism',
  pump: 'Pump.fun',
  pyth: 'Pyth Network',
  trump: 'Official Trump',
  ip: 'Story',
  s: 'Sonic',
  jst: 'JUST',
  one: 'Harmony',
  nft: 'AINFT',
  btg: 'Bitcoin Gold',
  ethfi: 'Ether.fi',
  nvdab: 'NVIDIA (bStocks Tokenized Stock)',
}).map(([symbol, name], index) => ({ id: symbol, symbol, name, rank: index + 1 }));

describe('createCoinTagger', () => {
  const tagCoins = createCoinTagger(COINS);

  it('returns each coin once, in order of first mention', () => {
    expect(tagCoins('Solana beats bitcoin as SOL tops $200')).toEqual(['sol', 'btc']);
  });

  it.each([
    ['Funds buy more ether', 'eth'],
    ['Ripple opens an office in Seoul', 'xrp'],
    ['Toncoin validators vote on fees', 'gram'],
    ['Pyth publishes equity prices', 'pyth'],
    ["Trump's memecoin loses half its value", 'trump'],
    ['Lenders accept stETH as collateral', 'steth'],
  ])('recognizes the alternative name in "%s"', (title, coinId) => {
    expect(tagCoins(title)).toEqual([coinId]);
  });

  it.each([
    ['Traders pile into $near', 'near'],
    ['$S doubles in a week', 's'],
    ['WHY $ONE IS RISING', 'one'],
  ])('recognizes the cashtag in "%s"', (title, coinId) => {
    expect(tagCoins(title)).toEqual([coinId]);
  });

  it.each([
    'Just one trader saw the pump coming, Trump says',
    'Just One Trader Saw The Pump Near Its Peak',
    'JUST IN: TRUMP SAYS ONE DEAL IS NEAR',
    'JUST IN: Senate schedules a vote',
    'Optimism Over Rates Caps A Stellar Week',
    'The story behind sky-high NFT prices',
    'U.S. court hears IP dispute',
    '',
  ])('tags no ordinary word in "%s"', (title) => {
    expect(tagCoins(title)).toEqual([]);
  });

  it.each([
    ['Fund adds NEAR to its index', 'near'],
    ['Near Protocol Cuts Inflation', 'near'],
    ['NEAR PRICE DOUBLES OVERNIGHT', 'near'],
    ['Pump.fun revenue doubles', 'pump'],
    ['Sky proposes a lower savings rate', 'sky'],
    ['Stellar slumps ahead of a token unlock', 'xlm'],
    ['Bank issues bonds on Stellar', 'xlm'],
    ['Exchange Lists Story (IP) Today', 'ip'],
  ])('tags the ordinary word that "%s" uses for a coin', (title, coinId) => {
    expect(tagCoins(title)).toEqual([coinId]);
  });

  it('tags an ordinary word that is listed with a coin', () => {
    expect(tagCoins('Broker Adds Solana, Stellar')).toEqual(['sol', 'xlm']);
  });

  it('tags names and symbols in an upper-case headline', () => {
    expect(tagCoins('BITCOIN AND ETH NEAR RECORD HIGHS')).toEqual(['btc', 'eth']);
  });

  it.each([
    ['Bitcoin Cash schedules a hard fork', 'bch'],
    ['Wrapped Bitcoin changes custodian', 'wbtc'],
    ['Ether.fi launches a card', 'ethfi'],
  ])('tags only the longest name in "%s"', (title, coinId) => {
    expect(tagCoins(title)).toEqual([coinId]);
  });

  it('does not join a name across a comma', () => {
    expect(tagCoins('Bitcoin, Gold Rise Together')).toEqual(['btc']);
  });

  it('does not tag a tokenized stock for news about its company', () => {
    expect(tagCoins('Nvidia settles a lawsuit')).toEqual([]);
  });

  it('gives a shared symbol to the best-ranked coin', () => {
    const tagSharedSymbol = createCoinTagger([
      { id: 'unranked', symbol: 'usdf', name: 'Old USDF', rank: null },
      { id: 'aster-usdf', symbol: 'usdf', name: 'Aster USDF', rank: 180 },
      { id: 'falcon-usd', symbol: 'usdf', name: 'Falcon USD', rank: 48 },
    ]);

    expect(tagSharedSymbol('USDF supply doubles')).toEqual(['falcon-usd']);
  });
});
