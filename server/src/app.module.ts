import { type DynamicModule, Module } from '@nestjs/common';
import { EventEmitterModule } from '@nestjs/event-emitter';
import { AccountModule } from './account/account.module.js';
import { AlertsModule } from './alerts/alerts.module.js';
import { ApiModule } from './api/api.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CoinsModule } from './coins/coins.module.js';
import type { AppConfig } from './config/app-config.js';
import { ConfigModule } from './config/config.module.js';
import { DatabaseModule } from './database/database.module.js';
import { EntitlementsModule } from './entitlements/entitlements.module.js';
import { FiatRatesModule } from './fiat-rates/fiat-rates.module.js';
import { HealthModule } from './health/health.module.js';
import { HoldingsModule } from './holdings/holdings.module.js';
import type { ImpactPredictor } from './impact/impact-predictor.js';
import { ImpactModule } from './impact/impact.module.js';
import { IndicesModule } from './indices/indices.module.js';
import { JobsModule } from './jobs/jobs.module.js';
import { MetricsModule } from './metrics/metrics.module.js';
import { NotificationsModule } from './notifications/notifications.module.js';
import { PricesModule } from './prices/prices.module.js';
import { StoriesModule } from './stories/stories.module.js';
import { StreamModule } from './stream/stream.module.js';
import { WatchlistModule } from './watchlist/watchlist.module.js';
import { WhalesModule } from './whales/whales.module.js';

export interface AppOptions {
  config: AppConfig;
  impactPredictor: ImpactPredictor;
}

@Module({})
export class AppModule {
  static register({ config, impactPredictor }: AppOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.register(config),
        EventEmitterModule.forRoot(),
        DatabaseModule,
        JobsModule,
        HealthModule,
        MetricsModule,
        ApiModule,
        AuthModule,
        AccountModule,
        EntitlementsModule,
        CoinsModule,
        PricesModule,
        FiatRatesModule,
        ...(config.PROCESS_ROLE === 'worker' ? [] : [StreamModule]),
        StoriesModule,
        ImpactModule.register(impactPredictor),
        WatchlistModule,
        HoldingsModule,
        AlertsModule,
        NotificationsModule,
        WhalesModule,
        IndicesModule,
      ],
    };
  }
}
