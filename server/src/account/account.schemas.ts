import { z } from 'zod';
import { dateTimeSchema, idSchema } from '../api/common.schemas.js';
import { authProviderEnum, themeEnum } from '../auth/auth.tables.js';
import { entitlementSchema } from '../entitlements/entitlements.schemas.js';
import { fiatCurrencySchema } from '../fiat-rates/currencies.js';

const preferencesSchema = z.object({
  displayCurrency: fiatCurrencySchema,
  theme: z.enum(themeEnum.enumValues).meta({ id: 'Theme' }),
  notifyStories: z.boolean(),
  notifyAlerts: z.boolean(),
});

export const preferencesUpdateSchema = preferencesSchema
  .partial()
  .meta({ id: 'PreferencesUpdate' });

export const userSchema = z
  .object({
    id: idSchema,
    authProvider: z.enum(authProviderEnum.enumValues).meta({ id: 'AuthProvider' }),
    createdAt: dateTimeSchema,
    ...preferencesSchema.shape,
    isPremium: z.boolean(),
    entitlement: entitlementSchema.nullable(),
  })
  .meta({ id: 'User' });

export type PreferencesUpdate = z.infer<typeof preferencesUpdateSchema>;
export type User = z.infer<typeof userSchema>;
