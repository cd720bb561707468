import { z } from 'zod';
import {
  coinIdSchema,
  createCommaListSchema,
  createTextSchema,
  dateTimeInputSchema,
  dateTimeSchema,
  decimalSchema,
  idSchema,
} from '../api/common.schemas.js';
import { pageQuerySchema } from '../api/pagination.js';
import { impactMagnitudeEnum, sentimentLabelEnum } from './stories.tables.js';

const MAX_COIN_FILTER_COUNT = 500;
const MAX_SOURCE_FILTER_COUNT = 50;
const MAX_TEXT_LENGTH = 200;

export const impactMagnitudeSchema = z
  .enum(impactMagnitudeEnum.enumValues)
  .meta({ id: 'ImpactMagnitude' });

export const sentimentLabelSchema = z
  .enum(sentimentLabelEnum.enumValues)
  .meta({ id: 'SentimentLabel' });

const timeframeSchema = z.enum(['1h', '24h', '7d']).meta({ id: 'StoryTimeframe' });
const sentimentSideSchema = z.enum(['bullish', 'neutral', 'bearish']);

export const storyFilterSchema = z.object({
  coinIds: createCommaListSchema(coinIdSchema, MAX_COIN_FILTER_COUNT)
    .optional()
    .describe(`Up to ${MAX_COIN_FILTER_COUNT} comma-separated coin ids.`),
  timeframe: timeframeSchema.optional(),
  from: dateTimeInputSchema.optional().describe('The earliest publication time, inclusive.'),
  to: dateTimeInputSchema.optional().describe('The latest publication time, inclusive.'),
  q: createTextSchema(MAX_TEXT_LENGTH)
    .trim()
    .optional()
    .describe('Words that must all occur in the story. The last one may be incomplete.'),
  sentiment: createCommaListSchema(sentimentSideSchema, sentimentSideSchema.options.length)
    .optional()
    .describe('Premium. Comma-separated: bullish, neutral, bearish.'),
  sources: createCommaListSchema(createTextSchema(MAX_TEXT_LENGTH), MAX_SOURCE_FILTER_COUNT)
    .optional()
    .describe('Premium. Comma-separated names from GET /stories/sources.'),
  minImpact: impactMagnitudeSchema.optional().describe('Premium.'),
});

export const storyPageQuerySchema = storyFilterSchema.extend(pageQuerySchema.shape);

const storyCoinSchema = z
  .object({ coinId: z.string(), priceAtPublicationUsd: decimalSchema.nullable() })
  .meta({ id: 'StoryCoin' });

export const storySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    summary: z.string().describe('Plain text, and empty when the publisher gives none.'),
    sourceName: z.string(),
    sourceCount: z.int(),
    url: z.string(),
    publishedAt: dateTimeSchema,
    coinIds: z.array(z.string()),
    coins: z.array(storyCoinSchema),
    sentimentScore: decimalSchema,
    sentimentLabel: sentimentLabelSchema,
    breaking: z.boolean(),
    impactMagnitude: impactMagnitudeSchema
      .nullable()
      .describe('Null without a prediction, and for callers without premium.'),
  })
  .meta({ id: 'Story' });

const storyCoinDetailSchema = storyCoinSchema
  .extend({
    priceAfter1hUsd: decimalSchema.nullable(),
    priceAfter24hUsd: decimalSchema.nullable(),
    change1hPct: decimalSchema.nullable(),
    change24hPct: decimalSchema.nullable(),
  })
  .meta({
    id: 'StoryCoinDetail',
    description: 'A value is null until its time has passed, and where history is missing.',
  });

const storySourceSchema = z
  .object({ name: z.string(), title: z.string(), url: z.string(), publishedAt: dateTimeSchema })
  .meta({ id: 'StorySource' });

export const storyDetailSchema = storySchema
  .extend({
    coins: z.array(storyCoinDetailSchema),
    sources: z.array(storySourceSchema).describe('Earliest first.'),
  })
  .meta({ id: 'StoryDetail' });

export const storyCountSchema = z
  .object({
    count: z.int(),
    isCapped: z.boolean().describe('Whether more than `count` stories match.'),
  })
  .meta({ id: 'StoryCount' });

export type Timeframe = z.infer<typeof timeframeSchema>;
export type SentimentSide = z.infer<typeof sentimentSideSchema>;
export type StoryFilter = z.infer<typeof storyFilterSchema>;
export type StoryPageQuery = z.infer<typeof storyPageQuerySchema>;
export type Story = z.infer<typeof storySchema>;
export type StoryCoinDetail = z.infer<typeof storyCoinDetailSchema>;
export type StoryDetail = z.infer<typeof storyDetailSchema>;
export type StoryCount = z.infer<typeof storyCountSchema>;
