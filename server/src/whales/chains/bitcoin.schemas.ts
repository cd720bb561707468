import { z } from 'zod';

const SATOSHIS_PER_BITCOIN = 100_000_000;

export const bitcoinHashSchema = z.string().regex(/^[0-9a-f]{64}$/);

/** Nodes send BTC as a JSON number. A double is precise enough for rounding to give exact satoshis. */
const satoshisSchema = z
  .number()
  .nonnegative()
  .transform((bitcoins) => BigInt(Math.round(bitcoins * SATOSHIS_PER_BITCOIN)));

const outputSchema = z.object({
  value: satoshisSchema,
  scriptPubKey: z.object({ hex: z.string(), address: z.string().optional() }),
});

export const bitcoinTransactionSchema = z.object({
  txid: bitcoinHashSchema,
  vin: z.array(z.object({ coinbase: z.string().optional(), prevout: outputSchema.optional() })),
  vout: z.array(outputSchema),
});

export const bitcoinBlockSchema = z.object({
  previousblockhash: bitcoinHashSchema.optional(),
  time: z.int().nonnegative(),
  tx: z.array(bitcoinTransactionSchema),
});

export type BitcoinOutput = z.infer<typeof outputSchema>;
export type BitcoinTransaction = z.infer<typeof bitcoinTransactionSchema>;
