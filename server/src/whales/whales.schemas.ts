import { z } from 'zod';
import {
  coinIdSchema,
  createDecimalInputSchema,
  dateTimeInputSchema,
  dateTimeSchema,
  decimalSchema,
  idSchema,
} from '../api/common.schemas.js';
import { pageQuerySchema } from '../api/pagination.js';
import { CHAINS, WHALE_ASSETS } from './assets.js';

const whaleAssetSchema = z.enum(WHALE_ASSETS).meta({ id: 'WhaleAsset' });
const labelSchema = z.string().describe("An exchange's name, `mint`, `burn` or `unknown`.");

export const whaleQuerySchema = pageQuerySchema.extend({
  asset: whaleAssetSchema.optional(),
  minUsd: createDecimalInputSchema(8)
    .refine((text) => !text.startsWith('-'), { error: 'must not be negative' })
    .optional(),
  coinId: coinIdSchema.optional().describe('`bitcoin` includes WBTC, and `ethereum` WETH.'),
  from: dateTimeInputSchema.optional().describe('The earliest `ts`, inclusive.'),
  to: dateTimeInputSchema.optional().describe('The latest `ts`, inclusive.'),
});

export const whaleTransferSchema = z
  .object({
    id: idSchema,
    chain: z.enum(CHAINS).meta({ id: 'Chain' }),
    asset: whaleAssetSchema,
    coinId: coinIdSchema.describe('The coin that prices the asset and that whale alerts match.'),
    amount: decimalSchema.nullable(),
    usdValue: decimalSchema.nullable(),
    fromLabel: labelSchema,
    toLabel: labelSchema,
    txHash: z.string().nullable(),
    ts: dateTimeSchema,
  })
  .meta({
    id: 'WhaleTransfer',
    description: '`amount`, `usdValue` and `txHash` are null for guests and free users.',
  });

export const whaleTransferDetailSchema = whaleTransferSchema
  .extend({
    amount: decimalSchema,
    usdValue: decimalSchema,
    txHash: z.string(),
    volumeSharePct: decimalSchema
      .nullable()
      .describe("`usdValue` as a percentage of the coin's 24 h trading volume at the time."),
    explorerUrl: z.string().nullable(),
  })
  .meta({ id: 'WhaleTransferDetail' });

const exchangeFlowSchema = z
  .object({
    inflowUsd: decimalSchema,
    outflowUsd: decimalSchema,
    netUsd: decimalSchema.describe('Inflow less outflow: negative when more left the exchanges.'),
  })
  .meta({ id: 'ExchangeFlow' });

export const exchangeFlowsSchema = z
  .object({
    total: exchangeFlowSchema,
    assets: z
      .array(exchangeFlowSchema.extend({ asset: whaleAssetSchema }).meta({ id: 'AssetFlow' }))
      .describe('One entry for every asset, also when nothing moved.'),
  })
  .meta({ id: 'ExchangeFlows' });

export type WhaleQuery = z.infer<typeof whaleQuerySchema>;
export type WhaleTransfer = z.infer<typeof whaleTransferSchema>;
export type WhaleTransferDetail = z.infer<typeof whaleTransferDetailSchema>;
export type ExchangeFlow = z.infer<typeof exchangeFlowSchema>;
export type ExchangeFlows = z.infer<typeof exchangeFlowsSchema>;
