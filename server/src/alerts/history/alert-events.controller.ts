import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { idSchema } from '../../api/common.schemas.js';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '../../api/pagination.js';
import { CurrentPrincipal, type Principal } from '../../auth/access.decorators.js';
import { type AlertEvent, alertEventSchema } from '../alerts.schemas.js';
import { AlertEventsService } from './alert-events.service.js';

@Controller('alert-events')
export class AlertEventsController {
  constructor(private readonly events: AlertEventsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: createPageSchema(alertEventSchema) })
  listAlertEvents(
    @CurrentPrincipal() { userId }: Principal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<AlertEvent>> {
    return this.events.getEventPage(userId, query);
  }

  @Get(':id')
  @ApiOkResponse({ standardSchema: alertEventSchema })
  getAlertEvent(
    @CurrentPrincipal() { userId }: Principal,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<AlertEvent> {
    return this.events.getEvent(userId, id);
  }
}
