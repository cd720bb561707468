import { z } from 'zod';
import { dateTimeSchema, idSchema } from '../api/common.schemas.js';

export const receiptInputSchema = z
  .object({ receipt: z.string().min(1).describe('An ES256 JWS that the store signed.') })
  .meta({ id: 'ReceiptInput' });

export const entitlementSchema = z
  .object({
    userId: idSchema,
    premium: z.boolean().describe('Stays true past expiresAt during the grace period.'),
    productId: z.string(),
    expiresAt: dateTimeSchema,
    willRenew: z.boolean(),
    source: z.enum(['store']),
  })
  .meta({ id: 'Entitlement' });

export type ReceiptInput = z.infer<typeof receiptInputSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
