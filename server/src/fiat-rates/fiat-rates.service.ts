import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { AppConfig } from '../config/app-config.js';
import { InjectConfig } from '../config/config.module.js';
import { SourceHealthService } from '../health/source-health.service.js';
import { requestBytes } from '../http-client/http-client.js';
import { JobRegistry } from '../jobs/job-registry.js';
import { FiatRatesRepository } from './fiat-rates.repository.js';
import type { FiatRate, FiatRates } from './fiat-rates.schemas.js';
import type { FiatRateRow } from './fiat-rates.tables.js';
import { parseReferenceRates } from './parse-reference-rates.js';

const SOURCE_NAME = 'fiat-rates';
const POLL_INTERVAL_MS = 15 * millisecondsInMinute;
const MAX_RESPONSE_BYTES = 256 * 1024;

@Injectable()
export class FiatRatesService implements OnModuleInit {
  constructor(
    @InjectConfig() private readonly config: AppConfig,
    private readonly repository: FiatRatesRepository,
    private readonly jobs: JobRegistry,
    private readonly health: SourceHealthService,
  ) {}

  onModuleInit(): void {
    const url = this.config.FIAT_RATES_URL;
    this.health.registerSource(SOURCE_NAME, url !== undefined);
    if (url !== undefined) {
      this.jobs.registerRecurringJob({
        name: 'poll-fiat-rates',
        intervalMs: POLL_INTERVAL_MS,
        run: (signal) =>
          this.health.trackAttempt(SOURCE_NAME, signal, () => this.pollRates(url, signal)),
      });
    }
  }

  async listRates(): Promise<FiatRates> {
    const rows = await this.repository.listRates();
    return {
      items: [{ currency: 'USD', unitsPerUsd: '1' }, ...rows.map(toFiatRate)],
      date: rows[0]?.date ?? null,
    };
  }

  private async pollRates(url: string, signal: AbortSignal): Promise<void> {
    const response = await requestBytes({ url, signal, maxContentLength: MAX_RESPONSE_BYTES });
    await this.repository.saveRates(parseReferenceRates(response.data.toString()));
  }
}

function toFiatRate({
  currency,
  unitsPerUsd,
  previousUnitsPerUsd,
  replacedAt,
}: FiatRateRow): FiatRate {
  const wasReplacedRecently =
    replacedAt !== null && Date.now() - replacedAt.getTime() < millisecondsInDay;
  if (previousUnitsPerUsd === null || !wasReplacedRecently) {
    return { currency, unitsPerUsd };
  }
  return { currency, unitsPerUsd, unitsPerUsd24hAgo: previousUnitsPerUsd };
}
