import type { EventType } from '../stories/curation/event-type.js';
import type { LinearModel } from '../stories/curation/linear-model.js';
import { getSentimentLabel } from '../stories/curation/sentiment.js';
import {
  buildFeatures,
  IMPACT_FACTORS,
  type ImpactFactor,
  type ImpactSignals,
} from './impact-features.js';
import { classifyImpact, predictSize } from './impact-model.js';

const MAX_FACTOR_COUNT = 2;
const MAX_SYMBOL_LENGTH = 12;

// Both are shifts in probability.
const MIN_MENTIONED_SHIFT = 0.02;
const MIN_STRONG_SHIFT = 0.05;

const NEWS_FACTORS: ImpactFactor[] = ['sentiment', 'event', 'sources'];
const STILL_LOW_SENTENCE = 'A small move is still the likeliest.';
const NO_NEWS_EFFECT_SENTENCE = 'Stories like this have made little difference on their own.';

const EVENT_SUBJECTS: Record<EventType, string> = {
  exploit: 'News of a hack',
  halt: 'News of a halt',
  insolvency: 'News of an insolvency',
  regulatory_decision: 'A regulatory decision',
  regulation: 'Regulatory news',
  listing: 'Listing news',
  fund_flows: 'News of fund flows',
  upgrade: 'News of an upgrade',
  adoption: 'Adoption news',
  macro: 'Economic news',
  price_commentary: 'Price commentary',
  other: 'This kind of news',
};

interface Effect {
  factor: ImpactFactor;
  /** How much the factor adds to the probability of a magnitude above low. */
  shift: number;
}

/** Describes the factors that moved the model's probabilities most, strongest first. */
export function buildRationale(
  model: LinearModel,
  signals: ImpactSignals,
  coinSymbol: string,
): string {
  const effects = listStrongestEffects(model, signals);
  const subjects = describeFactors(signals, coinSymbol);
  const sentences = effects.map(
    ({ factor, shift }) => `${subjects[factor]} points to ${describeSize(shift)} move.`,
  );
  const { direction, magnitude } = classifyImpact(model, signals);
  if (magnitude === 'low' && effects.every(({ shift }) => shift > 0)) {
    sentences.push(STILL_LOW_SENTENCE);
  }
  if (direction !== 'flat') {
    sentences.push(describeSide(signals.sentimentScore));
  } else if (!effects.some(({ factor }) => NEWS_FACTORS.includes(factor))) {
    sentences.push(NO_NEWS_EFFECT_SENTENCE);
  }
  return sentences.join(' ');
}

/** Compares the model's output with and without each factor. The default is the volatility. */
function listStrongestEffects(model: LinearModel, signals: ImpactSignals): Effect[] {
  const lowProbability = predictSize(model, buildFeatures(signals)).low;
  const effects = IMPACT_FACTORS.map((factor) => {
    const otherFactors = IMPACT_FACTORS.filter((other) => other !== factor);
    const withoutFactor = predictSize(model, buildFeatures(signals, otherFactors));
    return { factor, shift: withoutFactor.low - lowProbability };
  });
  const strongestEffects = effects
    .filter(({ shift }) => Math.abs(shift) >= MIN_MENTIONED_SHIFT)
    .toSorted((left, right) => Math.abs(right.shift) - Math.abs(left.shift))
    .slice(0, MAX_FACTOR_COUNT);
  return strongestEffects.length > 0 ? strongestEffects : [{ factor: 'volatility', shift: 0 }];
}

function describeFactors(signals: ImpactSignals, coinSymbol: string): Record<ImpactFactor, string> {
  const coin = coinSymbol.length <= MAX_SYMBOL_LENGTH ? coinSymbol : 'This coin';
  const dailyVolatility = Math.sqrt(signals.lastDayVolatility * signals.lastWeekVolatility);
  return {
    volatility: `${coin} has been moving about ${(100 * dailyVolatility).toFixed(1)}% a day, which`,
    timing: signals.weekendShareChange > 0 ? 'Quieter weekend trading' : 'The end of the weekend',
    sentiment: 'The tone of the story',
    event: EVENT_SUBJECTS[signals.eventType],
    sources: `Coverage by ${signals.sourceCount} sources`,
  };
}

function describeSize(shift: number): string {
  if (shift === 0) {
    return 'an ordinary';
  }
  const size = shift > 0 ? 'bigger' : 'smaller';
  return Math.abs(shift) < MIN_STRONG_SHIFT ? `a slightly ${size}` : `a ${size}`;
}

function describeSide(sentimentScore: number): string {
  if (getSentimentLabel(sentimentScore) === 'neutral') {
    return 'It could go either way.';
  }
  return sentimentScore > 0
    ? 'The bullish headline hints at a rise, but it could go either way.'
    : 'The bearish headline hints at a fall, but it could go either way.';
}
