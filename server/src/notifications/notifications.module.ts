import { Module } from '@nestjs/common';
import { MetricsModule } from '../metrics/metrics.module.js';
import { PushDeliveryService } from './push-delivery.service.js';
import { PushGatewayClient } from './push-gateway.client.js';
import { PushOutboxRepository } from './push-outbox.repository.js';
import { PushOutboxService } from './push-outbox.service.js';
import { PushTokensController } from './push-tokens.controller.js';
import { PushTokensRepository } from './push-tokens.repository.js';
import { PushTokensService } from './push-tokens.service.js';
import { StoryPushesRepository } from './story-pushes.repository.js';
import { StoryPushesService } from './story-pushes.service.js';

@Module({
  imports: [MetricsModule],
  controllers: [PushTokensController],
  providers: [
    PushTokensService,
    PushTokensRepository,
    PushOutboxService,
    PushOutboxRepository,
    PushDeliveryService,
    PushGatewayClient,
    StoryPushesService,
    StoryPushesRepository,
  ],
  exports: [PushOutboxService, StoryPushesService],
})
export class NotificationsModule {}
