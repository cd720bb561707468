import { z } from 'zod';

const hexSchema = z
  .string()
  .toLowerCase()
  .regex(/^0x[0-9a-f]*$/);
const hashSchema = hexSchema.length(66);
const quantitySchema = hexSchema.min(3).transform((text) => BigInt(text));

export const integerQuantitySchema = quantitySchema.transform(Number).pipe(z.uint32());

export const ethereumTransactionSchema = z.object({
  hash: hashSchema,
  from: hexSchema,
  /** Absent when the transaction creates a contract. */
  to: hexSchema.nullish(),
  value: quantitySchema,
});

const logSchema = z.object({
  address: hexSchema,
  topics: z.array(hashSchema),
  data: hexSchema,
  removed: z.boolean().optional(),
});

export const ethereumReceiptSchema = z.object({
  transactionHash: hashSchema,
  blockHash: hashSchema,
  status: integerQuantitySchema,
  contractAddress: hexSchema.nullish(),
  logs: z.array(logSchema),
});

export const ethereumHeaderSchema = z.object({ hash: hashSchema });

export const ethereumBlockSchema = ethereumHeaderSchema.extend({
  parentHash: hashSchema,
  timestamp: integerQuantitySchema,
  transactions: z.array(ethereumTransactionSchema),
});

export type EthereumTransaction = z.infer<typeof ethereumTransactionSchema>;
export type EthereumLog = z.infer<typeof logSchema>;
export type EthereumReceipt = z.infer<typeof ethereumReceiptSchema>;
