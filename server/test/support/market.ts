import { afterEach, beforeEach, expect } from 'vitest';
import { FaultInjector } from '../../dev/fault-injector.js';
import { FakeCatalog } from '../../dev/market/fake-catalog.js';
import { FakeExchange } from '../../dev/market/fake-exchange.js';
import { FakeFiatRates } from '../../dev/market/fake-fiat-rates.js';
import { PriceControls } from '../../dev/market/price-controls.js';
import { buildSampleCoins } from '../../dev/market/sample-coins.js';
import { SampleMarket } from '../../dev/market/sample-market.js';
import { advanceClock, freezeClock } from './clock.js';
import { getSourceHealth } from './health.js';
import { setUpTestApp } from './test-app.js';

const START_TIME = '2027-01-08T12:00:30Z';
/** Bitcoin and Ethereum are exchange-listed. EOS is neither that nor among the top 30. */
const START_PRICES_USD = { bitcoin: 60_000, ethereum: 3000, tether: 1, eos: 2 };

/** Starts the app on the market fakes. Each test begins at `START_TIME` with `START_PRICES_USD`. */
export function setUpMarketApp() {
  const market = new SampleMarket(buildSampleCoins().filter(({ id }) => id in START_PRICES_USD));
  const catalog = new FakeCatalog(market);
  const exchange = new FakeExchange(market, { sendsFrames: false });
  const faults = new FaultInjector();
  const controls = new PriceControls(market, exchange);
  const app = setUpTestApp({
    upstreams: [faults, catalog, exchange, controls, new FakeFiatRates()],
  });
  let stopStream = async () => {};

  beforeEach(() => {
    freezeClock(START_TIME);
    Object.entries(START_PRICES_USD).forEach(([id, priceUsd]) => market.pinPrice(id, priceUsd));
    faults.clearFaults();
    catalog.rowOverrides.clear();
    catalog.unrankedIds.clear();
    exchange.haltedSymbols.clear();
  });
  afterEach(() => stopStream());

  async function startStream() {
    const controller = new AbortController();
    const job = app.runJob('stream-exchange-prices', controller.signal);
    stopStream = async () => {
      controller.abort();
      await Promise.allSettled([job]);
      await expect.poll(() => exchange.connectionCount).toBe(0);
    };
    await exchange.waitForConnection(controller.signal);
  }

  async function getCoin(id: string) {
    const response = await app.request().get('/coins').query({ ids: id });
    return response.body.items[0];
  }

  async function getSourceStatus(name: string) {
    const { status } = await getSourceHealth(app, name);
    return status;
  }

  /** Sends `rows` one second later, and waits until Ethereum's row of the same frame is stored. */
  async function sendTickers(...rows: unknown[]) {
    advanceClock({ seconds: 1 });
    const updatedAt = new Date().toISOString();
    exchange.sendFrame(JSON.stringify([...rows, exchange.buildTicker('ethereum')]));
    await expect.poll(() => getCoin('ethereum')).toMatchObject({ updatedAt });
  }

  /** Runs the jobs of a boot, up to a connected stream that has sent nothing yet. */
  async function startSources() {
    await app.runJob('poll-coin-catalog');
    await app.runJob('poll-exchange-pairs');
    await startStream();
  }

  return {
    app,
    market,
    catalog,
    exchange,
    faults,
    startSources,
    sendTickers,
    getCoin,
    getSourceStatus,
  };
}
