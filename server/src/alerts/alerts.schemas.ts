import Big from 'big.js';
import { z } from 'zod';
import {
  coinIdSchema,
  createDecimalInputSchema,
  dateTimeSchema,
  decimalSchema,
  idSchema,
} from '../api/common.schemas.js';
import { ASSET_DEFINITIONS, MIN_WHALE_VALUE_USD } from '../whales/assets.js';
import {
  alertDirectionEnum,
  alertOperatorEnum,
  alertRepeatEnum,
  alertStateEnum,
  alertTypeEnum,
} from './alerts.tables.js';

const MAX_THRESHOLD_DECIMAL_PLACES = 18;
const MAX_WINDOW_HOURS = 168;
const WHALE_COIN_IDS = new Set(Object.values(ASSET_DEFINITIONS).map(({ coinId }) => coinId));

const operatorSchema = z.enum(alertOperatorEnum.enumValues).meta({ id: 'AlertOperator' });
const repeatSchema = z.enum(alertRepeatEnum.enumValues).meta({ id: 'AlertRepeat' });
const optionalCoinIdSchema = coinIdSchema.nullish().describe('Null or absent matches every coin.');

function createThresholdSchema(isInRange: (threshold: Big) => boolean, range: string): z.ZodString {
  return createDecimalInputSchema(MAX_THRESHOLD_DECIMAL_PLACES)
    .refine((text) => isInRange(new Big(text)), { error: `must be ${range}` })
    .describe(`Must be ${range}.`);
}

export const alertInputSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('price_level'),
      coinId: coinIdSchema,
      operator: operatorSchema,
      threshold: createThresholdSchema((price) => price.gt(0), 'a USD price above 0'),
      repeat: repeatSchema,
    }),
    z
      .object({
        type: z.literal('pct_move'),
        coinId: coinIdSchema,
        operator: operatorSchema,
        threshold: createThresholdSchema((percent) => percent.gt(0), 'a percentage above 0'),
        windowHours: z.int().min(1).max(MAX_WINDOW_HOURS),
        repeat: repeatSchema,
      })
      .refine(({ operator, threshold }) => operator !== 'below' || Number(threshold) < 100, {
        path: ['threshold'],
        error: 'must be below 100 for a fall',
      }),
    z.object({
      type: z.literal('coin_sentiment'),
      coinId: coinIdSchema,
      operator: operatorSchema,
      threshold: createThresholdSchema((score) => score.abs().lte(1), 'from -1 to 1'),
      repeat: repeatSchema,
    }),
    z.object({
      type: z.literal('fear_greed'),
      operator: operatorSchema,
      threshold: createThresholdSchema((index) => index.gte(0) && index.lte(100), 'from 0 to 100'),
      repeat: repeatSchema,
    }),
    z.object({
      type: z.literal('whale'),
      coinId: optionalCoinIdSchema.refine((coinId) => !coinId || WHALE_COIN_IDS.has(coinId), {
        error: `must be one of ${[...WHALE_COIN_IDS].join(', ')}`,
      }),
      threshold: createThresholdSchema(
        (usdValue) => usdValue.gte(MIN_WHALE_VALUE_USD),
        `at least ${MIN_WHALE_VALUE_USD} USD`,
      ),
      repeat: repeatSchema,
    }),
    z.object({
      type: z.literal('breaking_news'),
      coinId: optionalCoinIdSchema,
      repeat: repeatSchema,
    }),
  ])
  .meta({ id: 'AlertInput' });

export const alertStateInputSchema = z
  .object({ state: z.enum(['active', 'paused']) })
  .meta({ id: 'AlertStateInput' });

const conditionSchema = z.object({
  type: z.enum(alertTypeEnum.enumValues).meta({ id: 'AlertType' }),
  coinId: z.string().nullable(),
  operator: operatorSchema.nullable(),
  threshold: decimalSchema.nullable(),
  windowHours: z.int().nullable(),
});

export const alertSchema = conditionSchema
  .extend({
    id: idSchema,
    repeat: repeatSchema,
    state: z.enum(alertStateEnum.enumValues).meta({ id: 'AlertState' }),
    currentValue: decimalSchema
      .nullable()
      .describe(
        'The USD price, signed percent move, sentiment mean or index that the alert is compared with. Null while that input is stale or missing, and for whale and breaking_news.',
      ),
    storyCount: z.int().nullable().describe("For coin_sentiment: the coin's stories in 24 hours."),
    lastFiredAt: dateTimeSchema.nullable(),
    lastFiredValue: decimalSchema.nullable(),
    cooldownEndsAt: dateTimeSchema.nullable().describe('Null outside a cooldown.'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Alert' });

export const alertListSchema = z
  .object({ items: z.array(alertSchema), activeLimit: z.int() })
  .meta({ id: 'AlertList' });

export const alertEventSchema = conditionSchema
  .extend({
    id: idSchema,
    alertId: idSchema.describe('The alert may have been edited or deleted since.'),
    coinSymbol: z.string().nullable(),
    direction: z
      .enum(alertDirectionEnum.enumValues)
      .nullable()
      .describe('Null for whale and breaking_news.'),
    valueAtFire: decimalSchema
      .nullable()
      .describe("The reading, or a whale transfer's USD value. Null for breaking_news."),
    storyId: idSchema.nullable(),
    whaleTransferId: idSchema.nullable(),
    message: z.string().describe('What happened, in English. For breaking_news, the headline.'),
    firedAt: dateTimeSchema,
  })
  .meta({ id: 'AlertEvent' });

export type AlertInput = z.infer<typeof alertInputSchema>;
export type AlertStateInput = z.infer<typeof alertStateInputSchema>;
export type AlertCondition = z.infer<typeof conditionSchema>;
export type Alert = z.infer<typeof alertSchema>;
export type AlertList = z.infer<typeof alertListSchema>;
export type AlertEvent = z.infer<typeof alertEventSchema>;
