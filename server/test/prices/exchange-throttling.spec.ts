import { describe, expect, it } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { setUpMarketApp } from '../support/market.js';

// The process remembers Retry-After, so each case has its own app.
describe.each([
  { seconds: 599, handshakeCount: 1 },
  { seconds: 600, handshakeCount: 2 },
])('$seconds s after a stream handshake got Retry-After 600', ({ seconds, handshakeCount }) => {
  const { app, faults } = setUpMarketApp();

  it(`the handshake count is ${handshakeCount}`, async () => {
    faults.setFault('/exchange/ws/', { status: 429, headers: { 'Retry-After': '600' } });
    await app.runJob('stream-exchange-prices');
    advanceClock({ seconds });

    await app.runJob('stream-exchange-prices');

    expect(faults.affectedRequests).toHaveLength(handshakeCount);
  });
});
