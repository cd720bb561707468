import type { Type } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import {
  type FakeUpstream,
  startUpstreamServer,
  type UpstreamServer,
} from '../../dev/upstream-server.js';
import { parseConfig } from '../../src/config/app-config.js';
import { createApp } from '../../src/create-app.js';
import { DATABASE, type Database } from '../../src/database/database.js';
import type { ImpactPredictor } from '../../src/impact/impact-predictor.js';
import { TrainedImpactPredictor } from '../../src/impact/trained-impact-predictor.js';
import { JobRegistry } from '../../src/jobs/job-registry.js';
import { PricesService } from '../../src/prices/prices.service.js';
import { createTestDatabase, deleteAllRows, type TestDatabase } from './test-database.js';

interface TestAppOptions {
  upstreams?: FakeUpstream[];
  environment?: Record<string, string>;
  impactPredictor?: ImpactPredictor;
}

/** The real application on its own database. No job runs until a test calls `runJob`. */
export class TestApp {
  nest!: NestFastifyApplication;
  database!: Database;
  testDatabase!: TestDatabase;
  url!: string;
  upstreamServer!: UpstreamServer;
  /** Every registered route but the automatic HEAD ones, such as `GET /coins/:id/history`. */
  readonly routes: string[] = [];

  async start({
    upstreams = [],
    environment,
    impactPredictor = new TrainedImpactPredictor(),
  }: TestAppOptions) {
    this.testDatabase = await createTestDatabase();
    this.upstreamServer = await startUpstreamServer(upstreams);
    const config = parseConfig({
      DATABASE_URL: this.testDatabase.url,
      PROCESS_ROLE: 'api',
      LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'silent',
      // The production defaults are the providers' hosts, which no test may contact.
      GOOGLE_JWKS_URL: this.upstreamServer.baseUrl,
      APPLE_JWKS_URL: this.upstreamServer.baseUrl,
      ...this.upstreamServer.environment,
      ...environment,
    });
    this.nest = await createApp({ config, impactPredictor });
    this.nest
      .getHttpAdapter()
      .getInstance()
      .addHook('onRoute', ({ method, url }) => {
        if (method !== 'HEAD') {
          this.routes.push(`${String(method)} ${url}`);
        }
      });
    await this.nest.listen(0, '127.0.0.1');
    this.url = await this.nest.getUrl();
    this.database = this.nest.get(DATABASE);
  }

  async stop() {
    await this.nest.close();
    await this.upstreamServer.close();
    await this.testDatabase.drop();
  }

  get<Provider>(type: Type<Provider>) {
    return this.nest.get(type);
  }

  /** Returns an HTTP client that is signed in as `user`, or a guest's. */
  request(user?: { token: string }) {
    const agent = supertest.agent(this.url);
    return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
  }

  async runJob(name: string, signal = new AbortController().signal) {
    const job = this.get(JobRegistry).recurringJobs.find((candidate) => candidate.name === name);
    if (!job) {
      throw new Error(`No recurring job is named ${name}`);
    }
    await job.run(signal);
  }
}

/** Starts one app for the enclosing suite. Each test begins with empty tables and the real clock. */
export function setUpTestApp(options: TestAppOptions = {}) {
  const app = new TestApp();
  beforeAll(() => app.start(options));
  afterEach(async () => {
    await app.get(PricesService).waitForListeners();
    vi.useRealTimers();
    await deleteAllRows(app.database);
  });
  afterAll(() => app.stop());
  return app;
}
