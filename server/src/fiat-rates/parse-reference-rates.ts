import Big from 'big.js';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { createValidRowsSchema, positiveDecimalSchema } from '../http-client/upstream.schemas.js';
import { fiatCurrencySchema } from './currencies.js';
import type { PublishedRate } from './fiat-rates.tables.js';

const RATE_SIGNIFICANT_DIGITS = 10;

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  processEntities: false,
  isArray: (_tagName, path) => path === 'Envelope.Cube.Cube.Cube',
});

const euroRateSchema = z.object({ currency: fiatCurrencySchema, rate: positiveDecimalSchema });
const daySchema = z.object({ time: z.iso.date(), Cube: createValidRowsSchema(euroRateSchema) });
const documentSchema = z.object({ Envelope: z.object({ Cube: z.object({ Cube: daySchema }) }) });

/** Converts the ECB's daily XML, which holds units per euro, to units per US dollar. */
export function parseReferenceRates(xml: string): PublishedRate[] {
  const document = documentSchema.parse(xmlParser.parse(xml));
  const { time: date, Cube: euroRates } = document.Envelope.Cube.Cube;
  const usdPerEuro = euroRates.find(({ currency }) => currency === 'USD')?.rate;
  if (usdPerEuro === undefined) {
    throw new Error('The reference rates have no valid USD row');
  }
  return [{ currency: 'EUR', rate: '1' } as const, ...euroRates]
    .filter(({ currency }) => currency !== 'USD')
    .map(({ currency, rate }) => ({
      currency,
      unitsPerUsd: new Big(rate).div(usdPerEuro).prec(RATE_SIGNIFICANT_DIGITS).toFixed(),
      date,
    }));
}
