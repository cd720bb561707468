import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import type { FakeUpstream } from '../upstream-server.js';

const TEAM_ID = 'DEVTEAM001';

const clientFormSchema = z.object({ client_id: z.string(), client_secret: z.string() });
const tokenFormSchema = z.object({ grant_type: z.literal('authorization_code'), code: z.string() });
const revokeFormSchema = z.object({
  token: z.string(),
  token_type_hint: z.literal('refresh_token'),
});

/** Stands in for Apple's token and revoke endpoints, and issues the developer key that they accept. */
export class FakeAppleAuth implements FakeUpstream {
  /** While false, both endpoints answer 503. */
  isAvailable = true;
  readonly issuedTokens: string[] = [];
  readonly revokedTokens: string[] = [];
  private readonly unusedCodes = new Set<string>();
  private readonly developerKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  registerRoutes(server: FastifyInstance): void {
    void server.register(async (scope) => {
      scope.addContentTypeParser<string>(
        'application/x-www-form-urlencoded',
        { parseAs: 'string' },
        (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
      );
      scope.addHook('preHandler', (request, reply) => this.authenticateClient(request, reply));
      scope.post('/apple/auth/token', (request, reply) => this.exchangeCode(request, reply));
      scope.post('/apple/auth/revoke', (request, reply) => {
        this.revokedTokens.push(revokeFormSchema.parse(request.body).token);
        return reply.send();
      });
    });
  }

  getEnvironment(baseUrl: string): Record<string, string> {
    const { privateKey } = this.developerKey;
    return {
      APPLE_AUTH_URL: `${baseUrl}/apple`,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: 'DEVKEY0001',
      APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      // Constant, so that tokens in the dev database stay readable after a restart.
      APPLE_TOKEN_ENCRYPTION_KEY: hash('sha256', 'development', 'base64'),
    };
  }

  createAuthorizationCode(): string {
    const code = randomUUID();
    this.unusedCodes.add(code);
    return code;
  }

  private async authenticateClient(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    if (!this.isAvailable) {
      await reply.status(503).send();
      return;
    }
    const form = clientFormSchema.parse(request.body);
    await jwtVerify(form.client_secret, this.developerKey.publicKey, {
      issuer: TEAM_ID,
      subject: form.client_id,
      audience: 'https://appleid.apple.com',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => reply.status(400).send({ error: 'invalid_client' }));
  }

  private exchangeCode(request: FastifyRequest, reply: FastifyReply): FastifyReply {
    const { code } = tokenFormSchema.parse(request.body);
    const wasUnused = this.unusedCodes.delete(code);
    if (!wasUnused) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    const refreshToken = randomUUID();
    this.issuedTokens.push(refreshToken);
    return reply.send({
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
    });
  }
}
