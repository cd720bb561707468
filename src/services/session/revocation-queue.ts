import { createSerialQueue } from '@/utils/serial-queue';
import type { ApiClient } from '../api/api-client';
import { ignoreErrorCodes } from '../api/api-error';
import type { TokenStore } from '../token-store/token-store';

/** Keeps the token of each ended session until the server has revoked it, which stops its pushes. */
export class RevocationQueue {
  private readonly enqueueUpdate = createSerialQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly tokenStore: TokenStore,
  ) {}

  addToken(token: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, token]);
  }

  /** Rejects at the first failure, and keeps the tokens that are not revoked yet. */
  async revokeTokens(): Promise<void> {
    for (const token of await this.readTokens()) {
      const revocation = this.api.request('DELETE /auth/session', { token });
      await ignoreErrorCodes(revocation, 'session_unknown', 'session_expired');
      await this.updateTokens((tokens) => tokens.filter((candidate) => candidate !== token));
    }
  }

  private async readTokens(): Promise<string[]> {
    return JSON.parse((await this.tokenStore.getItem('revocations')) ?? '[]');
  }

  private updateTokens(getNextTokens: (tokens: string[]) => string[]): Promise<void> {
    return this.enqueueUpdate(async () => {
      const tokens = getNextTokens(await this.readTokens());
      if (tokens.length === 0) {
        return this.tokenStore.removeItem('revocations');
      }
      return this.tokenStore.setItem('revocations', JSON.stringify(tokens));
    });
  }
}
