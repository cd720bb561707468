import { parseList } from '../phrases.js';

/** Compiles a list of regular expressions into one that matches any of them as whole words. */
function compileTerms(list: string): RegExp {
  return new RegExp(`\\b(?:${parseList(list).join('|')})\\b`);
}

/** What a headline is about, whether or not it reports a new fact. */
export const TOPIC_PATTERNS = {
  exploit: compileTerms(`
    51 attack, attack(er)?s?, breach(ed|es)?, compromised, drain(ed|s)?, exploit(ed|er|s)?,
    hack(ed|ers?|s)?, heist, malware, phishing, rug pull, steals?, stolen?, theft, vulnerability
  `),
  halt: compileTerms(`
    depeg(ged|s)?, downtime, halt(ed|s)?, offline, outages?, paus(ed|es), shuts? down,
    suspend(ed|s)?
  `),
  insolvency: compileTerms('bankrupt(cy)?, chapter 11, creditors?, insolven(cy|t), liquidators?'),
  regulation: compileTerms(`
    arrest(ed|s)?, ban(ned|s)?, bill, cftc, congress, court, crackdown, doj, judge, lawmakers?,
    laws?, lawsuits?, legal, legislation, licen[cs]es?, mica, probes?, regulat[a-z]+, sanctions?,
    sec, senat(e|ors?), sue[ds], tax(es)?, watchdog
  `),
  listing: compileTerms('delist(ed|ing|s)?, listed on, listings?, lists, (to|will) list'),
  fundFlows: compileTerms(`
    accumulat[a-z]+, bought, buys, (in|out)flows?, etf flows, holdings, liquidat(ed|ions?),
    purchases?, redemptions, sells, token unlocks?, transfers, whales?
  `),
  upgrade: compileTerms('eip, (hard|soft) ?fork, halving, mainnet, roadmap, testnet, upgrade[ds]?'),
  adoption: compileTerms(`
    accept(ing|s)?, acquires?, adopt(ion|s)?, debuts?, expands?, files for, funding round,
    integrat(es?|ion), invests?, launch(ed|es)?, partner(s|ship)?, raises, rolls out, unveils?
  `),
  macro: compileTerms(`
    cpi, fed, federal reserve, fomc, gdp, inflation, interest rates?, jobs (data|report), pce,
    rate (cut|hike)s?, recession, tariffs?
  `),
  priceMove: compileTerms(`
    all time high, ath, bear(ish|s), bounces?, bull(ish|s), climbs?, crash(es)?, dips?, drops?,
    falls?, gains?, jumps?, plummets?, plunges?, prices?, rall(ies|y), rebounds?, reclaims?, rises?,
    sinks?, slides?, slips?, soars?, surges?, tumbles?
  `),
};

/** Recurring columns: technical analysis, forecasts and roundups. */
export const COLUMN_PATTERN = compileTerms(`
  (market|price|technical|weekly) (analysis|forecasts?|outlook|predictions?|update|watch|wrap),
  (support|resistance) (levels?|zone), (coins?|altcoins?|cryptos?|cryptocurrencies) to (buy|watch),
  digest, happened in crypto today, how (high|low) can, key (resistance|support), live updates,
  newsletter, ^the daily, price (eyes|targets), recap, roundup, week in review
`);

export const EXPLOIT_REPORT_PATTERN = compileTerms(`
  (?<!^|\\b(for|from|of|the|to) )(drained|exploited|hacked)(?! out),
  (attack(er)?s?|exploit(er)?|hack(er)?s?) (drains?|mints?|steals?),
  (confirms|hit (by|with)|los(es|t)|reports|suffer(ed|s)|victim (of|to)) (\\w+ )*(attack|breach|exploit|hack|heist|theft),
  (lost|stolen) (\\w+ )*in (\\w+ )*(attack|breach|exploit|hack)
`);

export const HALT_REPORT_PATTERN = compileTerms(`
  (freezes|halts|pauses|stops|suspends) (\\w+ )?(\\w+ )?(\\w+ )?(block production|blockchain|bridge|chain|network|operations|producing blocks|redemptions|trading|withdrawals),
  (block production|blockchain|chain|mainnet|network|redemptions|trading|withdrawals) (are |is |temporarily )?(frozen|goes down|halt(ed|s)|paused|stalls|suspended),
  (experiences|hit by|suffers) (\\w+ )*(downtime|outage), depegs, goes offline,
  loses (its )?(dollar )?peg
`);

