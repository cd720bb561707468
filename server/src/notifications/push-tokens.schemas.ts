import { z } from 'zod';
import { pushPlatformEnum } from './notifications.tables.js';

const MAX_TOKEN_LENGTH = 1024;

export const pushTokenInputSchema = z
  .object({
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[!-~]+$/, { error: 'must be printable ASCII without spaces' }),
    platform: z.enum(pushPlatformEnum.enumValues),
  })
  .meta({ id: 'PushTokenInput' });

export type PushTokenInput = z.infer<typeof pushTokenInputSchema>;
