import { calculateLogReturns, calculateMean } from './statistics.js';

export const FEAR_GREED_LABELS = [
  'extreme_fear',
  'fear',
  'neutral',
  'greed',
  'extreme_greed',
] as const;

type FearGreedLabel = (typeof FEAR_GREED_LABELS)[number];

/** How many daily closes one reading needs. */
export const FEAR_GREED_WINDOW_DAYS = 270;

const MOMENTUM_WINDOWS_DAYS = [30, 90, FEAR_GREED_WINDOW_DAYS];
/** Bitcoin's median from 2012 to 2026, so that a typical day scores 50. */
const MEDIAN_Z_SCORE = 0.33;

const VOLATILITY_WINDOW_DAYS = 30;
/** Keeps momentum finite when the price is constant. */
const MIN_DAILY_VOLATILITY = 0.001;

const VOLATILITY_SCALE = { valueAtZero: 0.06, valueAtHundred: 0.01 };
const SENTIMENT_SCALE = { valueAtZero: -0.35, valueAtHundred: 0.35 };

const MOMENTUM_SHARE = 0.75;
const VOLATILITY_SHARE = 0.1;
const SENTIMENT_SHARE = 0.15;

/** Each score is an integer from 0 (fear) to 100 (greed). */
interface FearGreedScores {
  value: number;
  momentum: number;
  volatility: number;
  sentiment: number | null;
}

/**
 * `closes` holds Bitcoin's last `FEAR_GREED_WINDOW_DAYS` daily closes, oldest first. When
 * `meanSentiment` is null, `value` comes from the two price components alone.
 */
export function calculateFearGreed(
  closes: number[],
  meanSentiment: number | null,
): FearGreedScores {
  const dailyVolatility = calculateDailyVolatility(closes);
  const momentum = scoreMomentum(closes, dailyVolatility);
  const volatility = scaleToScore(dailyVolatility, VOLATILITY_SCALE);
  const pricePart = MOMENTUM_SHARE * momentum + VOLATILITY_SHARE * volatility;

  if (meanSentiment === null) {
    const value = Math.round(pricePart / (MOMENTUM_SHARE + VOLATILITY_SHARE));
    return { value, momentum, volatility, sentiment: null };
  }
  const sentiment = scaleToScore(meanSentiment, SENTIMENT_SCALE);
  const value = Math.round(pricePart + SENTIMENT_SHARE * sentiment);
  return { value, momentum, volatility, sentiment };
}

export function getFearGreedLabel(value: number): FearGreedLabel {
  if (value <= 24) {
    return 'extreme_fear';
  }
  if (value <= 44) {
    return 'fear';
  }
  if (value <= 55) {
    return 'neutral';
  }
  return value <= 75 ? 'greed' : 'extreme_greed';
}

function calculateDailyVolatility(closes: number[]): number {
  const logReturns = calculateLogReturns(closes).slice(-VOLATILITY_WINDOW_DAYS);
  const rootMeanSquare = Math.sqrt(calculateMean(logReturns.map((logReturn) => logReturn ** 2)));
  return Math.max(rootMeanSquare, MIN_DAILY_VOLATILITY);
}

function scoreMomentum(closes: number[], dailyVolatility: number): number {
  const lastClose = closes.at(-1);
  if (lastClose === undefined) {
    throw new Error('closes must not be empty');
  }
  const zScores = MOMENTUM_WINDOWS_DAYS.map((windowDays) => {
    const logDistance = Math.log(lastClose / calculateMean(closes.slice(-windowDays)));
    const randomWalkDeviation = dailyVolatility * Math.sqrt(windowDays / 3);
    return logDistance / randomWalkDeviation;
  });
  const logit = calculateMean(zScores) - MEDIAN_Z_SCORE;
  return Math.round(100 / (1 + Math.exp(-logit)));
}

function scaleToScore(
  value: number,
  { valueAtZero, valueAtHundred }: { valueAtZero: number; valueAtHundred: number },
): number {
  const fraction = (value - valueAtZero) / (valueAtHundred - valueAtZero);
  return Math.round(100 * Math.min(Math.max(fraction, 0), 1));
}
