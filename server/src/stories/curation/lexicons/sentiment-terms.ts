import { parseList } from '../phrases.js';

/** Terms by category. A term matches in any regular inflection, and the longest one wins. */
export const SENTIMENT_TERMS = {
  rise: parseList(`
    above, accelerate, advance, all time high, ath, boom, boost, bounce, break out, breakout, climb,
    comeback, cross, double, exceed, explode, gain, green, grew, grow, grown, growth, high, higher,
    highest, increase, jump, leap, momentum, moon, outpace, outperform, overtake, parabolic, pump,
    rally, reach, rebound, reclaim, record, record breaking, recover, recovery, regain, resurgence,
    revival, rise, risen, rocket, rose, skyrocket, soar, spike, strengthen, surge, surpass, swell,
    triple, up, upside, uptick, uptrend, upward
  `),
  fall: parseList(`
    below, bleed, bloodbath, breakdown, capitulation, collapse, correction, crash, crater, cut,
    death cross, decline, decrease, dip, discount, dive, down, downside, downtrend, downturn,
    downward, drop, dump, dwindle, erase, fade, fall, fallen, falter, fell, give back, give up, lag,
    low, lower, lowest, nosedive, plummet, plunge, pull back, pullback, record low, red, retrace,
    retreat, rout, sank, sell off, selloff, shed, shrink, sink, slash, slide, slip, slow, slowdown,
    slump, stall, stumble, tank, tumble, underperform, wane, weaken, wipe, wipe out
  `),
  adoption: parseList(`
    accept, acceptance, accumulate, accumulation, acquire, acquisition, activate, add, adopt,
    adoption, airdrop, allocate, allow, appoint, approval, approve, authorize, available, bought,
    bring, build, buy, buyback, collaborate, collaboration, complete, create, debut, deploy,
    develop, donate, embrace, enable, endorse, enter, expand, expansion, explore, go live,
    go public, goes live, going public, grant, green light, greenlight, hire, incentive, inflow,
    institutional, integrate, integration, introduce, ipo, join, launch, legal tender, legalize,
    licence, license, list, mainnet, mainstream, offer, onboard, open, partner, partnership, pilot,
    purchase, relaunch, release, reopen, restore, resume, reward, roll out, set up, sponsor, start,
    support, tap, tax break, team up, unveil, upgrade
  `),
  funding: parseList(`
    attract, backing, bet on, funding, funding round, fundraise, invest, investment, raise, round,
    secure, seed, series a, series b, series c, unicorn, valuation, venture
  `),
  optimism: parseList(`
    beat, benefit, best, better, breakthrough, bright, bull, bull run, bullish, confidence,
    confident, demand, easier, favorable, first, friendly, golden cross, good, great, healthy, help,
    hope, improve, innovation, interest, milestone, opportunity, optimism, optimistic, popular,
    positive, potential, praise, profit, profitable, progress, promising, resilient, revenue,
    robust, safe haven, strength, strong, stronger, success, successful, successfully, thrive, tout,
    undervalued, victory, welcome, win, won
  `),
  harm: parseList(`
    attack, attacker, bankrupt, bankruptcy, breach, bug, cease, chapter 11, closure, compromise,
    contagion, crime, criminal, crisis, cyberattack, default, delist, depeg, discontinue, downtime,
    drain, exodus, exploit, exploiter, fail, failure, fake, flaw, fraud, fraudster, fraudulent,
    freeze, froze, frozen, glitch, hack, hacker, halt, heist, hijack, illegal, illicit, impairment,
    insolvency, insolvent, job cut, laid off, launder, launderer, lay off, layoff, leak, liquidate,
    liquidation, lose, loss, lost, malicious, malware, manipulate, manipulation, offline, outage,
    outflow, pause, phishing, ponzi, quit, ransomware, resign, rug pull, scam, scammer, scandal,
    selling pressure, shut, shut down, shutdown, shutter, steal, stole, stolen, suffer, suspend,
    suspension, terminate, theft, thief, victim, vulnerability, wind down
  `),
  enforcement: parseList(`
    accuse, allegation, allege, allegedly, arrest, ban, blacklist, cease and desist, censor, charge,
    class action, convict, crack down, crackdown, curb, detain, enforcement, extradite, extradition,
    fine, forfeit, guilty, indict, indictment, investigate, investigation, jail, lawsuit, limit,
    outlaw, penalty, police, prison, probe, prohibit, prosecute, prosecution, prosecutor, raid,
    reject, rejection, restrict, restriction, revoke, sanction, scrutiny, seize, seizure, sentence,
    stricter, subpoena, sue, sued, suing, tariff, tighten, tighter, tougher, unlicensed,
    unregistered, veto, violate, violation, wells notice
  `),
  pessimism: parseList(`
    against, alarm, backlash, bad, bear, bear market, bearish, beware, blame, blast, brace, bubble,
    bull trap, caution, chaos, concern, controversial, controversy, critic, criticism, criticize,
    crypto winter, danger, dangerous, dead, death, delay, disappoint, dispute, doom, doubt,
    downgrade, fear, fud, gloomy, headwind, hurt, kill, miss, mistake, negative, nervous, oppose,
    overbought, overvalued, pain, panic, pessimistic, postpone, pressure, problem, rate hike,
    recession, risk, risky, setback, skeptic, skeptical, slam, spook, stress, struggle, suspect,
    suspicious, threat, threaten, trouble, turmoil, uncertain, uncertainty, vulnerable, warn, weak,
    weakness, weigh on, woe, worry, worse, worst, worthless
  `),
  oversight: parseList(`
    aml, authority, cftc, compliance, court, doj, fatf, fbi, fca, fincen, irs, kyc, oversight,
    regulate, regulation, regulator, regulatory, rule, sec, tax, watchdog
  `),
  magnitude: parseList('billion, billionaire, giant, largest, massive, million, trillion'),
  explainer: parseList(`
    analysis, beginner, compare, conference, debate, deep dive, digest, discuss,
    everything you need, explain, guide, how, interview, market update, need to know, newsletter,
    opinion, overview, podcast, price analysis, price prediction, recap, review, roundup,
    this week in, to watch, versus, vs, what, which, who, why
  `),
  unchanged: parseList(`
    consolidate, consolidation, flat, hover, mixed, or, range bound, rangebound, sideways, steady,
    unchanged
  `),
  negation: parseList(`
    cannot, denied, deny, fail to, neither, never, no, no longer, nor, not, refuse, rule out,
    struggle to, unable, unlikely, without
  `),
  cancellation: parseList(`
    abandon, avert, avoid, cancel, dismiss, ease, end, escape, lift, overturn, prevent, repeal,
    rescind, scrap, stop, thwart, withdraw
  `),
  concession: parseList('although, defy, despite, even as, in spite of, shrug off'),
};
