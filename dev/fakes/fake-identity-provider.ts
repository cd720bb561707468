import type { IdentityProvider } from '@/services/identity/identity-provider';
import type { Controls } from '../controls';
import { useDevSettings } from '../dev-settings';

export function createFakeIdentityProvider(controls: Controls): IdentityProvider {
  return {
    getAvailableProviders: () => Promise.resolve(['apple', 'google']),
    requestCredential: (provider) =>
      controls.issueCredential(provider, useDevSettings.getState().testUser),
  };
}
