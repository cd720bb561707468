import { z } from 'zod';
import { dateTimeSchema, decimalSchema } from '../../api/common.schemas.js';
import { chartRangeSchema } from '../../prices/history/price-history.schemas.js';

export const portfolioHistoryQuerySchema = z.object({ range: chartRangeSchema });

const portfolioPointSchema = z
  .object({ ts: dateTimeSchema, valueUsd: decimalSchema })
  .meta({ id: 'PortfolioPoint' });

export const portfolioHistorySchema = z
  .object({
    items: z
      .array(portfolioPointSchema)
      .describe('Oldest first, ending with the current value. Empty without holdings.'),
    isPartial: z.boolean().describe('True when a held coin lacks a price or part of its history.'),
  })
  .meta({ id: 'PortfolioHistory' });

export type PortfolioHistoryQuery = z.infer<typeof portfolioHistoryQuerySchema>;
export type PortfolioHistory = z.infer<typeof portfolioHistorySchema>;
