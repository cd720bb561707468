import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { ApiError } from '../api/api-error.js';
import {
  createTextSchema,
  dateTimeInputSchema,
  storableTimeSchema,
} from '../api/common.schemas.js';
import { createJwtVerifier, type JwtVerifier } from '../auth/jwt-verifier.js';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';

const MAX_IDENTIFIER_LENGTH = 255;

const identifierSchema = createTextSchema(MAX_IDENTIFIER_LENGTH).min(1);

const receiptSchema = z
  .object({
    sub: identifierSchema,
    productId: identifierSchema,
    expiresAt: dateTimeInputSchema,
    // A fractional `iat` orders the receipts that were issued within one second.
    iat: z
      .number()
      .transform((seconds) => new Date(Math.round(seconds * 1000)))
      .pipe(storableTimeSchema),
    willRenew: z.boolean().default(false),
  })
  .transform(({ sub, iat, ...claims }) => ({ ...claims, subscriptionId: sub, issuedAt: iat }));

export type Receipt = z.infer<typeof receiptSchema>;

@Injectable()
export class ReceiptVerifier {
  private readonly verifyToken: JwtVerifier<Receipt> | null = null;

  constructor(@InjectConfig() config: AppConfig) {
    if (config.STORE_JWKS_URL !== undefined) {
      this.verifyToken = createJwtVerifier({
        jwksUrl: config.STORE_JWKS_URL,
        algorithms: ['ES256'],
        audience: 'candlewire',
        claimsSchema: receiptSchema,
        createRejection,
      });
    }
  }

  async verifyReceipt(signedReceipt: string): Promise<Receipt> {
    if (this.verifyToken === null) {
      throw createRejection('no store is configured');
    }
    return this.verifyToken(signedReceipt);
  }
}

function createRejection(reason: string): ApiError {
  return new ApiError('invalid_receipt', `receipt: ${reason}`, { field: 'receipt' });
}
