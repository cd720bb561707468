import { z } from 'zod';
import { dateTimeSchema } from '../api/common.schemas.js';

const sourceHealthSchema = z
  .object({
    name: z.string(),
    status: z.enum(['off', 'pending', 'ok', 'failing']),
    lastSuccessAt: dateTimeSchema.nullable(),
    error: z.string().nullable(),
  })
  .meta({ id: 'SourceHealth' });

export const healthSchema = z
  .object({ status: z.enum(['ok', 'degraded']), sources: z.array(sourceHealthSchema) })
  .meta({ id: 'Health' });

export type SourceHealth = z.infer<typeof sourceHealthSchema>;
export type Health = z.infer<typeof healthSchema>;
