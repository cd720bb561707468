import { generateKeyPairSync, type KeyPairKeyObjectResult, randomUUID } from 'node:crypto';
import { type JSONWebKeySet, type JWTPayload, SignJWT } from 'jose';

/** A key pair that is generated for each instance, so the repository holds no private key. */
export class SigningKey {
  private readonly keyPair: KeyPairKeyObjectResult;

  constructor(
    private readonly algorithm: 'RS256' | 'ES256',
    readonly keyId: string = randomUUID(),
  ) {
    this.keyPair =
      algorithm === 'RS256'
        ? generateKeyPairSync('rsa', { modulusLength: 2048 })
        : generateKeyPairSync('ec', { namedCurve: 'P-256' });
  }

  getJwks(): JSONWebKeySet {
    const jwk = this.keyPair.publicKey.export({ format: 'jwk' });
    return { keys: [{ ...jwk, kid: this.keyId, alg: this.algorithm, use: 'sig' }] };
  }

  signClaims(claims: JWTPayload): Promise<string> {
    return new SignJWT(claims)
      .setProtectedHeader({ alg: this.algorithm, kid: this.keyId })
      .sign(this.keyPair.privateKey);
  }
}
