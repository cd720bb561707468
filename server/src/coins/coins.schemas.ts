import { z } from 'zod';
import {
  coinIdSchema,
  createCommaListSchema,
  dateTimeSchema,
  decimalSchema,
} from '../api/common.schemas.js';

const MAX_REQUESTED_ID_COUNT = 500;

export const coinListQuerySchema = z.object({
  ids: createCommaListSchema(coinIdSchema, MAX_REQUESTED_ID_COUNT)
    .optional()
    .describe('Comma-separated ids of any known coins, ranked or not. Unknown ids are omitted.'),
});

const coinSchema = z
  .object({
    id: coinIdSchema,
    symbol: z.string(),
    name: z.string(),
    rank: z.int().nullable().describe('Null for a coin that left the top ranks.'),
    priceUsd: decimalSchema.nullable(),
    change24hPct: decimalSchema.nullable(),
    high24h: decimalSchema.nullable(),
    low24h: decimalSchema.nullable(),
    volume24hUsd: decimalSchema.nullable(),
    marketCapUsd: decimalSchema.nullable(),
    updatedAt: dateTimeSchema,
    sparkline: z.array(z.number()).describe('Hourly USD prices of the last 24 h, oldest first.'),
    logoPath: z.string().nullable().describe('Path of the logo on this server.'),
  })
  .meta({ id: 'Coin' });

export const coinListSchema = z
  .object({
    items: z.array(coinSchema),
    attribution: z.string().nullable().describe('Credit line that the data source requires.'),
  })
  .meta({ id: 'CoinList' });

export type CoinListQuery = z.infer<typeof coinListQuerySchema>;
export type Coin = z.infer<typeof coinSchema>;
export type CoinList = z.infer<typeof coinListSchema>;
