import { z } from 'zod';
import { alertEventSchema, alertSchema } from '../../alerts/alerts.schemas.js';
import { dateTimeSchema, idSchema } from '../../api/common.schemas.js';
import { holdingSchema } from '../../holdings/holdings.schemas.js';
import { watchItemSchema } from '../../watchlist/watchlist.schemas.js';
import { userSchema } from '../account.schemas.js';

export const dataSummarySchema = z
  .object({
    watchItemCount: z.int(),
    holdingCount: z.int(),
    alertCount: z.int(),
    alertEventCount: z.int(),
  })
  .meta({ id: 'DataSummary' });

const sessionSchema = z.object({
  createdAt: dateTimeSchema,
  lastUsedAt: dateTimeSchema,
  pushToken: z.string().nullable(),
  platform: z.string().nullable(),
});

const subscriptionSchema = z.object({
  subscriptionId: z.string(),
  productId: z.string(),
  issuedAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
  willRenew: z.boolean(),
});

const undeliveredPushSchema = z.object({
  title: z.string(),
  message: z.string(),
  createdAt: dateTimeSchema,
});

const storyPushSchema = z.object({ storyId: idSchema, createdAt: dateTimeSchema });

export const dataExportSchema = z
  .object({
    exportedAt: dateTimeSchema,
    user: userSchema,
    providerSubject: z.string().describe('The id that Google or Apple gave the user.'),
    watchItems: z.array(watchItemSchema),
    holdings: z.array(holdingSchema),
    alerts: z.array(alertSchema),
    alertEvents: z.array(alertEventSchema),
    sessions: z.array(sessionSchema),
    subscriptions: z.array(subscriptionSchema),
    undeliveredPushes: z.array(undeliveredPushSchema),
    storyPushes: z.array(storyPushSchema),
  })
  .meta({ id: 'DataExport' });

export type DataSummary = z.infer<typeof dataSummarySchema>;
export type DataExport = z.infer<typeof dataExportSchema>;
