import { subDays } from 'date-fns/subDays';
import { expect, it } from 'vitest';
import { setUpTestApp } from '../support/test-app.js';
import { insertWhaleTransfer, listStoredTransfers } from '../support/whales.js';

const app = setUpTestApp();

it('deletes transfers older than 90 days', async () => {
  await insertWhaleTransfer(app, { asset: 'BTC', ts: subDays(new Date(), 91) });
  await insertWhaleTransfer(app, { asset: 'ETH', ts: subDays(new Date(), 89) });

  await app.runJob('prune-whale-transfers');

  expect(await listStoredTransfers(app)).toMatchObject([{ asset: 'ETH' }]);
});
