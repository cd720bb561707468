import { beforeEach, describe, expect, it } from 'vitest';
import { FakeBitcoinNode } from '../../dev/chains/fake-bitcoin-node.js';
import { buildBitcoinTransfer } from '../../dev/chains/transactions.js';
import { FakePushGateway } from '../../dev/push/fake-push-gateway.js';
import { registerPushToken } from '../support/alerts.js';
import { advanceClock, freezeClock } from '../support/clock.js';
import { BITCOIN, insertCoins } from '../support/coins.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, type TestUser } from '../support/users.js';

const bitcoin = new FakeBitcoinNode();
const gateway = new FakePushGateway();
const app = setUpTestApp({ upstreams: [bitcoin, gateway] });
const transaction = buildBitcoinTransfer({ amount: '1250', from: 'Kraken', to: 'Coinbase' });
let user: TestUser;

async function listItems(path: string) {
  const response = await app.request(user).get(path);
  return response.body.items;
}

describe("a block with a transfer above an alert's threshold", () => {
  beforeEach(async () => {
    freezeClock('2026-03-10T12:00:00Z');
    bitcoin.dropAllMinedBlocks();
    gateway.reset();
    await insertCoins(app, BITCOIN);
    user = await createUser(app, { isPremium: true });
    await registerPushToken(app, user);
    const alert = { type: 'whale', threshold: '10000000', repeat: 'recurring' };
    await app.request(user).post('/alerts').send(alert).expect(201);

    advanceClock({ seconds: 10 });
    bitcoin.mineBlock([transaction]);
    await app.runJob('scan-bitcoin');
    await app.runJob('deliver-pushes-alerts');
  });

  it('adds a row to the feed', async () => {
    expect(await listItems('/whales')).toMatchObject([{ amount: '1250', usdValue: '75000000' }]);
  });

  it('adds an entry to the alert history', async () => {
    expect(await listItems('/alert-events')).toHaveLength(1);
  });

  it('sends a push that opens the transfer', async () => {
    const [transfer] = await listItems('/whales');

    expect(gateway.pushes).toMatchObject([{ path: expect.stringContaining(transfer.id) }]);
  });

  it('does not fire again when a reorganisation mines it after the cooldown', async () => {
    advanceClock({ minutes: 61 });
    bitcoin.dropBlocks(1);
    bitcoin.mineBlock([transaction]);

    await app.runJob('scan-bitcoin');

    expect(await listItems('/alert-events')).toHaveLength(1);
  });
});
