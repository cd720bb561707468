import { getSentimentSide } from './story';

describe('getSentimentSide', () => {
  it.each([
    ['bullish', 'bullish'],
    ['somewhat_bullish', 'bullish'],
    ['neutral', 'neutral'],
    ['somewhat_bearish', 'bearish'],
    ['bearish', 'bearish'],
  ] as const)('maps %s to %s', (label, expected) => {
    expect(getSentimentSide(label)).toBe(expected);
  });
});
