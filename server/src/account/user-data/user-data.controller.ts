import type { Readable } from 'node:stream';
import { Controller, Get, Header } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { CurrentPrincipal, type Principal } from '../../auth/access.decorators.js';
import { dataExportSchema, type DataSummary, dataSummarySchema } from './user-data.schemas.js';
import { UserDataService } from './user-data.service.js';

@Controller('me')
export class UserDataController {
  constructor(private readonly userData: UserDataService) {}

  @Get('data-summary')
  @ApiOkResponse({ standardSchema: dataSummarySchema })
  getDataSummary(@CurrentPrincipal() { userId }: Principal): Promise<DataSummary> {
    return this.userData.getSummary(userId);
  }

  @Get('export')
  @Header('Content-Type', 'application/json; charset=utf-8')
  @ApiOkResponse({ standardSchema: dataExportSchema })
  exportData(@CurrentPrincipal() { userId }: Principal): Promise<Readable> {
    return this.userData.streamExport(userId);
  }
}
