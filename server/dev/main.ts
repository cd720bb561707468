import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { parseConfig } from '../src/config/app-config.js';
import { createApp } from '../src/create-app.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { exitWithError } from '../src/logging/exit-with-error.js';
import { FakeChains } from './chains/fake-chains.js';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './database.js';
import { FakeIdentityProvider } from './identity/fake-identity-provider.js';
import { ControllableImpactPredictor } from './impact/controllable-impact-predictor.js';
import { createMarketFakes } from './market/market-fakes.js';
import { SampleMarket } from './market/sample-market.js';
import { FakeNewsFeeds } from './news/fake-news-feeds.js';
import { FakePushGateway } from './push/fake-push-gateway.js';
import { FakeStore } from './store/fake-store.js';
import { type FakeUpstream, startUpstreamServer } from './upstream-server.js';

const DATA_SOURCE_VARIABLES = [
  'NEWS_FEED_URLS',
  'COIN_CATALOG_URL',
  'EXCHANGE_REST_URL',
  'EXCHANGE_STREAM_URL',
  'FIAT_RATES_URL',
  'BITCOIN_RPC_URL',
  'ETHEREUM_RPC_URL',
];

// --reset starts from an empty database. --sample-data ignores the real sources in .env.
const { values: flags } = parseArgs({
  options: { reset: { type: 'boolean' }, 'sample-data': { type: 'boolean' } },
});

function createFakeDataSources(): FakeUpstream[] {
  const market = new SampleMarket();
  return [new FakeNewsFeeds(), ...createMarketFakes(market), new FakeChains()];
}

function createFakeServices(): FakeUpstream[] {
  return [new FakeIdentityProvider(), new FakeStore(), new FakePushGateway()];
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (flags.reset) {
    await dropDatabase(databaseName);
  }
  await createDatabaseIfMissing(databaseName);
  await migrateDatabase(databaseUrl);
}

async function startDevServer(): Promise<void> {
  if (existsSync('.env')) {
    process.loadEnvFile();
  }
  const environment = { LOG_LEVEL: 'warn', ...process.env, DATABASE_URL: getDatabaseUrl() };
  const { DATABASE_URL, HOST, PORT } = parseConfig(environment);
  await prepareDatabase(DATABASE_URL);

  const hasRealSource =
    !flags['sample-data'] && DATA_SOURCE_VARIABLES.some((name) => process.env[name]);
  const impactPredictor = new ControllableImpactPredictor();
  const upstreams = [
    impactPredictor,
    ...createFakeServices(),
    ...(hasRealSource ? [] : createFakeDataSources()),
  ];
  // The app's dev entry expects the fakes on the port after the API's.
  const upstreamServer = await startUpstreamServer(upstreams, { host: HOST, port: PORT + 1 });

  const config = parseConfig({ ...environment, ...upstreamServer.environment });
  const app = await createApp({ config, impactPredictor });
  app.enableCors({ methods: '*', exposedHeaders: ['Date', 'Retry-After'], maxAge: 600 });
  app.enableShutdownHooks();
  await app.listen(PORT, HOST);
  console.log(
    `API ready at http://localhost:${PORT} with ${hasRealSource ? 'real' : 'sample'} data.`,
  );
}

await startDevServer().catch(exitWithError);
