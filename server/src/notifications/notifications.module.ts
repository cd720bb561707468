import { Module } from '@nestjs/common';
import { PushTokensController } from './push-tokens.controller.js';
import { PushTokensRepository } from './push-tokens.repository.js';
import { PushTokensService } from './push-tokens.service.js';

@Module({
  controllers: [PushTokensController],
  providers: [PushTokensService, PushTokensRepository],
})
export class NotificationsModule {}
