import { Injectable } from '@nestjs/common';
import { UsersService } from '../account/users.service.js';
import { type Database, InjectDatabase } from '../database/database.js';
import { type AppleToken, AppleTokensService } from './apple/apple-tokens.service.js';
import type { AppleSignInInput, GoogleSignInInput, SignInResult } from './auth.schemas.js';
import type { Identity } from './auth.tables.js';
import { IdTokenVerifier } from './id-token-verifier.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class SignInService {
  constructor(
    @InjectDatabase() private readonly database: Database,
    private readonly idTokens: IdTokenVerifier,
    private readonly appleTokens: AppleTokensService,
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
  ) {}

  async signInWithGoogle({ idToken }: GoogleSignInInput): Promise<SignInResult> {
    const { sub } = await this.idTokens.verifyIdToken('google', idToken);
    return this.startSession({ authProvider: 'google', providerSubject: sub }, null);
  }

  async signInWithApple({ idToken, authorizationCode }: AppleSignInInput): Promise<SignInResult> {
    const { sub, aud } = await this.idTokens.verifyIdToken('apple', idToken);
    const appleToken = authorizationCode
      ? await this.appleTokens.exchangeCode(aud, authorizationCode)
      : null;
    return this.startSession({ authProvider: 'apple', providerSubject: sub }, appleToken);
  }

  private startSession(identity: Identity, appleToken: AppleToken | null): Promise<SignInResult> {
    return this.database.transaction(async (transaction) => {
      const { user, isNewUser } = await this.users.findOrCreateUser(identity, transaction);
      if (appleToken) {
        await this.appleTokens.saveToken(user.id, appleToken, transaction);
      }
      const token = await this.sessions.createSession(user.id, transaction);
      return { token, user, isNewUser };
    });
  }
}
