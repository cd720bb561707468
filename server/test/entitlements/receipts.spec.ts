import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { SigningKey } from '../../dev/identity/signing-key.js';
import { FakeStore } from '../../dev/store/fake-store.js';
import { buildReceiptClaims, putReceipt } from '../support/receipts.js';
import { setUpTestApp, type TestApp } from '../support/test-app.js';
import { createUser } from '../support/users.js';

const REJECTION = { statusCode: 400, code: 'invalid_receipt' };

const store = new FakeStore();

function signReceipt(claims = {}) {
  return store.signingKey.signClaims(buildReceiptClaims(claims));
}

async function submitReceipt(app: TestApp, receipt: string) {
  const response = await putReceipt(app, await createUser(app), receipt);
  return response.body;
}

describe('PUT /me/entitlement', () => {
  const app = setUpTestApp({ upstreams: [store] });

  it.each([
    ['for another audience', { aud: 'another-app' }],
    ['without a subscription id', { sub: undefined }],
    ['without a product', { productId: undefined }],
    ['without an issue time', { iat: undefined }],
    ['with an issue time in milliseconds', { iat: 1_768_392_000_000 }],
    ['with an unreadable expiry', { expiresAt: 'never' }],
  ])('rejects a receipt %s', async (_description, claims) => {
    expect(await submitReceipt(app, await signReceipt(claims))).toMatchObject(REJECTION);
  });

  it.each([
    ['an unknown key', 'unknown-key-id'],
    ["another key under the store's key id", store.signingKey.keyId],
  ])('rejects a receipt forged with %s', async (_description, keyId) => {
    const receipt = await new SigningKey('ES256', keyId).signClaims(buildReceiptClaims());

    expect(await submitReceipt(app, receipt)).toMatchObject(REJECTION);
  });

  it('rejects an unsigned receipt', async () => {
    const receipt = new UnsecuredJWT(buildReceiptClaims()).encode();

    expect(await submitReceipt(app, receipt)).toMatchObject(REJECTION);
  });

  it('reads an expiry with a UTC offset', async () => {
    const receipt = await signReceipt({ expiresAt: '2099-01-01T02:00:00+02:00' });

    const { entitlement } = await submitReceipt(app, receipt);

    expect(entitlement.expiresAt).toBe('2099-01-01T00:00:00.000Z');
  });
});

describe('without STORE_JWKS_URL', () => {
  const app = setUpTestApp();

  it('rejects a valid receipt', async () => {
    expect(await submitReceipt(app, await signReceipt())).toMatchObject(REJECTION);
  });
});
