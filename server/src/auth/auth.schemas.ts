import { z } from 'zod';
import { userSchema } from '../account/account.schemas.js';
import { createTextSchema } from '../api/common.schemas.js';

const MAX_AUTHORIZATION_CODE_LENGTH = 1024;

export const googleSignInSchema = z
  .object({ idToken: z.string().min(1) })
  .meta({ id: 'GoogleSignInInput' });

export const appleSignInSchema = googleSignInSchema
  .extend({
    authorizationCode: createTextSchema(MAX_AUTHORIZATION_CODE_LENGTH)
      .nullish()
      .describe("Lets the server revoke Apple's token when the account is deleted."),
  })
  .meta({ id: 'AppleSignInInput' });

export const signInResultSchema = z
  .object({ token: z.string(), user: userSchema, isNewUser: z.boolean() })
  .meta({ id: 'SignInResult' });

export type GoogleSignInInput = z.infer<typeof googleSignInSchema>;
export type AppleSignInInput = z.infer<typeof appleSignInSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
