import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard.js';
import { RateLimitService } from './rate-limit.service.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';

@Module({
  providers: [
    SessionsRepository,
    SessionsService,
    RateLimitService,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
})
export class AuthModule {}
