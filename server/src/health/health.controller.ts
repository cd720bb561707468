import { Controller, Get, HttpCode, HttpStatus } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiError } from '../api/api-error.js';
import { Public, SkipRateLimit } from '../auth/access.decorators.js';
import { ConnectionPool } from '../database/connection-pool.js';
import { type Health, healthSchema } from './health.schemas.js';
import { SourceHealthService } from './source-health.service.js';

@Public()
@SkipRateLimit()
@Controller('health')
export class HealthController {
  constructor(
    private readonly pool: ConnectionPool,
    private readonly sourceHealth: SourceHealthService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: healthSchema })
  async getHealth(): Promise<Health> {
    await this.checkReadiness();
    const sources = await this.sourceHealth.listSources();
    const isDegraded = sources.some((source) => source.status === 'failing');
    return { status: isDegraded ? 'degraded' : 'ok', sources };
  }

  /** Answering at all shows that the process is alive. */
  @Get('live')
  @HttpCode(HttpStatus.NO_CONTENT)
  checkLiveness(): void {}

  @Get('ready')
  @HttpCode(HttpStatus.NO_CONTENT)
  async checkReadiness(): Promise<void> {
    try {
      await this.pool.query('SELECT 1');
    } catch {
      throw new ApiError('service_unavailable', 'The database is unreachable');
    }
  }
}
