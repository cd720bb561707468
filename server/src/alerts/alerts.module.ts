import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { AlertsController } from './alerts.controller.js';
import { AlertsRepository } from './alerts.repository.js';
import { AlertsService } from './alerts.service.js';
import { AlertEvaluatorService } from './evaluation/alert-evaluator.service.js';
import { AlertStatesRepository } from './evaluation/alert-states.repository.js';
import { AlertTriggersService } from './evaluation/alert-triggers.service.js';
import { OccurrenceAlertsRepository } from './evaluation/occurrence-alerts.repository.js';
import { ReadingAlertsRepository } from './evaluation/reading-alerts.repository.js';
import { AlertEventsController } from './history/alert-events.controller.js';
import { AlertEventsRepository } from './history/alert-events.repository.js';
import { AlertEventsService } from './history/alert-events.service.js';
import { PremiumChangeListener } from './premium-change.listener.js';
import { ReadingsRepository } from './readings/readings.repository.js';
import { ReadingsService } from './readings/readings.service.js';

@Module({
  imports: [NotificationsModule],
  controllers: [AlertsController, AlertEventsController],
  providers: [
    AlertsService,
    AlertsRepository,
    AlertEventsService,
    AlertEventsRepository,
    ReadingsService,
    ReadingsRepository,
    AlertTriggersService,
    AlertEvaluatorService,
    AlertStatesRepository,
    ReadingAlertsRepository,
    OccurrenceAlertsRepository,
    PremiumChangeListener,
  ],
  exports: [AlertsService, AlertEventsService],
})
export class AlertsModule {}
