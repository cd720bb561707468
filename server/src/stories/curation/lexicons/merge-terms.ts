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
  aim, altcoin, analyst, announce, asset, become, big, bitcoin, blockchain, bold, boost, bring,
  bullish, ceo, chair, coin, come, community, company, crucial, crypto, cto, dao, data, day, defi,
  digital, ecosystem, epic, era, ethereum, exchange, expect, expert, face, fall, finally, finance,
  firm, first, foundation, founder, giant, go, goes, growth, happen, high, hit, holder, hour, huge,
  impact, important, industry, investor, issuer, key, know, labs, latest, major, make, mark, market,
  massive, mean, milestone, month, move, network, new, news, next, official, officially, plan,
  platform, popular, possible, potential, prepare, price, project, protocol, reach, ready, receive,
  rise, see, set, show, signal, significant, significantly, soon, spark, strategic, take, time,
  today, token, top, trader, trading, trigger, update, user, week, year
`);

/** Words that several unrelated stories share on most days. */
export const TOPIC_WORDS = parseList(`
  above, ai, below, etf, fund, meme, memecoin, mining, nft, spot, stablecoin, us, wallet, web3, whale
`);

/** Wording that a word list cannot unify, as a pattern and its replacement. */
export const REWRITE_RULES: [RegExp, string][] = [
  [/\blayer[- ]?([123])s?\b/gi, 'L$1'],
  [/\bchapter 11\b/gi, 'bankruptcy'],
  // "Drops its lawsuit" is a reversal, not a price fall.
  [
    /\b(?:abandon(?:s|ed)?|close[sd]?|drop(?:s|ped)?|end(?:s|ed)?|withdraws?)(?= (?:(?!after |amid |as |following |on )[a-z'’-]+ ){0,3}(?:appeal|case|charges|investigation|lawsuit|probe|suit)\b)/gi,
    'dismiss',
  ],
];

/** Each group is compared as its first term. */
export const SYNONYM_GROUPS = [
  'accuse, accusation, allege, allegation',
  'adopt, adoption, embrace',
  'agree, agreement, deal',
  'allow, enable, let, permit',
  'announce, announcement, disclose, reveal',
  'appoint, appointment, hire',
  'approve, approval, green light, greenlight, authorize, authorization, nod, pass, vote in favor',
  'arrest, detain, detention',
  'ban, outlaw, prohibit',
  'bankruptcy, bankrupt, insolvency',
  'bill, act, law, legislation',
  'bitcoin, btc',
  'bug, flaw, glitch, vulnerability',
  'burn, destroy',
  'buy, accumulate, acquire, acquisition, bought, purchase, scoop up, snap up',
  'cancel, call off, scrap',
  'ceo, boss, chief, chief executive, exec, executive',
  'chair, chairman',
  'compensate, compensation, refund, reimburse, repay, repayment',
  'complete, completion, conclude, finalize, finish',
  'concern, fear, worry',
  'crackdown, crack down',
  'criticize, blast, mock, slam',
  'crypto, cryptocurrency, digital asset',
  'cut, reduce, reduction, slash',
  'delay, postpone, defer, push back, reschedule',
  'delist, remove, removal',
  'developer, dev',
  'distribute, distribution',
  'donate, donation',
  'end, discontinue, exit, phase out, shut down, shutdown, shutter, sunset, wind down, cease, close, terminate',
  'etf, exchange traded fund',
  'ethereum, eth, ether',
  'expand, expansion',
  'explore, consider, eye, mull, weigh',
  'extradite, extradition',
  'fall, crash, decline, dip, dive, drop, fell, plummet, plunge, sink, slide, slip, slump, tank, tumble',
  'file, apply, application, filing, submit',
  'fine, penalty',
  'founder, co founder, cofounder, creator',
  'government, govt',
  'guilty, convict, conviction',
  'hack, attack, attacker, breach, compromise, exploit, exploiter, hacker, heist',
  'halt, disable, freeze, froze, frozen, pause, suspend, suspension',
  'hint, tease',
  'integrate, integration',
  'invest, investment',
  'investigate, inquiry, investigation, probe',
  'judge, court',
  'launch, activate, activation, debut, deploy, go live, goes live, introduce, now live, release, roll out, rollout, unveil',
  'largest, biggest',
  'layoff, job cut, laid off, lay off',
  'license, licence',
  'liquidate, liquidation',
  'lose, lost',
  'low, lowest',
  'memecoin, meme coin, meme token',
  'merge, merger',
  'migrate, migration, transition',
  'outage, downtime, offline',
  'partner, collaborate, collaboration, join forces, partnership, alliance, tap, team up',
  'pay, paid, payment',
  'predict, prediction, forecast',
  'prison, jail',
  'profit, earnings',
  'program, initiative, programme',
  'propose, proposal',
  'raise, funding round, fundraise, secure',
  'rebrand, rename',
  'record, all time high, ath, historic high, record high',
  'register, registration',
  'regulator, regulatory, watchdog',
  'reject, deny, denied, rejection, veto, vote against, vote down',
  'resign, quit, resignation, step down',
  'resume, reopen, restart, restore',
  'revise, adjust, amend, amendment, change',
  'rise, climb, gain, jump, rally, rose, skyrocket, soar, spike, surge',
  'scam, fraud, fraudulent, scammer',
  'sell, dump, offload, sale, sold',
  'settle, settlement',
  'staff, employee, workforce',
  'start, begin, commence, kick off',
  'steal, drain, stole, stolen, theft',
  'strategy, microstrategy',
  'sue, lawsuit, sued, suing, suit',
  'surpass, exceed, flip, outpace, overtake',
  'test, experiment, pilot',
  'transfer, send, sent, shift',
  'twitter, x',
  'us, united states, usa',
  'user, client, customer',
  'warn, alert, beware, caution',
  'win, victory, won',
  'withdraw, withdrawal, withdrawn, withdrew',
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
  ['open', 'end'],
  ['profit', 'loss'],
  ['raise', 'cut'],
  ['rise', 'fall'],
  ['win', 'lose'],
] as const;

/** A headline with one of these denies or reverses the event of a headline with none. */
export const REVERSAL_TERMS = parseList(`
  cancel, debunk, dismiss, false, lift, not, overturn, recover, refute, reject, resume, return
`);

/** A headline with one of these reports a reaction to, or a later stage of, one with none. */
export const FOLLOW_UP_TERMS = parseList('bail, bounty, criticize, extradite, mortem');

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
