import type { SentimentLabel } from '@/services/api/schema';

export const SENTIMENT_SIDES = ['bullish', 'neutral', 'bearish'] as const;

export type SentimentSide = (typeof SENTIMENT_SIDES)[number];

const SIDES_BY_LABEL: Record<SentimentLabel, SentimentSide> = {
  bullish: 'bullish',
  somewhat_bullish: 'bullish',
  neutral: 'neutral',
  somewhat_bearish: 'bearish',
  bearish: 'bearish',
};

export function getSentimentSide(label: SentimentLabel): SentimentSide {
  return SIDES_BY_LABEL[label];
}
