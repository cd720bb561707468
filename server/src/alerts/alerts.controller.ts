import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { idSchema } from '../api/common.schemas.js';
import { CurrentPrincipal, type Principal } from '../auth/access.decorators.js';
import { getActiveLimit } from './alert-limits.js';
import {
  type Alert,
  type AlertInput,
  alertInputSchema,
  type AlertList,
  alertListSchema,
  alertSchema,
  type AlertStateInput,
  alertStateInputSchema,
} from './alerts.schemas.js';
import { AlertsService } from './alerts.service.js';

@Controller('alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  @Get()
  @ApiOkResponse({ standardSchema: alertListSchema })
  async listAlerts(@CurrentPrincipal() { userId, isPremium }: Principal): Promise<AlertList> {
    return { items: await this.alerts.listAlerts(userId), activeLimit: getActiveLimit(isPremium) };
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: alertSchema })
  createAlert(
    @CurrentPrincipal() { userId }: Principal,
    @Body({ schema: alertInputSchema }) input: AlertInput,
  ): Promise<Alert> {
    return this.alerts.createAlert(userId, input);
  }

  @Put(':id')
  @ApiOkResponse({ standardSchema: alertSchema })
  updateAlert(
    @CurrentPrincipal() { userId }: Principal,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: alertInputSchema }) input: AlertInput,
  ): Promise<Alert> {
    return this.alerts.updateAlert(userId, id, input);
  }

  @Patch(':id')
  @ApiOkResponse({ standardSchema: alertSchema })
  setAlertState(
    @CurrentPrincipal() { userId }: Principal,
    @Param('id', { schema: idSchema }) id: string,
    @Body({ schema: alertStateInputSchema }) { state }: AlertStateInput,
  ): Promise<Alert> {
    return this.alerts.setAlertState(userId, id, state);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteAlert(
    @CurrentPrincipal() { userId }: Principal,
    @Param('id', { schema: idSchema }) id: string,
  ): Promise<void> {
    return this.alerts.deleteAlert(userId, id);
  }
}
