import { Module } from '@nestjs/common';
import { AlertsController } from './alerts.controller.js';
import { AlertsRepository } from './alerts.repository.js';
import { AlertsService } from './alerts.service.js';
import { AlertEventsController } from './history/alert-events.controller.js';
import { AlertEventsRepository } from './history/alert-events.repository.js';
import { AlertEventsService } from './history/alert-events.service.js';
import { ReadingsRepository } from './readings/readings.repository.js';
import { ReadingsService } from './readings/readings.service.js';

@Module({
  controllers: [AlertsController, AlertEventsController],
  providers: [
    AlertsService,
    AlertsRepository,
    AlertEventsService,
    AlertEventsRepository,
    ReadingsService,
    ReadingsRepository,
  ],
  exports: [AlertsService, AlertEventsService],
})
export class AlertsModule {}
