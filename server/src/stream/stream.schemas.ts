import { z } from 'zod';
import { coinIdSchema, dateTimeSchema, decimalSchema } from '../api/common.schemas.js';

const MAX_SUBSCRIBED_COIN_COUNT = 1000;

const priceTickSchema = z
  .object({
    id: coinIdSchema,
    priceUsd: decimalSchema,
    change24hPct: decimalSchema.nullable(),
    updatedAt: dateTimeSchema,
  })
  .meta({ id: 'PriceTick' });

export const clientMessageSchema = z
  .discriminatedUnion('event', [
    z
      .object({
        event: z.literal('subscribe'),
        data: z.object({ coinIds: z.array(coinIdSchema).max(MAX_SUBSCRIBED_COIN_COUNT) }),
      })
      .describe('Replaces the subscribed coins. The answer is the current tick of each new one.'),
    z.object({ event: z.literal('ping') }),
  ])
  .meta({ id: 'StreamClientMessage' });

export const serverMessageSchema = z
  .discriminatedUnion('event', [
    z.object({ event: z.literal('prices'), data: z.object({ ticks: z.array(priceTickSchema) }) }),
    z
      .object({
        event: z.literal('changed'),
        data: z.object({ topic: z.enum(['stories', 'whales']) }),
      })
      .describe('Carries no rows: the client reads them over HTTP, where access is checked.'),
    z.object({ event: z.literal('pong'), data: z.object({ serverTime: dateTimeSchema }) }),
  ])
  .meta({ id: 'StreamServerMessage' });

export type PriceTick = z.infer<typeof priceTickSchema>;
export type ClientMessage = z.infer<typeof clientMessageSchema>;
export type ServerMessage = z.infer<typeof serverMessageSchema>;
