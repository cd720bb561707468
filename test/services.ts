import { AdPlaceholder } from '@/components/news/AdPlaceholder';
import type { Billing } from '@/services/billing/billing';
import type { IdentityProvider } from '@/services/identity/identity-provider';
import { asyncTokenStore } from '../dev/fakes/async-token-store';
import { FakePush } from '../dev/fakes/fake-push';
import { fakeApi } from './fake-api';

/** Every method succeeds until a test gives its mock another result. */
export function createTestServices() {
  const identityProvider: IdentityProvider = {
    getAvailableProviders: jest.fn().mockResolvedValue(['apple', 'google']),
    requestCredential: jest.fn().mockResolvedValue({ idToken: 'id-token' }),
  };
  const billing: Billing = {
    getProducts: jest.fn().mockResolvedValue([
      { id: 'premium_monthly', period: 'monthly', price: '7.99', currency: 'USD' },
      { id: 'premium_yearly', period: 'yearly', price: '59.99', currency: 'USD' },
    ]),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', receipt: 'receipt' }),
    restore: jest.fn().mockResolvedValue(null),
    getEntitlement: jest.fn().mockResolvedValue(null),
  };
  return {
    apiBaseUrl: fakeApi.url,
    tokenStore: asyncTokenStore,
    identityProvider: jest.mocked(identityProvider),
    billing: jest.mocked(billing),
    push: new FakePush(),
    exportFile: { shareContent: jest.fn(), deleteCopy: jest.fn() },
    crashReporter: { recordError: jest.fn() },
    AdSlot: AdPlaceholder,
  };
}
