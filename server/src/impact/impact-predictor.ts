import type { ImpactEstimate } from './impact.schemas.js';

export const IMPACT_PREDICTOR = Symbol('IMPACT_PREDICTOR');

/** Seven days of hourly returns. */
export const HOURLY_PRICE_COUNT = 7 * 24 + 1;

/** One story and one of its coins. No value is dated after `publishedAt`. */
export interface ImpactInput {
  title: string;
  sentimentScore: number;
  sourceCount: number;
  publishedAt: Date;
  coinSymbol: string;
  /** The coin's price at each of the last `HOURLY_PRICE_COUNT` full hours, oldest first. */
  hourlyPrices: number[];
}

export interface ImpactPredictor {
  /** Estimates the coin's price change over the 24 hours after the story's publication. */
  predictImpact(input: ImpactInput): Promise<ImpactEstimate>;
}