export const INSOLVENCY_REPORT_PATTERN = compileTerms(`
  (declare[ds]|enters|file[ds]|goes) (for |into )?(bankrupt(cy)?|chapter 11|insolven(cy|t)|liquidation|receivership),
  (forced|ordered|placed) into (bankruptcy|liquidation|receivership)
`);

export const AUTHORITY_PATTERN = compileTerms(`
  central bank, cftc, china, congress, court, doj, esma, eu, fca, fincen, government, house, india,
  judge, jury, justice department, nydfs, occ, ofac, parliament, regulators?, russia, sec, senate,
  us treasury, watchdog
`);

export const DECISION_PATTERN = compileTerms(`
  approve[ds], bans, charges, denies, dismisses, fines, green ?lights, outlaws, overturns, passes,
  rejects, revokes, rules (against|in favor|that|(\\w+ )+securit(ies|y)), sanctions, settles, sues,
  (closes|drops|ends) (\\w+ )*(appeal|case|investigation|lawsuit|probe)
`);

const HOST_CHAIN_PATTERN = compileTerms(`
  avalanche, bitcoin, bnb( smart)?( chain)?, bsc, btc, cardano, dogecoin, eth, ethereum, hedera,
  polkadot, polygon, sol, solana, stellar, sui, ton, tron, xrp( ledger)?, xrpl
`);

const PROJECT_TYPE_PATTERN = compileTerms(`
  aggregator, amm, apps?, atm, based(?! et[fp]), bot, casino, company, dapp, defi, dex,
  exchange(?! traded), firm, game, l2, launchpad, layer 2, lender, lending, liquid staking,
  marketplace, meme ?coin, miner, mining (company|firm|pool), nft, perps?, platform, project,
  rollup, startup, trading bot, (re)?staking (platform|pool|protocol), wallet, yield
`);

/** A coin's name that only qualifies another subject: "Solana DEX", "Bitcoin miner". */
export const THIRD_PARTY_PATTERN = new RegExp(
  `${HOST_CHAIN_PATTERN.source} ${PROJECT_TYPE_PATTERN.source}`,
);

/** Wording that marks a headline as something other than the first report of a fact. */
export const NON_REPORT_PATTERNS = {
  question: compileTerms('^(are|can|did|does|has|is|was), how, what, when, whether, why'),
  speculation: compileTerms(`
    analysts?, attempt(ed|s)?, believes?, chances?, considers?, could, expect(ed|s)?, experts?, if,
    likely, may, might, odds, possibl[ey], potential(ly)?, predict(ions?|s)?, risks?, rumou?r(ed|s)?,
    (poised|set) to, should, speculation, thinks?, unless, until, would
  `),
  denial: compileTerms(`
    (denie[ds]|deny|dismisses) (\\w+ )*(bankrupt|claims?|drained|exploited|hacked|halted|it|news|paused|reports?|suspended),
    debunk(ed|s)?, failed, fake, false(ly)?, hoax, never, refutes?, not(?! (a )?securit(ies|y)),
    no (\\w+ )*(breach|drained|exploit(ed)?|hack(ed)?|lost|stolen)
  `),
  retrospective: compileTerms(`
    (days?|months?|weeks?|years?) (ago|later), (in|of) (20\\d\\d|h[12]|q[1-4]), anniversary,
    in (january|february|march|april|june|july|august|september|october|november|december),
    explained, last (month|year), lessons?, post mortem, revisited, this year, ytd
  `),
  aftermath: compileTerms(`
    arrested, compensates?, guilty, launders?, recover(ed|s|y)?, refunds?, reimburses?, reopens?,
    restarts?, restore[ds]?, resume[ds]?, return(ed|s)?, sentenced,
    (faces|fights|over) (\\w+ )?(\\w+ )?(charges|fines|sanctions), due to (\\w+ )?sanctions
  `),
  minorIncident: compileTerms(`
    discord, instagram, twitter, x accounts?, youtube, address poisoning, contract breach, ddos,
    phishing, (founder|holder|investor|man|trader|user|whale|woman) (has )?los(es|t), motion, request
  `),
};
