export type SentimentLabel =
  'bearish' | 'somewhat_bearish' | 'neutral' | 'somewhat_bullish' | 'bullish';

const WEAK_SCORE_THRESHOLD = 0.15;
const STRONG_SCORE_THRESHOLD = 0.35;

const BULLISH_PATTERN = /\b(surge|soar|rall(y|ies)|jump|record high|approve|inflow)/i;
const BEARISH_PATTERN = /\b(plunge|crash|fall|drop|hack|exploit|reject|outflow)/i;

/** Returns a score from -1 (bearish) to 1 (bullish). */
export function scoreSentiment(title: string): number {
  return (Number(BULLISH_PATTERN.test(title)) - Number(BEARISH_PATTERN.test(title))) / 2;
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
