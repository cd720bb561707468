import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccountModule } from '../account/account.module.js';
import { AccessGuard } from './access.guard.js';
import { AppleTokensModule } from './apple/apple-tokens.module.js';
import { AuthController } from './auth.controller.js';
import { IdTokenVerifier } from './id-token-verifier.js';
import { RateLimitService } from './rate-limit.service.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Module({
  imports: [AccountModule, AppleTokensModule],
  controllers: [AuthController],
  providers: [
    IdTokenVerifier,
    SignInService,
    SessionsRepository,
    SessionsService,
    RateLimitService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
})
export class AuthModule {}
