import { z } from 'zod';
import {
  coinIdSchema,
  dateTimeSchema,
  idSchema,
  storableTimeSchema,
} from '../api/common.schemas.js';
import { QUOTE_CURRENCIES } from './watchlist.tables.js';

export const watchItemInputSchema = z
  .object({
    coinId: coinIdSchema,
    quoteCurrency: z.enum(QUOTE_CURRENCIES).meta({ id: 'QuoteCurrency' }),
    addedAt: dateTimeSchema
      .transform((text) => new Date(text))
      .pipe(storableTimeSchema)
      .optional()
      .describe('Defaults to now. Undo sends the earlier value, which restores the position.'),
  })
  .meta({ id: 'WatchItemInput' });

export const watchItemSchema = watchItemInputSchema
  .extend({ id: idSchema, addedAt: dateTimeSchema })
  .meta({ id: 'WatchItem' });

export type WatchItemInput = z.infer<typeof watchItemInputSchema>;
export type WatchItem = z.infer<typeof watchItemSchema>;
