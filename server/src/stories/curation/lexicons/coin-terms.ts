import { parseList } from '../phrases.js';

/** By lower-case symbol: names that headlines use and catalogs lack. */
export const COIN_ALIASES = new Map(
  Object.entries({
    aero: ['aerodrome'],
    axs: ['axie'],
    bnb: ['binance coin', 'binance smart chain', 'binance chain', 'bsc'],
    bsv: ['bitcoin satoshi vision'],
    btc: ['btc', 'bitcoins', 'xbt'],
    btt: ['bittorrent'],
    cro: ['crypto.com coin'],
    crv: ['curve finance', 'curve'],
    doge: ['doge'],
    egld: ['elrond', 'multiversx'],
    enj: ['enjin'],
    eth: ['eth', 'ether'],
    fet: ['fetch.ai', 'asi alliance'],
    floki: ['floki inu'],
    gram: ['ton', 'the open network'],
    imx: ['immutable', 'immutable x', 'immutablex'],
    ip: ['story protocol'],
    knc: ['kyber', 'kyberswap'],
    lunc: ['luna classic', 'terra classic', 'terra luna classic'],
    mkr: ['makerdao', 'maker dao'],
    move: ['movement labs', 'movement network'],
    pi: ['pi network', 'pi coin'],
    pol: ['polygon'],
    powr: ['power ledger'],
    pump: ['pump.fun', 'pumpfun'],
    scrt: ['secret network'],
    shib: ['shib', 'shiba', 'shibarium'],
    sushi: ['sushiswap'],
    ton: ['ton', 'the open network'],
    trump: ['trump coin', 'trump token', 'trump meme coin', 'trump memecoin', "trump's memecoin"],
    usdc: ['usd coin'],
    wlfi: ['world liberty'],
    xrp: ['ripple', 'xrpl'],
  }),
);

/** Last words of a catalog name that headlines omit: "Pyth" for "Pyth Network". */
export const OPTIONAL_NAME_SUFFIXES = new Set(
  parseList('blockchain, dao, finance, hub, network, protocol'),
);

/** Dictionary words that crypto headlines almost always use for the coin. */
export const ESTABLISHED_NAMES = new Set(
  parseList(`
    avalanche, cosmos, ether, gala, helium, iota, mantle, mantra, ontology, polygon, ripple,
    tether
  `),
);

/** Names that the dictionary lacks and that often mean something other than the coin. */
export const AMBIGUOUS_NAMES = new Set(
  parseList(`
    adi, aero, brett, coco, diem, htx, huobi, joe, kucoin, nano, omg, quant, ultima
  `),
);

/** Names that market headlines use as ordinary words every day, so they need the most context. */
export const MARKET_WORDS = new Set(
  parseList(`
    cap, cash, core, flow, genius, just, movement, rally, request, secret, soon, stable, status,
    story, ultra, vision
  `),
);

/** Abbreviations whose capitals are no evidence of a coin. */
export const COMMON_ABBREVIATIONS = new Set(
  parseList(`
    ai, ama, api, apr, apy, ath, atm, bc, bp, btw, ceo, cpi, dao, dex, eps, etf, eu, eur, fed, fomo,
    gdp, gmt, ico, id, ip, ipo, irs, it, nft, ok, omg, pce, rwa, sec, spx, tvl, uk, us, usa, usd, vc
  `),
);

/** Words that headlines put in capitals for emphasis. */
export const EMPHASIS_WORDS = new Set(
  parseList(`
    all, big, breaking, cash, ever, hot, huge, just, keep, live, me, move, new, not, now, one, open,
    people, real, safe, soon, super, this, top, ultra, up, win
  `),
);

/** Phrases that contain a coin's name and do not refer to the coin. */
export const NON_COIN_PHRASES = parseList(`
  avalanche of, baby doge, donald trump, eric trump, ether fi, genius act, hive blockchain,
  hive digital, justin sun, ledger nano, market maker, mercado bitcoin, president trump,
  regulatory sandbox, ripple across, ripple effect, ripple effects, ripple through,
  shytoshi kusama, stable act, stable coin, yield curve
`);

/** After an ambiguous name, these show that it is the coin: "Stellar price". */
export const COIN_CONTEXT_NOUNS = new Set(
  parseList(`
    airdrop, based, blockchain, chain, coin, dao, ecosystem, etf, etfs, finance, foundation, founder,
    games, holders, labs, lumens, mainnet, memecoin, network, price, protocol, staking, testnet,
    token, tvl, whale, whales
  `),
);

/** After an ambiguous name that starts a clause, these show that it is the coin: "Sky proposes". */
export const COIN_CONTEXT_VERBS = new Set(
  parseList(`
    acquires, activates, adds, announces, becomes, breaks, climbs, completes, crashes, decreases,
    dips, down, drops, expands, eyes, faces, falls, gains, gets, halts, hits, integrates,
    introduces, joins, jumps, launches, leads, outperforms, partners, plans, plummets, plunges,
    proposes, raises, rallies, reaches, rebounds, rebrands, recovers, releases, rises, secures,
    sinks, slides, slips, slumps, soars, suffers, surges, taps, to, tumbles, unveils, up, wins
  `),
);

/** Tokens after which a clause or a name starts. */
export const CLAUSE_OPENERS = new Set([
  ...',:;?!|–—'.split(''),
  ...parseList('altcoin, as, cryptocurrency, can, while, why, will'),
]);

export const LIST_CONNECTORS = new Set([',', '&', '/', 'and', 'or', 'vs']);
