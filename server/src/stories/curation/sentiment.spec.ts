import { describe, expect, it } from 'vitest';
import { getSentimentLabel, scoreSentiment } from './sentiment.js';

describe('scoreSentiment', () => {
  it.each([
    'Cardano surges to a record high',
    'Hotel chain starts accepting bitcoin',
    'Staking startup raises $12M in seed round',
    'SEC drops its lawsuit against Kraken',
    'XRP fund outflows end',
    'Litecoin climbs despite fraud lawsuit',
    'Nigeria lifts ban on crypto trading',
  ])('scores "%s" as bullish', (title) => {
    expect(scoreSentiment(title)).toBeGreaterThanOrEqual(0.15);
  });

  it.each([
    'Ether plunges 12% overnight',
    'Lending market hacked for $40 million',
    'Regulator sues stablecoin issuer',
    'Ether ETF outflows surge',
    'Litecoin sinks after record rally',
    'Exploit crashes governance token',
  ])('scores "%s" as bearish', (title) => {
    expect(scoreSentiment(title)).toBeLessThanOrEqual(-0.15);
  });

  it.each(['What is a seed phrase?', 'Solana price analysis for June 2', '暗号資産の週報', ''])(
    'scores "%s" as neutral',
    (title) => {
      expect(getSentimentLabel(scoreSentiment(title))).toBe('neutral');
    },
  );

  it.each(['Amazon will not accept bitcoin', 'Amazon won’t accept bitcoin'])(
    'does not score the negated "%s" as bullish',
    (title) => {
      expect(scoreSentiment(title)).toBeLessThan(0.15);
    },
  );

  it('scores an upper-case headline like its sentence-case form', () => {
    expect(scoreSentiment('ETHER PLUNGES 12%')).toBe(scoreSentiment('Ether plunges 12%'));
  });

  it('stays within -1 for any number of bearish terms', () => {
    expect(scoreSentiment('crash hack fraud '.repeat(100))).toBe(-1);
  });
});

describe('getSentimentLabel', () => {
  it.each([
    [-0.35, 'bearish'],
    [-0.349, 'somewhat_bearish'],
    [-0.15, 'somewhat_bearish'],
    [-0.149, 'neutral'],
    [0.149, 'neutral'],
    [0.15, 'somewhat_bullish'],
    [0.349, 'somewhat_bullish'],
    [0.35, 'bullish'],
  ])('labels %d as %s', (score, label) => {
    expect(getSentimentLabel(score)).toBe(label);
  });
});
