import { parseList } from '../phrases.js';

/** Terms by category. A term matches in any regular inflection, and the longest one wins. */
export const SENTIMENT_TERMS = {
  rise: parseList(`
    above, accelerate, advance, all time high, ath, balloon, blast past, boom, boost, bounce,
    bounce back, break above, break out, breakout, climb, comeback, cross, double, eclipse, edge up,
    exceed, explode, gain, green, grew, grow, grown, growth, heat up, high, higher, highest,
    increase, intensify, jump, leap, lift off, momentum, moon, mount, new high, outpace, outperform,
    overtake, parabolic, pop, propel, pump, quadruple, rally, ramp up, reach, rebound, reclaim,
    record, record breaking, record high, recover, recovery, regain, resurgence, retake, revival,
    rip, rise, risen, roar, rocket, rose, skyrocket, smash, soar, spike, strengthen, surge, surpass,
    swell, take off, triple, up, upside, upswing, uptick, uptrend, upturn, upward
  `),
  fall: parseList(`
    all time low, below, breakdown, buckle, cool, correction, crater, crumble, cut, decline,
    decrease, diminish, dip, discount, dive, down, downside, downtrend, downturn, downward,
    drawdown, drop, dry up, dwindle, ebb, erase, erode, evaporate, fade, fall, fallen, falter, fell,
    fizzle, give back, give up, lag, lose steam, low, lower, lowest, new low, nosedive, plummet,
    plunge, pull back, pullback, recede, record low, red, retrace, retreat, sag, sank, shed, shrink,
    sink, skid, slash, slide, slip, slow, slowdown, slump, stall, stumble, subside, sunk, trim,
    tumble, underperform, vanish, wane, weaken, wobble
  `),
  // Unlike a fall, a crash does not reverse the term before it: "hack crashes token".
  crash: parseList(`
    batter, bled, bleed, bloodbath, capitulation, collapse, crash, death cross, drag, dump,
    free fall, freefall, meltdown, rout, sell off, selloff, tank, wipe, wipe out
  `),
  adoption: parseList(`
    accept, acceptance, accumulate, accumulation, acquire, acquisition, activate, add, adopt,
    adoption, airdrop, allocate, allow, appoint, approval, approve, arrive, authorize, available,
    begin trading, bought, bring, build, buy, buyback, charter, clarity, collaborate, collaboration,
    come to, complete, create, debut, deploy, develop, donate, double down, embrace, enable,
    endorse, enter, expand, expansion, explore, go live, go public, goes live, going public, grant,
    green light, greenlight, hire, incentive, inflow, ink, institutional, integrate, integration,
    introduce, ipo, join, launch, legal tender, legalize, licence, license, list, load up, mainnet,
    mainstream, nod, now live, offer, onboard, open, partner, partnership, pilot, purchase,
    reinstate, relaunch, release, relist, reopen, restore, resume, reward, roll out, rollout,
    scoop up, set up, snap up, sponsor, sponsorship, start, support, tap, tax break, team up,
    traction, unveil, upgrade
  `),
  funding: parseList(`
    attract, backing, bag, bet on, fetch, funding, funding round, fundraise, invest, investment,
    nab, pour, raise, rake in, round, secure, seed, series a, series b, series c, snag, unicorn,
    valuation, venture
  `),
  optimism: parseList(`
    acquit, appetite, beat, benefit, best, better, bolster, breakthrough, bright, bull, bull run,
    bullish, buy signal, buy the dip, champion, cheaper, cheer, confidence, confident, demand,
    easier, enhance, enthusiasm, excite, faster, favor, favorable, first, friendly, golden cross,
    good, great, healthy, help, hope, impressive, improve, innovation, interest, milestone,
    opportunity, optimism, optimistic, outshine, poised, popular, positive, potential, praise,
    prevail, profit, profitable, progress, promising, relief, resilience, resilient, revenue,
    robust, safe haven, safer, shine, strength, strong, stronger, strongest, success, successful,
    successfully, thrive, tout, undervalued, upbeat, victory, welcome, win, winning streak, won
  `),
  harm: parseList(`
    attack, attacker, bad debt, bankrupt, bankruptcy, botch, breach, bug, cease, chapter 11,
    closure, compromise, congestion, contagion, crime, criminal, crisis, crunch, cut ties,
    cyberattack, default, defraud, delist, depeg, discontinue, disrupt, downtime, drain, dupe,
    embezzle, exodus, exploit, exploiter, fail, failure, fake, flaw, fled, flee, flop, fraud,
    fraudster, fraudulent, freeze, froze, frozen, glitch, go down, goes down, hack, hacker, halt,
    heist, hijack, illegal, illicit, impairment, implode, implosion, insolvency, insolvent, job cut,
    kidnap, laid off, launder, launderer, lay off, layoff, leak, liquidate, liquidation, lose, loss,
    lost, malicious, malware, manipulate, manipulation, margin call, misuse, offline, offload,
    outage, outflow, pause, phishing, ponzi, pull out, pull the plug, quit, ransom, ransomware,
    redemption, resign, rob, rug pull, scam, scammer, scandal, selling pressure, shortfall, shut,
    shut down, shutdown, shutter, siphon, steal, step down, stole, stolen, suffer, sunset, suspend,
    suspension, swindle, terminate, theft, thief, unauthorized, underwater, victim, vulnerability,
    wash trading, wind down, wreck
  `),
  enforcement: parseList(`
    accuse, allegation, allege, allegedly, arrest, ban, blacklist, cease and desist, censor, charge,
    clamp down, clampdown, class action, complaint, confiscate, convict, crack down, crackdown,
    criminalize, curb, detain, enforcement, extradite, extradition, fine, forfeit, fugitive, grill,
    guilty, indict, indictment, inquiry, investigate, investigation, jail, lawsuit, limit,
    moratorium, outlaw, penalty, police, prison, probe, prohibit, prosecute, prosecution,
    prosecutor, raid, reject, rejection, restrict, restriction, revoke, sanction, scrutiny, seize,
    seizure, sentence, stricter, subpoena, sue, sued, suing, summon, take aim, tariff, tighten,
    tighter, tougher, unlicensed, unregistered, veto, violate, violation, wells notice
  `),
  pessimism: parseList(`
    against, alarm, anger, anxiety, backlash, bad, bear, bear market, bearish, beware, blame, blast,
    bleak, blow, brace, bubble, bull trap, caution, cautious, chaos, concern, controversial,
    controversy, critic, criticism, criticize, crypto winter, danger, dangerous, dead, dead cat,
    death, delay, dire, disappoint, dispute, distrust, doom, doubt, downgrade, embattled, fear,
    fragile, fud, gloom, gloomy, grim, headwind, hurt, jitters, kill, loom, losing streak, mislead,
    miss, mistake, mock, negative, nervous, ominous, oppose, outrage, overbought, overheat,
    overvalued, pain, panic, pessimistic, poor, postpone, pressure, problem, rate hike, rattle,
    recession, risk, risky, scare, sell signal, setback, skeptic, skeptical, slam, sour, spook,
    stress, struggle, stuck, suspect, suspicious, threat, threaten, trouble, turmoil, ugly,
    uncertain, uncertainty, under fire, unsustainable, vulnerable, warn, weak, weaker, weakness,
    weigh on, woe, worry, worse, worst, worthless
  `),
  burden: parseList(`
    cost, fee, inflation, interest rate, short, short seller
  `),
  remedy: parseList(`
    back online, combat, compensate, fix, patch, protect, protection, refund, reimburse, repaid,
    repay, rescue, resolve, return funds, return stolen, shield, tackle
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
    await, calm, consolidate, consolidation, crossroads, flat, hover, little changed, mixed, muted,
    narrow range, or, quiet, range bound, rangebound, sideways, steady, tread water, unchanged
  `),
  negation: parseList(`
    cannot, denied, deny, fail to, neither, never, no, no longer, nor, not, refuse, rule out,
    struggle to, unable, unlikely, without
  `),
  cancellation: parseList(`
    abandon, avert, avoid, back down, call off, cancel, dismiss, ease, end, escape, invalidate,
    is over, lift, overturn, prevent, relax, repeal, rescind, scrap, shelve, snap, soften, stop,
    strike down, throw out, thwart, withdraw
  `),
  concession: parseList('although, defy, despite, even as, in spite of, shrug off'),
};
