import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { TestApp } from './test-app.js';

/** Returns the claims of a receipt that is issued now for a plan with 30 days left. */
export function buildReceiptClaims(overrides = {}) {
  return {
    aud: 'candlewire',
    sub: 'subscription-1',
    productId: 'premium_monthly',
    iat: getUnixTime(new Date()),
    expiresAt: addHours(new Date(), 30 * 24).toISOString(),
    ...overrides,
  };
}

export function putReceipt(app: TestApp, user: { token: string }, receipt: string | null) {
  return app.request(user).put('/me/entitlement').send({ receipt });
}
