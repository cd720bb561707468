import type { EventType } from '../stories/curation/event-type.js';
import { type Features, predictProbabilities } from '../stories/curation/linear-model.js';
import { getSentimentLabel } from '../stories/curation/sentiment.js';
import {
  buildFeatures,
  IMPACT_FACTORS,
  type ImpactFactor,
  type ImpactSignals,
} from './impact-features.js';
import type { ImpactModel } from './impact-model.js';

const MAX_FACTOR_COUNT = 3;
const MAX_SYMBOL_LENGTH = 12;

// Both are shifts in probability.
const MIN_MENTIONED_SHIFT = 0.01;
const MIN_STRONG_SHIFT = 0.05;

const NEWS_FACTORS: ImpactFactor[] = ['sentiment', 'event', 'sources'];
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
  shift: number;
  predicate: string;
}

/** Describes the factors that moved the model's probabilities most, strongest first. */
export function buildRationale(
  model: ImpactModel,
  signals: ImpactSignals,
  coinSymbol: string,
): string {
  const effects = IMPACT_FACTORS.map((factor) => measureEffect(model, signals, factor))
    .filter(({ shift }) => shift >= MIN_MENTIONED_SHIFT)
    .toSorted((left, right) => right.shift - left.shift)
    .slice(0, MAX_FACTOR_COUNT);
  const subjects = describeFactors(signals, coinSymbol);
  const sentences = effects.map(({ factor, predicate }) => `${subjects[factor]} ${predicate}.`);
  if (!effects.some(({ factor }) => NEWS_FACTORS.includes(factor))) {
    sentences.push(NO_NEWS_EFFECT_SENTENCE);
  }
  return sentences.join(' ');
}

/** Compares the model's output with and without the features of `factor`. */
function measureEffect(model: ImpactModel, signals: ImpactSignals, factor: ImpactFactor): Effect {
  const otherFactors = IMPACT_FACTORS.filter((other) => other !== factor);
  const withFactor = summarizeProbabilities(model, buildFeatures(signals));
  const withoutFactor = summarizeProbabilities(model, buildFeatures(signals, otherFactors));
  const sizeShift = withFactor.aboveLow - withoutFactor.aboveLow;
  const directionShift = withFactor.upMargin - withoutFactor.upMargin;

  const shift = Math.max(Math.abs(sizeShift), Math.abs(directionShift));
  const qualifier = shift < MIN_STRONG_SHIFT ? 'slightly ' : '';
  if (Math.abs(directionShift) > Math.abs(sizeShift)) {
    const move = directionShift > 0 ? 'rise' : 'fall';
    return { factor, shift, predicate: `makes a ${move} ${qualifier}more likely` };
  }
  const size = sizeShift > 0 ? 'bigger' : 'smaller';
  return { factor, shift, predicate: `points to a ${qualifier}${size} move` };
}

function summarizeProbabilities(
  model: ImpactModel,
  features: Features,
): { aboveLow: number; upMargin: number } {
  const [low = 0] = predictProbabilities(model.magnitude, features);
  const [up = 0, down = 0] = predictProbabilities(model.direction, features);
  return { aboveLow: 1 - low, upMargin: up - down };
}

function describeFactors(signals: ImpactSignals, coinSymbol: string): Record<ImpactFactor, string> {
  const coin = coinSymbol.length <= MAX_SYMBOL_LENGTH ? coinSymbol : 'This coin';
  const dailyMovePct = (100 * signals.lastWeekVolatility).toFixed(1);
  const tone = getSentimentLabel(signals.sentimentScore).replace('_', ' ');
  return {
    volatility: `${coin} has been moving about ${dailyMovePct}% a day, which`,
    timing: signals.weekendShareChange > 0 ? 'Quieter weekend trading' : 'The end of the weekend',
    sentiment: `The ${tone} headline`,
    event: EVENT_SUBJECTS[signals.eventType],
    sources: `Coverage by ${signals.sourceCount} sources`,
  };
}
