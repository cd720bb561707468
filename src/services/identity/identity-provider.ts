import type { AuthProvider } from '../api/schema';

export interface Credential {
  idToken: string;
  /** Apple only: lets the server revoke the sign-in when the account is deleted. */
  authorizationCode?: string;
}

export interface IdentityProvider {
  getAvailableProviders(): Promise<AuthProvider[]>;
  /** Resolves to null when the user cancels. */
  requestCredential(provider: AuthProvider): Promise<Credential | null>;
}
