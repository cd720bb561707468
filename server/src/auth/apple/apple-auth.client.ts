import type { KeyObject } from 'node:crypto';
import { compactDecrypt, CompactEncrypt, SignJWT } from 'jose';
import { z } from 'zod';
import type { AppConfig } from '../../config/app-config.js';
import { requestBytes, requestJson, type UpstreamRequest } from '../../http-client/http-client.js';
import { APPLE_ISSUER } from '../id-token-verifier.js';

/** Sign-in waits for the exchange, and the app abandons a request after 10 s. */
const EXCHANGE_TIMEOUT_MS = 3000;
const CLIENT_SECRET_LIFETIME = '5 minutes';

const tokenResponseSchema = z.object({ refresh_token: z.string().min(1) });

interface AppleAuthSettings {
  baseUrl: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  encryptionKey: KeyObject;
}

/** Calls the Sign in with Apple REST API. A refresh token is plain text only inside this class. */
export class AppleAuthClient {
  constructor(private readonly settings: AppleAuthSettings) {}

  async fetchEncryptedToken(clientId: string, authorizationCode: string): Promise<string> {
    const request = await this.buildRequest('/auth/token', clientId, {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    const body = await requestJson(
      { ...request, timeoutMs: EXCHANGE_TIMEOUT_MS },
      tokenResponseSchema,
    );
    return new CompactEncrypt(Buffer.from(body.refresh_token))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.settings.encryptionKey);
  }

  async revokeEncryptedToken(clientId: string, encryptedToken: string): Promise<void> {
    const { plaintext } = await compactDecrypt(encryptedToken, this.settings.encryptionKey);
    const request = await this.buildRequest('/auth/revoke', clientId, {
      token: Buffer.from(plaintext).toString(),
      token_type_hint: 'refresh_token',
    });
    await requestBytes(request);
  }

  private async buildRequest(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<UpstreamRequest> {
    const { baseUrl, teamId, keyId, privateKey } = this.settings;
    const clientSecret = await new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime(CLIENT_SECRET_LIFETIME)
      .sign(privateKey);
    const data = new URLSearchParams({
      client_id: clientId,
      client_secret: clientSecret,
      ...fields,
    });
    return { method: 'POST', baseURL: baseUrl, url: path, data };
  }
}

/** Returns null when no Apple key is configured. */
export function createAppleAuthClient(config: AppConfig): AppleAuthClient | null {
  const {
    APPLE_AUTH_URL: baseUrl,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
    APPLE_TOKEN_ENCRYPTION_KEY: encryptionKey,
  } = config;
  if (!teamId || !keyId || !privateKey || !encryptionKey) {
    return null;
  }
  return new AppleAuthClient({ baseUrl, teamId, keyId, privateKey, encryptionKey });
}
