import { createPrivateKey, createSecretKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

const ENCRYPTION_KEY_BYTES = 32;
const ENCRYPTION_KEY_ERROR = `must be ${ENCRYPTION_KEY_BYTES} bytes in base64 (openssl rand -base64 ${ENCRYPTION_KEY_BYTES})`;
const PRIVATE_KEY_ERROR =
  "must be a P-256 private key in PEM format (the text of Apple's .p8 file)";

function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    // An environment that takes one line per variable holds the line breaks as "\n".
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue(PRIVATE_KEY_ERROR);
    return z.NEVER;
  }
}

export const appleKeyVariables = {
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z
    .string()
    .transform(parsePrivateKey)
    .refine((key) => key.asymmetricKeyDetails?.namedCurve === 'prime256v1', PRIVATE_KEY_ERROR)
    .optional(),
  APPLE_TOKEN_ENCRYPTION_KEY: z
    .base64(ENCRYPTION_KEY_ERROR)
    .transform((text) => createSecretKey(text, 'base64'))
    .refine((key) => key.symmetricKeySize === ENCRYPTION_KEY_BYTES, ENCRYPTION_KEY_ERROR)
    .optional(),
};
