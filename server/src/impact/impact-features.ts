import { addHours, subHours } from 'date-fns';
import { calculateLogReturns, calculateMean } from '../indices/statistics.js';
import { classifyEvent, type EventType } from '../stories/curation/event-type.js';
import type { Features } from '../stories/curation/linear-model.js';
import type { ImpactInput } from './impact-predictor.js';

export const HORIZON_HOURS = 24;

/** At this volatility the features are 0, which is the reference that the rationale compares with. */
const TYPICAL_DAILY_VOLATILITY = 0.02;

/** Keeps the logarithm finite when the price is constant. */
const MIN_DAILY_VOLATILITY = 0.001;

const SUNDAY = 0;
const SATURDAY = 6;

export const IMPACT_FACTORS = ['volatility', 'timing', 'sentiment', 'event', 'sources'] as const;

export type ImpactFactor = (typeof IMPACT_FACTORS)[number];

/** What the model and the rationale read from an `ImpactInput`. */
export interface ImpactSignals {
  /** Both volatilities are scaled to one day. */
  lastDayVolatility: number;
  lastWeekVolatility: number;
  /** The weekend's share of the next 24 hours, less its share of the last 24. */
  weekendShareChange: number;
  sentimentScore: number;
  eventType: EventType;
  sourceCount: number;
}

export function extractSignals(input: ImpactInput): ImpactSignals {
  const nextWeekendShare = calculateWeekendShare(input.publishedAt);
  const lastWeekendShare = calculateWeekendShare(subHours(input.publishedAt, HORIZON_HOURS));
  return {
    lastDayVolatility: calculateDailyVolatility(input.hourlyPrices.slice(-(HORIZON_HOURS + 1))),
    lastWeekVolatility: calculateDailyVolatility(input.hourlyPrices),
    weekendShareChange: nextWeekendShare - lastWeekendShare,
    sentimentScore: input.sentimentScore,
    eventType: classifyEvent(input.title),
    sourceCount: input.sourceCount,
  };
}

export function buildFeatures(
  signals: ImpactSignals,
  factors: readonly ImpactFactor[] = IMPACT_FACTORS,
): Features {
  const featuresByFactor: Record<ImpactFactor, Record<string, number>> = {
    volatility: {
      lastDayVolatility: Math.log2(signals.lastDayVolatility / TYPICAL_DAILY_VOLATILITY),
      lastWeekVolatility: Math.log2(signals.lastWeekVolatility / TYPICAL_DAILY_VOLATILITY),
      excessVolatility: signals.lastWeekVolatility / TYPICAL_DAILY_VOLATILITY - 1,
    },
    timing: { weekendShareChange: signals.weekendShareChange },
    sentiment: {
      sentimentScore: signals.sentimentScore,
      sentimentStrength: Math.abs(signals.sentimentScore),
    },
    event: signals.eventType === 'other' ? {} : { [`event:${signals.eventType}`]: 1 },
    sources: { sourceCount: Math.log(signals.sourceCount) },
  };
  return new Map(factors.flatMap((factor) => Object.entries(featuresByFactor[factor])));
}

/** Uses the mean absolute return, which one outlier distorts less than the standard deviation. */
function calculateDailyVolatility(hourlyPrices: number[]): number {
  const hourlyVolatility = calculateMean(calculateLogReturns(hourlyPrices).map(Math.abs));
  return Math.max(hourlyVolatility * Math.sqrt(HORIZON_HOURS), MIN_DAILY_VOLATILITY);
}

/** Returns the share of the 24 hours from `startTime` that falls on a UTC Saturday or Sunday. */
function calculateWeekendShare(startTime: Date): number {
  const weekdays = Array.from({ length: HORIZON_HOURS }, (_, hourOffset) =>
    addHours(startTime, hourOffset).getUTCDay(),
  );
  return calculateMean(
    weekdays.map((weekday) => Number(weekday === SATURDAY || weekday === SUNDAY)),
  );
}
