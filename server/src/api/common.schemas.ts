import { z } from 'zod';

const MAX_INTEGER_DIGITS = 15;

/** A decimal in a response: plain notation, never an exponent. */
export const decimalSchema = z.string().meta({ format: 'decimal' });

export const dateTimeSchema = z.iso.datetime();

/** Limits a time to the years that PostgreSQL reads from an ISO string. */
export const storableTimeSchema = z
  .date()
  .refine((time) => time.getUTCFullYear() >= 1970 && time.getUTCFullYear() <= 9999, {
    error: 'must be in the years 1970 to 9999',
  });

/** A time in a request, with any UTC offset. */
export const dateTimeInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(storableTimeSchema);

export const idSchema = z.uuid();

/** A decimal in a request. It may be negative, so refine it with the field's own range. */
export function createDecimalInputSchema(maxDecimalPlaces: number): z.ZodString {
  const pattern = new RegExp(`^-?\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,${maxDecimalPlaces}})?$`);
  return z.string().regex(pattern, {
    error: `must be a decimal string with at most ${MAX_INTEGER_DIGITS} integer digits and ${maxDecimalPlaces} decimal places`,
    abort: true,
  });
}

/** Text in a request. PostgreSQL can store neither a NUL character nor an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text), {
      error: 'must not contain a NUL character or an unpaired surrogate',
    });
}

export const coinIdSchema = createTextSchema(200).min(1);

/** A query parameter that holds a comma-separated list. */
export function createCommaListSchema<Item>(
  itemSchema: z.ZodType<Item, string>,
  maxItemCount: number,
): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) =>
      text
        .split(',')
        .map((item) => item.trim())
        .filter((item) => item !== ''),
    )
    .pipe(z.array(itemSchema).max(maxItemCount));
}

export interface List<Item> {
  items: Item[];
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<List<Item>> {
  return z.object({ items: z.array(itemSchema) });
}
