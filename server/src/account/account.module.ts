import { Module } from '@nestjs/common';
import { AppleTokensModule } from '../auth/apple/apple-tokens.module.js';
import { EntitlementsModule } from '../entitlements/entitlements.module.js';
import { AccountController } from './account.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [AppleTokensModule, EntitlementsModule],
  controllers: [AccountController],
  providers: [UsersService, UsersRepository],
  exports: [UsersService],
})
export class AccountModule {}
