import type { FakeUpstream } from '../upstream-server.js';
import { FakeCatalog } from './fake-catalog.js';
import { FakeExchange } from './fake-exchange.js';
import { FakeFiatRates } from './fake-fiat-rates.js';
import { PriceControls } from './price-controls.js';
import type { SampleMarket } from './sample-market.js';

export function createMarketFakes(market: SampleMarket): FakeUpstream[] {
  const exchange = new FakeExchange(market);
  return [
    new FakeCatalog(market),
    exchange,
    new PriceControls(market, exchange),
    new FakeFiatRates(),
  ];
}
