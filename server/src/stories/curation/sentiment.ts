import { type LinearModel, predictProbabilities } from './linear-model.js';
import { extractSentimentFeatures } from './sentiment-features.js';
import storedModel from './sentiment.weights.json' with { type: 'json' };

/** In the order of the model's class indexes. */
export const SENTIMENT_CLASSES = ['bearish', 'neutral', 'bullish'] as const;

export type SentimentLabel =
  'bearish' | 'somewhat_bearish' | 'neutral' | 'somewhat_bullish' | 'bullish';

const WEAK_SCORE_THRESHOLD = 0.15;
const STRONG_SCORE_THRESHOLD = 0.35;

const MODEL: LinearModel = {
  biases: storedModel.biases,
  weights: new Map(Object.entries(storedModel.weights)),
};

/** Returns a score from -1 (bearish) to 1 (bullish), with three decimals. */
export function scoreSentiment(title: string): number {
  const [bearish = 0, , bullish = 0] = predictProbabilities(MODEL, extractSentimentFeatures(title));
  const margin = bullish - bearish;
  // Squaring keeps a weak margin (below 0.39) inside the neutral band.
  return Number((margin * Math.abs(margin)).toFixed(3));
}

/** A score that equals a threshold gets the label further from neutral. */
export function getSentimentLabel(score: number): SentimentLabel {
  if (score >= STRONG_SCORE_THRESHOLD) {
    return 'bullish';
  }
  if (score >= WEAK_SCORE_THRESHOLD) {
    return 'somewhat_bullish';
  }
  if (score <= -STRONG_SCORE_THRESHOLD) {
    return 'bearish';
  }
  if (score <= -WEAK_SCORE_THRESHOLD) {
    return 'somewhat_bearish';
  }
  return 'neutral';
}
