import { parseList } from '../phrases.js';

export const STOP_WORDS = parseList(`
  a, about, after, against, ahead, all, almost, amid, an, and, another, any, are, as, at, be, been,
  before, behind, being, between, breaking, but, by, can, could, despite, details, did, do, does,
  during, everything you need to know, following, for, from, get, had, has, have, he, her, here,
  his, how, if, in, including, into, is, it, its, just, just in, like, may, might, more, nearly,
  now, of, off, on, only, or, other, out, over, own, report, reportedly, said, say, set to, should,
  since, so, some, still, than, that, the, their, these, they, this, through, to, under, up, via,
  was, were, what, what it means, when, which, while, who, why, will, with, within, worth, would,
  you, your
`);

/** Words so frequent in crypto headlines that sharing one says little. */
export const GENERIC_WORDS = parseList(`
  altcoin, analyst, announce, asset, big, bitcoin, blockchain, boost, bullish, ceo, coin, community,
  company, crypto, cryptocurrency, dao, data, day, defi, digital, ecosystem, ethereum, exchange,
  fall, finance, firm, first, foundation, founder, growth, high, hit, holder, hour, investor, key,
  labs, latest, major, make, market, massive, month, move, network, new, next, plan, platform,
  potential, price, project, protocol, rise, see, show, strategic, time, today, token, top, trader,
  trading, user, week, year
`);

/** Words that several unrelated stories share on most days. */
export const TOPIC_WORDS = parseList(`
  above, ai, below, etf, fund, meme, memecoin, mining, nft, spot, stablecoin, us, wallet, web3, whale
`);

/** Phrases that count as one term, because sharing one of their words implies sharing the rest. */
export const FIXED_PHRASES = parseList(`
  arthur hayes, axie infinity, bored ape yacht club, cathie wood, central bank, changpeng zhao,
  charles hoskinson, donald trump, el salvador, elon musk, european central bank, federal reserve,
  gary gensler, goldman sachs, hong kong, justin sun, market cap, michael saylor, morgan stanley,
  mt gox, north korea, open interest, peter brandt, peter schiff, quantum computing, raoul pal,
  robert kiyosaki, sam bankman fried, smart contract, south korea, standard chartered,
  vitalik buterin, wall street, white house, world liberty financial
`);

/** Each group is compared as its first term. */
export const SYNONYM_GROUPS = [
  'approve, approval, green light, greenlight, authorize, nod, pass',
  'bankruptcy, bankrupt, chapter 11, insolvency',
  'bill, law, legislation',
  'bitcoin, btc',
  'bnb, binance coin',
  'buy, acquire, acquisition, bought, purchase',
  'cardano, ada',
  'crackdown, crack down',
  'china, chinese',
  'compensate, compensation, refund, reimburse, repay, repayment',
  'cut, reduce, reduction, slash',
  'delay, postpone, defer, push back, reschedule',
  'dogecoin, doge',
  'doj, justice department, department of justice',
  'end, discontinue, phase out, shut down, shutter, wind down, cease, close, terminate',
  'ethereum, eth, ether',
  'expand, expansion',
  'explore, consider, eye, mull, weigh',
  'fall, crash, decline, dip, drop, fell, plummet, plunge, sink, slide, slip, slump, tumble',
  'file, apply, application, filing, submit',
  'germany, german',
  'hack, attack, attacker, breach, exploit, hacker',
  'halt, freeze, pause, suspend, suspension',
  'india, indian',
  'integrate, integration',
  'invest, investment',
  'investigate, investigation, probe',
  'launch, debut, go live, goes live, introduce, release, roll out, rollout, unveil',
  'memecoin, meme coin, meme token',
  'merge, merger',
  'migrate, migration, transition',
  'partner, collaborate, collaboration, join forces, partnership, alliance, tap, team up',
  'predict, prediction, forecast',
  'propose, proposal',
  'raise, secure',
  'record, all time high, ath, historic high, record high',
  'reject, deny, denied, rejection, veto',
  'resign, resignation, step down',
  'resume, reopen, restart, restore',
  'revise, adjust, amend, change',
  'rise, climb, gain, jump, rally, rose, skyrocket, soar, spike, surge',
  'russia, russian',
  'sell, dump, offload, sale, sold',
  'settle, settlement',
  'shiba, shib, shiba inu',
  'solana, sol',
  'south korea, south korean',
  'start, begin, commence',
  'steal, drain, stole, stolen, theft',
  'strategy, microstrategy',
  'sue, lawsuit, sued',
  'tether, usdt',
  'transfer, send, sent, shift',
  'tron, trx',
  'us, united states',
].map(parseList);

/** Pairs of outcomes, written as the first terms of their synonym groups. */
export const OPPOSITE_OUTCOMES = [
  ['above', 'below'],
  ['approve', 'delay'],
  ['approve', 'file'],
  ['approve', 'reject'],
  ['bullish', 'bearish'],
  ['buy', 'sell'],
  ['confirm', 'reject'],
  ['delay', 'reject'],
  ['deposit', 'withdraw'],
  ['halt', 'resume'],
  ['high', 'low'],
  ['hike', 'cut'],
  ['inflow', 'outflow'],
  ['launch', 'delay'],
  ['launch', 'end'],
  ['list', 'delist'],
  ['mint', 'burn'],
  ['profit', 'loss'],
  ['raise', 'cut'],
  ['rise', 'fall'],
  ['win', 'lose'],
] as const;

/** A headline with one of these denies or reverses the event of a headline with none. */
export const REVERSAL_TERMS = parseList(`
  cancel, debunk, dismiss, false, lift, not, overturn, recover, refute, reject, resume, return
`);

/** Actors that do the same things, so that their headlines differ in the name alone. */
export const ACTOR_GROUPS = [
  `binance, bitfinex, bitget, bithumb, bitmex, bitstamp, bybit, coinbase, gemini, htx, kraken,
  kucoin, mexc, okx, revolut, robinhood, upbit`,
  `21shares, ark, bitwise, blackrock, canary, fidelity, franklin, grayscale, hashdex, invesco,
  proshares, vaneck, wisdomtree`,
  'bitmine, mara, metaplanet, riot, semler, sharplink, strategy, strive, tesla',
  'circle, mastercard, paxos, paypal, stripe, tether, visa',
  'cftc, doj, fbi, fca, fdic, irs, occ, sec',
  'house, senate',
  `argentina, australia, brazil, canada, china, dubai, eu, france, germany, hong kong, india, japan,
  nigeria, russia, el salvador, singapore, south korea, thailand, turkey, uk, ukraine, us`,
].map(parseList);
