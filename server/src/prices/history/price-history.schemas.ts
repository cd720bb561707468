import { z } from 'zod';
import { dateTimeInputSchema, dateTimeSchema, decimalSchema } from '../../api/common.schemas.js';

export const chartRangeSchema = z.enum(['1D', '7D', '30D', '1Y']).meta({ id: 'ChartRange' });

export const priceHistoryQuerySchema = z
  .object({
    range: chartRangeSchema.optional(),
    from: dateTimeInputSchema.optional().describe('Replaces `range`, which defaults to 1D.'),
    to: dateTimeInputSchema.optional().describe('Defaults to now.'),
  })
  .refine(({ range, from }) => range === undefined || from === undefined, {
    path: ['range'],
    error: 'must not be combined with from',
  })
  .refine(({ from, to }) => !from || !to || from < to, {
    path: ['to'],
    error: 'must be later than from',
  });

const pricePointSchema = z
  .object({ ts: dateTimeSchema, priceUsd: decimalSchema })
  .meta({ id: 'PricePoint' });

export const priceHistorySchema = z
  .object({
    items: z.array(pricePointSchema).describe('At most 400 points, oldest first.'),
    isLoading: z.boolean().describe('True while missing points are being fetched.'),
  })
  .meta({ id: 'PriceHistory' });

export type ChartRange = z.infer<typeof chartRangeSchema>;
export type PriceHistoryQuery = z.infer<typeof priceHistoryQuerySchema>;
export type PriceHistory = z.infer<typeof priceHistorySchema>;
