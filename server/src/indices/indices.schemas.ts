import { z } from 'zod';
import { decimalSchema } from '../api/common.schemas.js';
import { sentimentLabelSchema } from '../stories/stories.schemas.js';
import { CYCLE_BANDS } from './cycle-index.js';
import { FEAR_GREED_LABELS } from './fear-greed.js';

const scoreSchema = z.int().min(0).max(100);
const utcDateSchema = z.iso.date().describe('A UTC day.');

const fearGreedReadingSchema = z
  .object({
    date: utcDateSchema,
    value: scoreSchema,
    label: z.enum(FEAR_GREED_LABELS).meta({ id: 'FearGreedLabel' }),
  })
  .meta({ id: 'FearGreedReading' });

const fearGreedComponentsSchema = z
  .object({
    momentum: scoreSchema,
    volatility: scoreSchema.describe('A calm market scores high.'),
    sentiment: scoreSchema.nullable().describe('Null when the day before had under 3 stories.'),
  })
  .meta({ id: 'FearGreedComponents', description: 'Each runs from 0 (fear) to 100 (greed).' });

export const fearGreedSchema = z
  .object({
    current: fearGreedReadingSchema
      .extend({ components: fearGreedComponentsSchema })
      .nullable()
      .describe('The last reading of `history`. Null until price history has loaded.'),
    history: z
      .array(fearGreedReadingSchema)
      .describe('Today and the 30 days before it, oldest first.'),
  })
  .meta({ id: 'FearGreed' });

const cyclePhaseSchema = z.enum(CYCLE_BANDS.map((band) => band.phase)).meta({ id: 'CyclePhase' });

const cycleIndexReadingSchema = z
  .object({ date: utcDateSchema, value: scoreSchema, phase: cyclePhaseSchema })
  .meta({ id: 'CycleIndexReading' });

const cycleBandSchema = z
  .object({ phase: cyclePhaseSchema, minValue: scoreSchema, maxValue: scoreSchema })
  .meta({ id: 'CycleBand' });

export const cycleIndexSchema = z
  .object({
    status: z
      .enum(['ready', 'insufficient_history'])
      .describe('`insufficient_history` means under four years of closes, and no readings.'),
    current: cycleIndexReadingSchema
      .extend({ ratioTo200DayAverage: decimalSchema, ratioTo4YearAverage: decimalSchema })
      .nullable()
      .describe("The last reading of `history`. Both ratios are of Bitcoin's 30-day mean price."),
    history: z
      .array(cycleIndexReadingSchema)
      .describe('Today and up to 365 days before it, oldest first.'),
    bands: z.array(cycleBandSchema),
  })
  .meta({ id: 'CycleIndex' });

export const coinSentimentSchema = z
  .object({
    coinId: z.string(),
    symbol: z.string(),
    name: z.string(),
    meanScore: decimalSchema.nullable().describe('Over 24 hours. Null without stories.'),
    label: sentimentLabelSchema.nullable(),
    storyCount: z.int(),
    isLowData: z.boolean().describe('Whether the coin has under 3 stories.'),
  })
  .meta({ id: 'CoinSentiment' });

export const leaderboardEntrySchema = coinSentimentSchema
  .extend({ position: z.int().nullable().describe('Counts from 1. Null for a low-data coin.') })
  .meta({ id: 'LeaderboardEntry' });

export type FearGreedReading = z.infer<typeof fearGreedReadingSchema>;
export type FearGreed = z.infer<typeof fearGreedSchema>;
export type CycleIndexReading = z.infer<typeof cycleIndexReadingSchema>;
export type CycleIndex = z.infer<typeof cycleIndexSchema>;
export type CoinSentiment = z.infer<typeof coinSentimentSchema>;
export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
