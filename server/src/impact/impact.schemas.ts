import { z } from 'zod';
import { dateTimeSchema, decimalSchema, idSchema } from '../api/common.schemas.js';
import { impactMagnitudeSchema } from '../stories/stories.schemas.js';
import { impactDirectionEnum, MAX_RATIONALE_LENGTH } from './impact.tables.js';

const impactPredictionSchema = z
  .object({
    storyId: idSchema,
    coinId: z.string(),
    publishedAt: dateTimeSchema.describe('The start of the 24 hours that the estimate covers.'),
    direction: z.enum(impactDirectionEnum.enumValues).meta({ id: 'ImpactDirection' }),
    magnitude: impactMagnitudeSchema,
    confidence: decimalSchema.describe('The probability, from 0 to 1, that `direction` is right.'),
    rationale: z.string().max(MAX_RATIONALE_LENGTH),
    createdAt: dateTimeSchema,
    observedChange1hPct: decimalSchema.nullable(),
    observedChange24hPct: decimalSchema.nullable(),
  })
  .meta({ id: 'ImpactPrediction' });

/** What an `ImpactPredictor` returns. */
export const impactEstimateSchema = impactPredictionSchema
  .pick({ direction: true, magnitude: true, rationale: true })
  .extend({ confidence: z.number().min(0).max(1) });

const magnitudeBandSchema = z
  .object({
    minPct: z.number().describe('Inclusive.'),
    maxPct: z.number().nullable().describe('Exclusive. Null for the highest band.'),
  })
  .meta({ id: 'MagnitudeBand', description: 'Limits of the absolute 24-hour price change.' });

export const storyImpactSchema = z
  .object({
    status: z
      .enum(['ready', 'pending'])
      .describe('`pending` while an estimate for any coin is still being computed.'),
    items: z
      .array(impactPredictionSchema)
      .describe("In the order of the story's coins. Empty and `ready` for a story without coins."),
    unavailableCoinIds: z.array(z.string()).describe('The coins whose estimate failed.'),
    magnitudeBands: z.object({
      low: magnitudeBandSchema,
      medium: magnitudeBandSchema,
      high: magnitudeBandSchema,
    }),
    flatBelowPct: z.number().describe('A smaller absolute change has the direction `flat`.'),
  })
  .meta({ id: 'StoryImpact' });

const hitRatesSchema = z
  .object({
    hitRate: decimalSchema.describe('The share, from 0 to 1, of estimates that were right.'),
    baselineRate: decimalSchema.describe('The hit rate of always guessing the commonest outcome.'),
  })
  .meta({ id: 'HitRates' });

export const trackRecordSchema = z
  .object({
    windowDays: z.int(),
    sampleCount: z.int().describe('Estimates of the last `windowDays` with a 24-hour outcome.'),
    minSampleCount: z.int().describe('With fewer samples, `direction` and `magnitude` are null.'),
    direction: hitRatesSchema.nullable(),
    magnitude: hitRatesSchema.nullable(),
  })
  .meta({ id: 'TrackRecord' });

export type ImpactPrediction = z.infer<typeof impactPredictionSchema>;
export type ImpactEstimate = z.infer<typeof impactEstimateSchema>;
export type StoryImpact = z.infer<typeof storyImpactSchema>;
export type HitRates = z.infer<typeof hitRatesSchema>;
export type TrackRecord = z.infer<typeof trackRecordSchema>;
