import { beforeEach, describe, expect, it, vi } from 'vitest';
import { FakeStore } from '../../dev/store/fake-store.js';
import { PREMIUM_CHANGED } from '../../src/entitlements/entitlements.events.js';
import { freezeClock } from '../support/clock.js';
import { spyOnEvent } from '../support/events.js';
import { buildReceiptClaims, putReceipt } from '../support/receipts.js';
import { setUpTestApp } from '../support/test-app.js';
import { createUser, getUser, type TestUser } from '../support/users.js';

const PAST = '2025-12-31T00:00:00Z';
const NOW = '2026-01-01T00:00:00Z';
const EXPIRY = '2026-01-31T00:00:00.000Z';

const store = new FakeStore();
const app = setUpTestApp({ upstreams: [store] });
let user: TestUser;
let otherUser: TestUser;

beforeEach(async () => {
  freezeClock(NOW);
  user = await createUser(app);
  otherUser = await createUser(app);
});

async function applyReceipt(caller: TestUser, claims = {}) {
  const receipt = await store.signingKey.signClaims(buildReceiptClaims(claims));
  const response = await putReceipt(app, caller, receipt).expect(200);
  return response.body;
}

async function runExpiryAt(time: string) {
  vi.setSystemTime(time);
  await app.runJob('expire-entitlements');
}

async function isPremium(caller: TestUser) {
  return (await getUser(app, caller)).isPremium;
}

describe('a receipt', () => {
  it('becomes an entitlement', async () => {
    expect(await applyReceipt(user, { willRenew: true })).toMatchObject({
      isPremium: true,
      entitlement: {
        userId: user.id,
        premium: true,
        productId: 'premium_monthly',
        expiresAt: EXPIRY,
        willRenew: true,
        source: 'store',
      },
    });
  });

  it.each([
    { expiresAt: PAST, willRenew: false },
    { expiresAt: '2025-12-25T00:00:00Z', willRenew: true },
  ])('grants nothing with %j', async (claims) => {
    expect(await applyReceipt(user, claims)).toMatchObject({ isPremium: false });
  });

  it('overrides an older one', async () => {
    await applyReceipt(user, { iat: 100 });

    await applyReceipt(user, { iat: 101, expiresAt: PAST });

    expect(await isPremium(user)).toBe(false);
  });

  it('grants nothing when replayed after a newer one', async () => {
    await applyReceipt(user, { iat: 101, expiresAt: PAST });

    await applyReceipt(user, { iat: 100 });

    expect(await isPremium(user)).toBe(false);
  });

  it("does not end the user's other subscription", async () => {
    await applyReceipt(user, { iat: 100 });

    await applyReceipt(user, { iat: 101, sub: 'subscription-2', expiresAt: PAST });

    expect(await isPremium(user)).toBe(true);
  });

  it('is ordered among those that the store issues in the same instant', async () => {
    await store.purchasePlan('account-1', 'premium_monthly');
    const expiredReceipt = await store.expirePlan('account-1');
    await putReceipt(app, user, await store.renewPlan('account-1'));

    await putReceipt(app, user, expiredReceipt);

    expect(await isPremium(user)).toBe(true);
  });
});

describe('Restore on another account', () => {
  beforeEach(() => applyReceipt(user, { iat: 100 }));

  it.each([
    ['the current receipt', 100],
    ['a newer receipt', 101],
  ])('moves the subscription with %s', async (_description, iat) => {
    await applyReceipt(otherUser, { iat });

    expect([await isPremium(user), await isPremium(otherUser)]).toEqual([false, true]);
  });

  it('moves nothing with an older receipt', async () => {
    await applyReceipt(otherUser, { iat: 99 });

    expect([await isPremium(user), await isPremium(otherUser)]).toEqual([true, false]);
  });

  it('leaves one premium user under concurrent requests', async () => {
    const callers = await Promise.all(Array.from({ length: 12 }, () => createUser(app)));

    await Promise.all(callers.map((caller) => applyReceipt(caller)));

    const premiumFlags = await Promise.all([user, ...callers].map(isPremium));
    expect(premiumFlags.filter(Boolean)).toHaveLength(1);
  });
});

describe('the expiry job', () => {
  it.each([
    { willRenew: false, time: '2026-01-30T23:59:59Z', expected: true },
    { willRenew: false, time: '2026-01-31T00:00:00Z', expected: false },
    { willRenew: true, time: '2026-02-06T23:59:59Z', expected: true },
    { willRenew: true, time: '2026-02-07T00:00:00Z', expected: false },
  ])(
    'leaves premium $expected at $time with willRenew $willRenew',
    async ({ willRenew, time, expected }) => {
      await applyReceipt(user, { expiresAt: EXPIRY, willRenew });

      await runExpiryAt(time);

      expect(await getUser(app, user)).toMatchObject({
        isPremium: expected,
        entitlement: { premium: expected },
      });
    },
  );

  it('keeps a renewal that races with it', async () => {
    await applyReceipt(user);

    await Promise.all([
      runExpiryAt(EXPIRY),
      applyReceipt(user, { expiresAt: '2026-03-01T00:00:00Z' }),
    ]);

    expect(await isPremium(user)).toBe(true);
  });

  it('continues after a failure for one user', async () => {
    await applyReceipt(user);
    await applyReceipt(otherUser, { sub: 'subscription-2' });
    spyOnEvent(app, PREMIUM_CHANGED).mockRejectedValueOnce(new Error('Listener failed'));

    await runExpiryAt(EXPIRY);

    expect([await isPremium(user), await isPremium(otherUser)]).toContain(false);
  });
});

describe('PREMIUM_CHANGED', () => {
  it('is emitted once per change of the flag', async () => {
    const listener = spyOnEvent(app, PREMIUM_CHANGED);

    await applyReceipt(user);
    await applyReceipt(user);
    await runExpiryAt(EXPIRY);
    await runExpiryAt(EXPIRY);

    expect(listener.mock.calls.map(([event]) => event.isPremium)).toEqual([true, false]);
  });

  it('is emitted for the user who loses a moved subscription', async () => {
    await applyReceipt(user);
    const listener = spyOnEvent(app, PREMIUM_CHANGED);

    await applyReceipt(otherUser);

    expect(listener).toHaveBeenCalledWith(
      expect.objectContaining({ userId: user.id, isPremium: false }),
    );
  });

  it('rolls the change back when a listener fails', async () => {
    await applyReceipt(user);
    spyOnEvent(app, PREMIUM_CHANGED).mockRejectedValue(new Error('Listener failed'));

    await runExpiryAt(EXPIRY);

    expect(await isPremium(user)).toBe(true);
  });
});
