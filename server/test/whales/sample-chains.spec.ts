import { beforeEach, expect, it } from 'vitest';
import { FakeChains } from '../../dev/chains/fake-chains.js';
import { STABLECOIN_IDS } from '../../src/whales/assets.js';
import { freezeClock } from '../support/clock.js';
import { BITCOIN, ETHEREUM, insertCoins } from '../support/coins.js';
import { setUpTestApp } from '../support/test-app.js';
import { listStoredTransfers } from '../support/whales.js';

const app = setUpTestApp({ upstreams: [new FakeChains()] });

beforeEach(async () => {
  freezeClock('2026-03-01T12:00:00Z');
  await insertCoins(app, BITCOIN, ETHEREUM, ...STABLECOIN_IDS.map((id) => ({ id, priceUsd: '1' })));
});

function postCommand(command: object) {
  return fetch(`${app.upstreamServer.baseUrl}/controls/whales`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(command),
  });
}

it('stores a transfer that the control mines', async () => {
  await postCommand({ asset: 'USDC', amount: 200_000_000, from: 'mint', to: 'Binance' });

  await app.runJob('scan-ethereum');

  const transfers = await listStoredTransfers(app);
  expect(transfers.at(-1)).toMatchObject({
    amount: '200000000',
    fromLabel: 'mint',
    toLabel: 'Binance',
  });
});

it.each([{ asset: 'DOGE' }, { amount: 0 }, { from: 'Nobody' }])(
  'rejects the command %j',
  async (command) => {
    const response = await postCommand(command);

    expect(response.status).toBe(400);
  },
);
