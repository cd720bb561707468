import { describe, expect, it } from 'vitest';
import { classifyEvent, isSevereEvent } from './event-type.js';

describe('classifyEvent', () => {
  it.each([
    ['Bridge hacker moves stolen ether', 'exploit'],
    ['Solana suffers a five-hour outage', 'halt'],
    ['Lender files for Chapter 11', 'insolvency'],
    ['SEC approves spot Solana ETF', 'regulatory_decision'],
    ['Senate debates stablecoin bill', 'regulation'],
    ['Kraken to list Pepe', 'listing'],
    ['Ether funds see $90M in outflows', 'fund_flows'],
    ['Cardano hard fork set for June', 'upgrade'],
    ['Airline accepts bitcoin', 'adoption'],
    ['Inflation cools to 2.4%', 'macro'],
    ['XRP price prediction for Monday', 'price_commentary'],
    ['Bitcoin slips below $60,000', 'price_commentary'],
    ['A conversation with a core developer', 'other'],
  ])('classifies "%s" as %s', (title, eventType) => {
    expect(classifyEvent(title)).toBe(eventType);
  });
});

describe('isSevereEvent', () => {
  it.each([
    'Ethereum bridge hacked for $200 million',
    'Hackers drain $90M in SOL from lender',
    'BNB Chain suffers $570M exploit',
    'Solana network halts',
    'EXCHANGE SUSPENDS ALL BITCOIN WITHDRAWALS',
    'USDC loses its dollar peg',
    'Tether files for bankruptcy',
    'SEC approves bitcoin exchange-traded fund',
    'SEC approves Solana-based ETF',
    'SEC approves spot XRP ETF, as analysts expected',
    'Judge rules XRP is not a security',
    'China bans bitcoin mining',
  ])('accepts the report "%s"', (title) => {
    expect(isSevereEvent(title)).toBe(true);
  });

  it.each([
    ['a question', 'Solana wallets hacked again?'],
    ['an explainer', 'How the Ethereum bridge was hacked'],
    ['speculation', 'Bitcoin could double if SEC approves ETF'],
    ['a rumour', 'Rumor: exchange halts bitcoin withdrawals'],
    ['a denial', 'Tether denies it was hacked'],
    ['a negation', 'Solana wasn’t hacked, founder says'],
    ['a retrospective', 'Ten years after Mt. Gox was hacked, bitcoin creditors wait'],
    ['a yearly total', 'Hackers steal $2B of ether in 2025'],
    ['a recovery', 'Bridge hacked on Monday recovers its ether'],
    ['background', 'Ether slides after exchange is hacked'],
    ['an adjective', 'Hacked exchange secures a bitcoin loan'],
    ['a minor incident', 'Cardano founder’s X account hacked'],
    ['a project on a chain', 'Solana DEX Lumo halts trading'],
    ['a project based on a chain', 'Hackers drain $9M from Ethereum-based Zentro'],
    ['a company in a coin’s industry', 'Bitcoin miner files for bankruptcy'],
    ['a price move', 'Bitcoin crashes below $50,000'],
  ])('rejects %s: "%s"', (_, title) => {
    expect(isSevereEvent(title)).toBe(false);
  });
});
