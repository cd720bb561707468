import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { FakeBitcoinNode } from '../../../dev/chains/fake-bitcoin-node.js';
import { FakeEthereumNode } from '../../../dev/chains/fake-ethereum-node.js';
import { FaultInjector } from '../../../dev/fault-injector.js';
import { FakeIdentityProvider } from '../../../dev/identity/fake-identity-provider.js';
import { FakeCatalog } from '../../../dev/market/fake-catalog.js';
import { FakeExchange } from '../../../dev/market/fake-exchange.js';
import { FakeFiatRates } from '../../../dev/market/fake-fiat-rates.js';
import { buildSampleCoins } from '../../../dev/market/sample-coins.js';
import { SampleMarket } from '../../../dev/market/sample-market.js';
import { FakeNewsFeeds } from '../../../dev/news/fake-news-feeds.js';
import { FakePushGateway } from '../../../dev/push/fake-push-gateway.js';
import { startUpstreamServer, type UpstreamServer } from '../../../dev/upstream-server.js';
import { getSourceHealth } from '../../support/health.js';
import { createTestDatabase, type TestDatabase } from '../../support/test-database.js';
import { ClusterDatabase } from './cluster-database.js';
import { ServerProcess } from './server-process.js';
import { waitUntil } from './wait-until.js';

const ROLES_BY_NAME = { api1: 'api', api2: 'api', worker1: 'worker', worker2: 'worker' };

/** Two API and two worker processes on one database, with a fake for every upstream. */
export class Cluster {
  readonly faults = new FaultInjector();
  readonly identity = new FakeIdentityProvider();
  readonly gateway = new FakePushGateway();
  readonly market = new SampleMarket(buildSampleCoins().slice(0, 3));
  readonly exchange = new FakeExchange(this.market);
  readonly processes = new Map<string, ServerProcess>();
  database!: ClusterDatabase;
  testDatabase!: TestDatabase;
  /** Ethereum's price on the exchange. */
  priceUsd!: number;
  private upstreamServer!: UpstreamServer;

  get apis() {
    return [this.getProcess('api1'), this.getProcess('api2')] as const;
  }

  async start() {
    this.setPrice(3000);
    this.testDatabase = await createTestDatabase();
    this.database = new ClusterDatabase(this.testDatabase.url);
    this.upstreamServer = await startUpstreamServer([
      this.faults,
      this.identity,
      this.gateway,
      this.exchange,
      new FakeCatalog(this.market),
      new FakeFiatRates(),
      new FakeNewsFeeds(),
      new FakeBitcoinNode(),
      new FakeEthereumNode(),
    ]);
    await this.startMissingProcesses();
    for (const name of ['coin-catalog', 'exchange-rest']) {
      await waitUntil(async () => (await this.getSourceHealth(name)).status === 'ok');
    }
    // A stream that opened before those reads would match its pairs to coins only 10 s later.
    this.exchange.closeConnections();
  }

  async stop() {
    await Promise.all([...this.processes.values()].map((server) => server.kill('SIGKILL')));
    await this.upstreamServer.close();
    await this.database.close();
    await this.testDatabase.drop();
  }

  async startMissingProcesses() {
    for (const [name, role] of Object.entries(ROLES_BY_NAME)) {
      if (!this.processes.get(name)?.isRunning) {
        this.processes.set(name, new ServerProcess(name, this.buildEnvironment(role)));
      }
    }
    await Promise.all([...this.processes.values()].map((server) => server.started));
  }

  getProcess(name: string) {
    return this.processes.get(name)!;
  }

  async getStreamHolder() {
    const { processName } = await this.database.waitForStreamLockHolder();
    return this.getProcess(processName);
  }

  getSourceHealth(name: string) {
    return getSourceHealth(this.apis[0], name);
  }

  /** Sends a tick that raises Ethereum by one dollar. */
  raisePrice() {
    this.setPrice(this.priceUsd + 1);
  }

  setPrice(priceUsd: number) {
    this.priceUsd = priceUsd;
    this.market.pinPrice('ethereum', priceUsd);
    this.exchange.sendCurrentTickers();
  }

  /** Raises the price, and holds its evaluation between marking alerts and writing their events. */
  async blockEvaluation() {
    const eventsLock = await this.database.blockWrites('alert_events');
    this.raisePrice();
    const { processName } = await eventsLock.waitForWriter();
    return { evaluator: this.getProcess(processName), eventsLock };
  }

  /** Waits until a worker has stored a tick that the exchange sent after this call. */
  async waitForTick() {
    const startedAt = new Date().toISOString();
    await waitUntil(async () => {
      this.exchange.sendCurrentTickers();
      const response = await this.apis[0].request().get('/coins?ids=ethereum');
      return response.body.items?.[0]?.updatedAt > startedAt;
    });
  }

  private buildEnvironment(role: string) {
    return {
      ...this.upstreamServer.environment,
      NEWS_FEED_URLS: `${this.upstreamServer.baseUrl}/news/ledgerpost/feed.xml`,
      NEWS_POLL_INTERVAL_SECONDS: '1',
      DATABASE_URL: this.testDatabase.url,
      DATABASE_POOL_SIZE: '4',
      PROCESS_ROLE: role,
      HOST: '127.0.0.1',
      PORT: '0',
      METRICS_PORT: '0',
    };
  }
}

/** Starts one cluster for the file. Each test begins with four processes and a live price stream. */
export function setUpCluster() {
  const cluster = new Cluster();
  beforeAll(() => cluster.start());
  beforeEach(async () => {
    await cluster.startMissingProcesses();
    await cluster.waitForTick();
  });
  afterEach(() => cluster.faults.clearFaults());
  afterAll(() => cluster.stop());
  return cluster;
}
