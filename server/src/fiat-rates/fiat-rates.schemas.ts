import { z } from 'zod';
import { decimalSchema } from '../api/common.schemas.js';
import { fiatCurrencySchema } from './currencies.js';

const fiatRateSchema = z
  .object({
    currency: fiatCurrencySchema,
    unitsPerUsd: decimalSchema,
    unitsPerUsd24hAgo: decimalSchema
      .optional()
      .describe('Present for 24 hours after the rate replaced an earlier one.'),
  })
  .meta({ id: 'FiatRate' });

export const fiatRatesSchema = z
  .object({
    items: z.array(fiatRateSchema).describe('Always includes USD.'),
    date: z.iso.date().nullable().describe('Publication date of the newest rate.'),
  })
  .meta({ id: 'FiatRates' });

export type FiatRate = z.infer<typeof fiatRateSchema>;
export type FiatRates = z.infer<typeof fiatRatesSchema>;
