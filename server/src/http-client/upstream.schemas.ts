import Big from 'big.js';
import { z } from 'zod';

const MAX_MAGNITUDE = 1e20;
const MAX_DECIMAL_PLACES = 30;
const MAX_EPOCH_MS = Date.UTC(3000, 0);

/** A JSON number or a numeric string from a source, as a decimal string without an exponent. */
export const upstreamDecimalSchema = z
  .union([
    z.number().gt(-MAX_MAGNITUDE).lt(MAX_MAGNITUDE),
    z.string().regex(/^-?\d{1,20}(\.\d{1,30})?$/, { abort: true }),
  ])
  .transform((value) => new Big(value).round(MAX_DECIMAL_PLACES).toFixed());

export const positiveDecimalSchema = upstreamDecimalSchema.refine((value) => Number(value) > 0);

export const epochMsSchema = z
  .number()
  .min(0)
  .max(MAX_EPOCH_MS)
  .transform((epochMs) => new Date(epochMs));

/** An array from a source, without the rows that `rowSchema` rejects. */
export function createValidRowsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(rowSchema.nullable().catch(null))
    .transform((rows) => rows.filter((row) => row !== null));
}
