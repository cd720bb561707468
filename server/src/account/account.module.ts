import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { AppleTokensModule } from '../auth/apple/apple-tokens.module.js';
import { EntitlementsModule } from '../entitlements/entitlements.module.js';
import { HoldingsModule } from '../holdings/holdings.module.js';
import { WatchlistModule } from '../watchlist/watchlist.module.js';
import { AccountController } from './account.controller.js';
import { UserDataController } from './user-data/user-data.controller.js';
import { UserDataRepository } from './user-data/user-data.repository.js';
import { UserDataService } from './user-data/user-data.service.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [AppleTokensModule, EntitlementsModule, WatchlistModule, HoldingsModule, AlertsModule],
  controllers: [AccountController, UserDataController],
  providers: [UsersService, UsersRepository, UserDataService, UserDataRepository],
  exports: [UsersService],
})
export class AccountModule {}
